import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import type { Departure } from '@/api/types';
import { BoardFilterChips } from '@/features/departures/board-filter-chips';
import { BoardPlaceholder } from '@/features/departures/board-placeholder';
import { DepartureRow } from '@/features/departures/departure-row';
import {
  getDepartureKey,
  getUpcomingDepartures,
  isTooSoonToWalk,
  matchesFilter,
  NO_FILTER,
} from '@/features/departures/departure-rules';
import { departureStrings } from '@/features/departures/departures.i18n';
import { useBoard } from '@/features/departures/use-board';
import { getVehicleLine } from '@/features/lines/line';
import { TransportSourceNote } from '@/features/live-data/live-states';
import { LiveStatus } from '@/features/live-data/live-status';
import { useLocation } from '@/features/location/use-location';
import { FavouriteStar } from '@/features/stations/favourite-star';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { getDistanceMeters } from '@/lib/geo';
import type { ScreenProps } from '@/navigation/routes';
import { Button, IconButton } from '@/ui/button';
import { Box, Row, Text } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { useBottomInset } from '@/ui/use-bottom-inset';

export function StationBoardScreen({ navigation, route }: ScreenProps<'StationBoard'>): ReactNode {
  const { station } = route.params;
  const t = useStrings(departureStrings);
  const now = useNow();
  const bottomInset = useBottomInset();
  const { position } = useLocation();
  const board = useBoard(station);
  const refreshControl = usePullToRefresh(board.refresh);
  const [filter, setFilter] = useState(NO_FILTER);

  const departures = getUpcomingDepartures(board.data?.departures ?? [], now);
  const rows = departures.filter((departure) => matchesFilter(departure, filter));
  const hiddenCount = departures.length - rows.length;
  const distanceMeters = position && getDistanceMeters(position, station);
  const sourceNote = <TransportSourceNote sourceName={board.data?.sourceName} />;

  function planJourney(): void {
    const stopId = board.failure === 'STOP_NOT_FOUND' ? undefined : station.stopId;
    navigation.push('JourneyPlanner', {
      from: { name: station.name, lat: station.lat, lng: station.lng, stopId },
    });
  }

  function openTrip(departure: Departure): void {
    const { tripId, stopId, plannedWhen } = departure;
    const boarding = tripId ? { tripId, stopId, plannedWhen } : undefined;
    navigation.push('LineInfo', { line: getVehicleLine(departure), boarding });
  }

  return (
    <Box flex={1}>
      <ScreenHeader
        title={station.name}
        subtitle={<LiveStatus query={board} />}
        actionCount={2}
        actions={
          <>
            <IconButton label={t('planFromHere')} icon="directions" onPress={planJourney} />
            <FavouriteStar station={station} />
          </>
        }
      />
      <BoardFilterChips departures={departures} filter={filter} onChange={setFilter} />
      {rows.length === 0 ? (
        <ScreenScrollView refreshControl={refreshControl}>
          <BoardPlaceholder
            board={board}
            hiddenCount={hiddenCount}
            onResetFilter={() => setFilter(NO_FILTER)}
            onPlanJourney={planJourney}
          />
          {sourceNote}
        </ScreenScrollView>
      ) : (
        <>
          {hiddenCount > 0 && (
            <Row paddingHorizontal="l" justifyContent="space-between" gap="s">
              <Text variant="caption" flexShrink={1}>
                {t('hidden', { count: hiddenCount })}
              </Text>
              <Button
                variant="text"
                size="small"
                label={t('showAll')}
                onPress={() => setFilter(NO_FILTER)}
              />
            </Row>
          )}
          <FlashList
            key={JSON.stringify(filter)}
            data={rows}
            keyExtractor={getDepartureKey}
            renderItem={({ item }) => (
              <DepartureRow
                departure={item}
                stationName={station.name}
                isTooSoon={isTooSoonToWalk(item, distanceMeters, now)}
                onOpenLine={() => navigation.push('LineInfo', { line: getVehicleLine(item) })}
                onOpenTrip={() => openTrip(item)}
              />
            )}
            ListFooterComponent={sourceNote}
            contentContainerStyle={{ paddingTop: 4, paddingBottom: bottomInset }}
            maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
            refreshControl={refreshControl}
          />
        </>
      )}
    </Box>
  );
}
