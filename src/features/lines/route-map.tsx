import type { ReactNode } from 'react';

import type { Polyline, StopLocation } from '@/api/types';
import { useStrings } from '@/i18n/i18n';
import { getBoundsOf } from '@/lib/geo';
import type { MapMarker } from '@/services/map-view';
import { CityMap } from '@/ui/map/city-map';
import { Card } from '@/ui/primitives';
import { SkeletonBlock } from '@/ui/skeleton';

import { lineStrings } from './lines.i18n';
import { createRouteLines } from './route-lines';

const MAP_HEIGHT = 200;

type Props = { color: string; polyline: Polyline; stops: StopLocation[]; boardingIndex?: number };

/** A line's route, with its two ends and the user's stop named. */
export function RouteMap({ color, polyline, stops, boardingIndex }: Props): ReactNode {
  const t = useStrings(lineStrings);
  if (stops.length === 0) return null;

  const markers = stops.flatMap((stop, index): MapMarker[] => {
    const isBoarding = index === boardingIndex;
    if (!isBoarding && index > 0 && index < stops.length - 1) return [];
    const captionSide = isBoarding ? 'below' : 'above';
    const appearance = {
      kind: 'station',
      caption: stop.name,
      captionSide,
      isEmphasised: isBoarding,
    } as const;
    return [{ id: String(index), position: stop, label: stop.name, appearance }];
  });
  return (
    <Card height={MAP_HEIGHT}>
      <CityMap
        label={t('routeMap')}
        bounds={getBoundsOf(stops)}
        padding={{ top: 40, left: 64, right: 64 }}
        lines={createRouteLines('route', polyline, color)}
        markers={markers}
        isInteractive={false}
      />
    </Card>
  );
}

export function RouteMapSkeleton(): ReactNode {
  return <SkeletonBlock height={MAP_HEIGHT} borderRadius="card" />;
}
