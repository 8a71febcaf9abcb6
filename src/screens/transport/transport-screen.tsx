import type { ReactNode } from 'react';

import { StationCardList } from '@/features/departures/station-card-list';
import { DisruptionBanner } from '@/features/disruptions/disruption-banner';
import { useDisruptions } from '@/features/disruptions/use-disruptions';
import { plannerStrings } from '@/features/journeys/planner.i18n';
import { ShortcutButtons } from '@/features/journeys/shortcut-buttons';
import { TransportSourceNote } from '@/features/live-data/live-states';
import { useSourceName } from '@/features/live-data/use-source-name';
import { stationStrings } from '@/features/stations/stations.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/button';
import { Box } from '@/ui/primitives';
import { TabHeader } from '@/ui/screen';
import { SearchButton } from '@/ui/search-field';

import { transportStrings } from './transport.i18n';

export function TransportScreen({ navigation }: ScreenProps<'Transport'>): ReactNode {
  const t = useStrings(transportStrings);
  const tStation = useStrings(stationStrings);
  const tPlanner = useStrings(plannerStrings);
  const disruptions = useDisruptions();
  const sourceName = useSourceName();

  return (
    <Box flex={1}>
      <TabHeader
        title={t('title')}
        action={
          <Button
            size="small"
            icon="directions"
            label={tPlanner('planJourney')}
            onPress={() => navigation.push('JourneyPlanner')}
          />
        }
      />
      <StationCardList
        header={
          <Box paddingHorizontal="l" paddingBottom="xs" gap="s">
            <SearchButton
              placeholder={tStation('search')}
              onPress={() => navigation.push('StationSearch')}
            />
            <DisruptionBanner query={disruptions} onPress={() => navigation.push('Disruptions')} />
            <ShortcutButtons
              onOpen={(to) => navigation.push('JourneyPlanner', { to })}
              onSet={(purpose) => navigation.push('EndpointSearch', { purpose })}
            />
          </Box>
        }
        footer={<TransportSourceNote sourceName={sourceName} />}
        onOpenStation={(station) => navigation.push('StationBoard', { station })}
        onEditFavourites={() => navigation.push('EditFavourites')}
      />
    </Box>
  );
}
