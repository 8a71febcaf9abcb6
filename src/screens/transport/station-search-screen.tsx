import { useState, type ReactNode } from 'react';

import type { StopLocation } from '@/api/types';
import { TransportSourceNote } from '@/features/live-data/live-states';
import { isSearchable } from '@/features/live-data/remote-search';
import { useFavourites } from '@/features/stations/favourites';
import { SearchResults } from '@/features/stations/search-results';
import { toStopLocation } from '@/features/stations/station';
import { useStopSearch } from '@/features/stations/station-queries';
import { StationRow } from '@/features/stations/station-row';
import { stationStrings } from '@/features/stations/stations.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Box } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { StateView } from '@/ui/state-view';

/** Stop names come from VBB's published station list, whichever timetable the server uses. */
const STOP_SOURCE_NAME = 'VBB';

export function StationSearchScreen({ navigation }: ScreenProps<'StationSearch'>): ReactNode {
  const t = useStrings(stationStrings);
  const [query, setQuery] = useState('');
  const search = useStopSearch(query);
  const favourites = useFavourites() ?? [];

  function renderStation(station: StopLocation, icon: 'train' | 'star'): ReactNode {
    return (
      <StationRow
        key={station.stopId}
        station={station}
        icon={icon}
        onPress={() => navigation.replace('StationBoard', { station: toStopLocation(station) })}
      />
    );
  }

  function renderContent(): ReactNode {
    if (isSearchable(query))
      return <SearchResults search={search} renderItem={(stop) => renderStation(stop, 'train')} />;
    if (favourites.length > 0)
      return favourites.map((favourite) => renderStation(favourite, 'star'));
    return <StateView icon="train" title={t('searchHintTitle')} message={t('searchHintMessage')} />;
  }

  return (
    <Box flex={1}>
      <ScreenHeader title={t('searchTitle')} />
      <Box paddingHorizontal="l" paddingBottom="s">
        <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} autoFocus />
      </Box>
      <ScreenScrollView>
        <Box flexGrow={1}>{renderContent()}</Box>
        <TransportSourceNote sourceName={STOP_SOURCE_NAME} />
      </ScreenScrollView>
    </Box>
  );
}
