import type { ReactNode } from 'react';

import type { Leg } from '@/api/types';
import { createRouteLines } from '@/features/lines/route-lines';
import { useUserMarkers } from '@/features/location/use-user-markers';
import { useStrings } from '@/i18n/i18n';
import { uniqueBy } from '@/lib/collections';
import { getBoundsOf, getDistanceMeters, toPoints, type Point } from '@/lib/geo';
import type { MapLine, MapMarker, MapPadding } from '@/services/map-view';
import { CityMap } from '@/ui/map/city-map';
import { useTheme } from '@/ui/theme';

import type { JourneyPlan } from './endpoint';
import { getLegEnd, getRides } from './journey-rules';
import { journeyStrings } from './journeys.i18n';

const DASHED_WIDTH = 3;
const CAPTION_REACH_METERS = 1200;
const MIN_CAPTION_GAP_METERS = 200;

function createLegLines(leg: Leg, index: number, walkColor: string): MapLine[] {
  const { polyline, lineColor } = leg;
  const id = `leg ${index}`;
  return lineColor && leg.hasGeometry && !leg.walking
    ? createRouteLines(id, polyline, lineColor)
    : [{ id, polyline, color: lineColor ?? walkColor, width: DASHED_WIDTH, isDashed: true }];
}

/** The side away from the route's start or destination if that is close, else away from the route. */
function getCaptionSide(station: Point, routePoints: Point[]): 'above' | 'below' {
  const isClose = (point: Point): boolean =>
    getDistanceMeters(point, station) < CAPTION_REACH_METERS;
  const hasCloseEnd = (point: Point): boolean =>
    isClose(point) && getDistanceMeters(point, station) > MIN_CAPTION_GAP_METERS;
  const closeEnds = [...routePoints.slice(0, 1), ...routePoints.slice(-1)].filter(hasCloseEnd);
  const pointsToAvoid = closeEnds.length > 0 ? closeEnds : routePoints.filter(isClose);
  const latOffset = pointsToAvoid.reduce((sum, point) => sum + point.lat - station.lat, 0);
  return latOffset > 0 ? 'below' : 'above';
}

type Props = {
  plan: JourneyPlan;
  /** The map fits this leg, or else the whole journey. */
  focusedLeg: Leg | undefined;
  cameraRevision: number;
  padding: MapPadding;
};

export function JourneyMap({
  plan: { from, to, journey },
  focusedLeg,
  cameraRevision,
  padding,
}: Props): ReactNode {
  const t = useStrings(journeyStrings);
  const { colors } = useTheme();
  const userMarkers = useUserMarkers();

  const routePoints = journey.legs.flatMap((leg) => toPoints(leg.polyline));
  const routeBounds = getBoundsOf(routePoints);

  const rideEnds = getRides(journey).flatMap((ride) => [
    getLegEnd(ride, 'origin'),
    getLegEnd(ride, 'destination'),
  ]);

  const stationMarkers = uniqueBy(rideEnds, (end) => end.name).map((end): MapMarker => ({
    id: `station ${end.name}`,
    position: end,
    label: end.name,
    appearance: {
      kind: 'station',
      caption: end.name,
      captionSide: getCaptionSide(end, routePoints),
    },
  }));
  const endMarkers: MapMarker[] = [
    {
      id: 'start',
      position: routePoints[0] ?? from,
      label: `${t('start')}: ${from.name || t('currentLocation')}`,
      appearance: { kind: 'station' },
    },
    {
      id: 'destination',
      position: routePoints.at(-1) ?? to,
      label: `${t('destination')}: ${to.name || t('currentLocation')}`,
      appearance: { kind: 'station', isEmphasised: true },
    },
  ];

  return (
    <CityMap
      label={t('routeMap')}
      bounds={focusedLeg ? getBoundsOf(toPoints(focusedLeg.polyline)) : routeBounds}
      cameraRevision={cameraRevision}
      padding={padding}
      lines={journey.legs.flatMap((leg, index) => createLegLines(leg, index, colors.text))}
      markers={[...stationMarkers, ...endMarkers, ...userMarkers]}
    />
  );
}
