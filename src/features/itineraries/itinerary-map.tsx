import type { ReactNode } from 'react';

import type { ItineraryStop } from '@/api/types';
import { useUserMarkers } from '@/features/location/use-user-markers';
import { useStrings } from '@/i18n/i18n';
import { getBoundsOf } from '@/lib/geo';
import type { MapLine, MapMarker } from '@/services/map-view';
import { CityMap } from '@/ui/map/city-map';
import { useTheme } from '@/ui/theme';

import { itineraryStrings } from './itineraries.i18n';

const MARKER_MARGIN = 22;

type Props<Stop> = {
  /** At least one. */
  stops: Stop[];
  onPressStop: (stop: Stop) => void;
};

/** The numbered stops, joined by straight lines. Fills its parent. */
export function ItineraryMap<Stop extends ItineraryStop>({
  stops,
  onPressStop,
}: Props<Stop>): ReactNode {
  const t = useStrings(itineraryStrings);
  const { colors } = useTheme();
  const userMarkers = useUserMarkers();
  const route: MapLine = {
    id: 'route',
    polyline: stops.map(({ lat, lng }) => [lat, lng]),
    color: colors.accent,
    width: 3,
    isDashed: true,
  };
  const stopMarkers = stops.map((stop, index): MapMarker => ({
    id: `stop ${index}`,
    position: { lat: stop.lat, lng: stop.lng },
    appearance: { kind: 'number', value: index + 1 },
    label: `${index + 1}, ${stop.name}`,
    onPress: () => onPressStop(stop),
  }));
  return (
    <CityMap
      label={t('routeMap')}
      bounds={getBoundsOf(stops)}
      padding={{ top: MARKER_MARGIN, bottom: MARKER_MARGIN }}
      lines={stops.length > 1 ? [route] : []}
      markers={[...userMarkers, ...stopMarkers]}
    />
  );
}
