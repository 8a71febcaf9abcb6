import type { ReactNode } from 'react';

import { useLocation } from '@/features/location/use-location';
import { useFavourites } from '@/features/stations/favourites';
import { useNearbyStops } from '@/features/stations/station-queries';
import { useStrings } from '@/i18n/i18n';
import { uniqueBy } from '@/lib/collections';
import type { IconName } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { StateView } from '@/ui/state-view';

import {
  CURRENT_LOCATION,
  getEndpointKey,
  toEndpoint,
  type Endpoint,
  type PlannerEndpoint,
} from './endpoint';
import { journeyStrings } from './journeys.i18n';
import { plannerStrings } from './planner.i18n';
import { useRecentSearches } from './recent-searches';
import { SHORTCUT_ICONS, SHORTCUT_KINDS, useShortcuts } from './shortcuts';

type Suggestion = { icon: IconName; title: string; subtitle?: string; endpoint: PlannerEndpoint };

type Props = {
  /** False when choosing Home or Work, which store the user's position as a fixed point. */
  isForPlanner: boolean;
  onSelect: (endpoint: PlannerEndpoint) => void;
};

/** What the endpoint search offers before the user types. */
export function EndpointSuggestions({ isForPlanner, onSelect }: Props): ReactNode {
  const t = useStrings(plannerStrings);
  const tJourney = useStrings(journeyStrings);
  const { position } = useLocation();
  const nearestStop = useNearbyStops().results?.[0];
  const shortcuts = useShortcuts();
  const favourites = useFavourites() ?? [];
  const recentEnds = useRecentSearches()
    .flatMap(({ from, to }) => [to, from])
    .filter((endpoint): endpoint is Endpoint => endpoint !== CURRENT_LOCATION);

  const positionName = nearestStop
    ? tJourney('near', { stop: nearestStop.name })
    : `${position?.lat}, ${position?.lng}`;
  const positionEndpoint = isForPlanner
    ? CURRENT_LOCATION
    : position && { ...position, name: positionName };
  const suggestions: Suggestion[] = [
    ...(positionEndpoint
      ? [
          {
            icon: 'crosshairs-gps',
            title: tJourney('currentLocation'),
            endpoint: positionEndpoint,
          } as const,
        ]
      : []),
    ...SHORTCUT_KINDS.flatMap((kind) => {
      const endpoint = shortcuts[kind];
      return endpoint && isForPlanner
        ? [{ icon: SHORTCUT_ICONS[kind], title: t(kind), subtitle: endpoint.name, endpoint }]
        : [];
    }),
    ...favourites.map((station): Suggestion => ({
      icon: 'star',
      title: station.name,
      endpoint: toEndpoint(station),
    })),
    ...recentEnds.map((endpoint): Suggestion => ({
      icon: 'history',
      title: endpoint.name,
      endpoint,
    })),
  ];

  return (
    <>
      {uniqueBy(suggestions, ({ endpoint }) => getEndpointKey(endpoint)).map(
        ({ endpoint, ...row }) => (
          <ListRow
            key={getEndpointKey(endpoint)}
            {...row}
            trailing={null}
            onPress={() => onSelect(endpoint)}
          />
        ),
      )}
      {suggestions.length <= 1 && (
        <StateView
          icon="map-search-outline"
          title={t('searchHintTitle')}
          message={t('searchHintMessage')}
        />
      )}
    </>
  );
}
