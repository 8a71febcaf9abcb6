import { useState, type ReactNode } from 'react';

import {
  CURRENT_LOCATION,
  toEndpoint,
  type Endpoint,
  type PlannerEndpoint,
} from '@/features/journeys/endpoint';
import { EndpointRow } from '@/features/journeys/endpoint-row';
import { EndpointSuggestions } from '@/features/journeys/endpoint-suggestions';
import { plannerStrings } from '@/features/journeys/planner.i18n';
import { useSetShortcut, type ShortcutKind } from '@/features/journeys/shortcuts';
import { useEndpointSearch } from '@/features/journeys/use-endpoint-search';
import { isSearchable } from '@/features/live-data/remote-search';
import { SearchResults } from '@/features/stations/search-results';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Box, Text } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { useFeedback } from '@/ui/use-system-actions';

export function EndpointSearchScreen({
  navigation,
  route,
}: ScreenProps<'EndpointSearch'>): ReactNode {
  const { purpose } = route.params;
  const t = useStrings(plannerStrings);
  const { showSaved } = useFeedback();
  const { mutate: setShortcut } = useSetShortcut();
  const [query, setQuery] = useState('');
  const search = useEndpointSearch(query);
  const isForPlanner = purpose === 'from' || purpose === 'to';

  function saveShortcut(kind: ShortcutKind, endpoint: Endpoint): void {
    const onSuccess = (): void => {
      showSaved(t('shortcutSaved', { name: t(kind) }));
      navigation.goBack();
    };
    setShortcut({ kind, endpoint }, { onSuccess });
  }

  function selectEndpoint(endpoint: PlannerEndpoint): void {
    if (isForPlanner) navigation.popTo('JourneyPlanner', { [purpose]: endpoint }, { merge: true });
    else if (endpoint !== CURRENT_LOCATION) saveShortcut(purpose, endpoint);
  }

  const plannerTitle = t(purpose === 'from' ? 'chooseStart' : 'chooseDestination');
  return (
    <Box flex={1}>
      <ScreenHeader title={isForPlanner ? plannerTitle : t('setShortcut', { name: t(purpose) })} />
      <Box paddingHorizontal="l" paddingBottom="s">
        <SearchField
          placeholder={t('searchEndpoint')}
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
      </Box>
      <ScreenScrollView>
        <Box flexGrow={1}>
          {isSearchable(query) ? (
            <SearchResults
              search={search}
              renderItem={(match, index) => (
                <EndpointRow
                  key={index}
                  match={match}
                  onPress={() => selectEndpoint(toEndpoint(match))}
                />
              )}
            />
          ) : (
            <EndpointSuggestions isForPlanner={isForPlanner} onSelect={selectEndpoint} />
          )}
        </Box>
        <Text variant="caption" padding="l">
          {t('addressCredit')}
        </Text>
      </ScreenScrollView>
    </Box>
  );
}
