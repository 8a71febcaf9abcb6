import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Box } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';
import { StateView } from '@/ui/state-view';

import { useEndpointName } from './endpoint-form';
import { journeyStrings } from './journeys.i18n';
import { plannerStrings } from './planner.i18n';
import { getRouteKey, useRecentSearches, type SearchedRoute } from './recent-searches';

export function RecentSearchList({
  onSelect,
}: {
  onSelect: (route: SearchedRoute) => void;
}): ReactNode {
  const t = useStrings(plannerStrings);
  const tJourney = useStrings(journeyStrings);
  const getName = useEndpointName();
  const routes = useRecentSearches();
  if (routes.length === 0)
    return <StateView icon="routes" title={t('hintTitle')} message={t('hintMessage')} />;
  return (
    <Box flexGrow={1} paddingHorizontal="l">
      <SectionHeader title={t('recentSearches')} />
      <ListGroup>
        {routes.map((route) => (
          <ListRow
            key={getRouteKey(route)}
            icon="history"
            title={getName(route.to)}
            subtitle={tJourney('fromStop', { stop: getName(route.from) })}
            onPress={() => onSelect(route)}
          />
        ))}
      </ListGroup>
    </Box>
  );
}
