import type { ReactNode } from 'react';

import type { StopLocation } from '@/api/types';
import type { Endpoint } from '@/features/journeys/endpoint';
import { SHORTCUT_ICONS, useShortcuts } from '@/features/journeys/shortcuts';
import { useLocation } from '@/features/location/use-location';
import { useFavourites } from '@/features/stations/favourites';
import { toStopLocation } from '@/features/stations/station';
import { useNearbyStops } from '@/features/stations/station-queries';
import { useStrings } from '@/i18n/i18n';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Card } from '@/ui/primitives';

import { departureStrings } from './departures.i18n';
import { StationCard, StationCardSkeleton } from './station-card';

const DEPARTURE_COUNT = 2;

type Props = {
  onOpenStation: (station: StopLocation) => void;
  onGoHome: (home: Endpoint) => void;
  onSetHome: () => void;
  onFindStation: () => void;
};

/** The next departures at the first favourite, else at the nearest stop, and the way home. */
export function CommuteCard({
  onOpenStation,
  onGoHome,
  onSetHome,
  onFindStation,
}: Props): ReactNode {
  const t = useStrings(departureStrings);
  const favourites = useFavourites();
  const { home } = useShortcuts();
  const { status } = useLocation();
  const nearbyStops = useNearbyStops();

  const [favourite] = favourites ?? [];
  const station = favourite ?? (status === 'located' ? nearbyStops.results?.[0] : undefined);
  const isSearching =
    status === 'locating' || (status === 'located' && !nearbyStops.results && !nearbyStops.failure);
  if (!favourites || (!station && isSearching))
    return <StationCardSkeleton departureCount={DEPARTURE_COUNT} />;

  if (!station) {
    return (
      <Card>
        <ListRow
          icon="train"
          title={t('findStop')}
          subtitle={t('findStopHint')}
          onPress={onFindStation}
        />
        {home && (
          <ListRow icon={SHORTCUT_ICONS.home} title={t('goHome')} onPress={() => onGoHome(home)} />
        )}
      </Card>
    );
  }
  return (
    <StationCard
      station={station}
      departureCount={DEPARTURE_COUNT}
      isFavourite={favourite !== undefined}
      showsSource
      onPress={() => onOpenStation(toStopLocation(station))}
      action={
        <Button
          variant="text"
          size="small"
          icon={home ? SHORTCUT_ICONS.home : 'home-plus-outline'}
          label={t(home ? 'goHome' : 'setHome')}
          spokenLabel={t(home ? 'goHome' : 'setHomeSpoken')}
          onPress={() => (home ? onGoHome(home) : onSetHome())}
        />
      }
    />
  );
}
