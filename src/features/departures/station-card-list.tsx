import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { StopLocation } from '@/api/types';
import { UnavailableState } from '@/features/live-data/live-states';
import { LIVE_KEY } from '@/features/live-data/use-live-query';
import { LocationBanner } from '@/features/location/location-banner';
import { useLocation } from '@/features/location/use-location';
import { useFavourites } from '@/features/stations/favourites';
import { isSameStation, toStopLocation } from '@/features/stations/station';
import { useNearbyStops } from '@/features/stations/station-queries';
import { stationStrings } from '@/features/stations/stations.i18n';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { Box } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { SectionHeader } from '@/ui/section-header';
import { StateView } from '@/ui/state-view';

import { StationCard, StationCardSkeleton } from './station-card';

const DEPARTURE_COUNT = 3;
/** A card that is only scrolled past sends no request. */
const VIEWABILITY = { itemVisiblePercentThreshold: 10, minimumViewTime: 100 };

type StationEntry = { station: StopLocation; isFavourite: boolean; distanceMeters?: number };
type Entry = 'favouritesHeader' | 'nearbyHeader' | 'nearbyState' | StationEntry;

type Props = {
  header: ReactElement;
  footer: ReactElement;
  onOpenStation: (station: StopLocation) => void;
  onEditFavourites: () => void;
};

/** Favourite and nearby stations with their next departures. */
export function StationCardList({
  header,
  footer,
  onOpenStation,
  onEditFavourites,
}: Props): ReactNode {
  const t = useStrings(stationStrings);
  const tCommon = useStrings(commonStrings);
  const queryClient = useQueryClient();
  const favourites = useFavourites() ?? [];
  const { status } = useLocation();
  const nearby = useNearbyStops();
  const [visibleIndices, setVisibleIndices] = useState<(number | null)[]>([]);
  const refreshControl = usePullToRefresh(() =>
    queryClient.refetchQueries({ queryKey: [LIVE_KEY], type: 'active' }),
  );

  const isAroundUser = status === 'located' || status === 'locating';
  const nearbyStops = nearby.results ?? [];
  const getDistance = (station: StopLocation): number | undefined =>
    isAroundUser
      ? nearbyStops.find((stop) => isSameStation(stop, station))?.distanceMeters
      : undefined;
  const toEntry = (station: StopLocation, isFavourite: boolean): StationEntry => ({
    station: toStopLocation(station),
    isFavourite,
    distanceMeters: getDistance(station),
  });
  const otherStops = nearbyStops.filter(
    (stop) => !favourites.some((favourite) => isSameStation(favourite, stop)),
  );

  const favouriteEntries = favourites.map((favourite) => toEntry(favourite, true));
  const nearbyEntries: Entry[] =
    nearbyStops.length > 0 ? otherStops.map((stop) => toEntry(stop, false)) : ['nearbyState'];
  const entries: Entry[] = [
    ...(favouriteEntries.length > 0 ? ['favouritesHeader' as const, ...favouriteEntries] : []),
    ...(nearbyEntries.length > 0 ? ['nearbyHeader' as const, ...nearbyEntries] : []),
  ];

  function renderEntry(entry: Entry, index: number): ReactNode {
    switch (entry) {
      case 'favouritesHeader':
        return (
          <SectionHeader
            title={t('favourites')}
            action={{ label: tCommon('edit'), onPress: onEditFavourites }}
          />
        );
      case 'nearbyHeader':
        return (
          <>
            <SectionHeader title={t(isAroundUser ? 'nearby' : 'cityCentre')} />
            <LocationBanner marginBottom="s" />
          </>
        );
      case 'nearbyState':
        if (nearby.failure) return <UnavailableState query={nearby} isCompact />;
        if (!nearby.results) {
          return (
            <Box gap="s">
              {[0, 1, 2].map((key) => (
                <StationCardSkeleton key={key} departureCount={DEPARTURE_COUNT} />
              ))}
            </Box>
          );
        }
        return (
          <StateView
            icon="map-marker-off-outline"
            title={t('noNearbyTitle')}
            message={t('noNearbyMessage')}
            isCompact
          />
        );
      default:
        return (
          <Box paddingBottom="s">
            <StationCard
              {...entry}
              departureCount={DEPARTURE_COUNT}
              isVisible={visibleIndices.includes(index)}
              onPress={() => onOpenStation(entry.station)}
            />
          </Box>
        );
    }
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.station.stopId)}
      getItemType={(entry) => (typeof entry === 'string' ? entry : 'station')}
      renderItem={({ item, index }) => <Box paddingHorizontal="l">{renderEntry(item, index)}</Box>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleIndices(viewableItems.map((token) => token.index))
      }
      refreshControl={refreshControl}
    />
  );
}
