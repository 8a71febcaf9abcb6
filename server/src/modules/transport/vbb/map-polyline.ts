import polylineCodec from '@googlemaps/polyline-codec';

import type { Leg } from '../transport-schemas.ts';
import type { VbbLocation, VbbPolylineGroup } from './response-schemas.ts';

type Geometry = Pick<Leg, 'polyline' | 'hasGeometry'>;

/** Without usable geometry, connects `locations` with straight lines. */
export function mapPolyline(group: VbbPolylineGroup, locations: VbbLocation[]): Geometry {
  // VBB's documentation names `crdEncS`, but its responses carry the coordinates in `crdEncYX`.
  const points = (group?.polylineDesc ?? []).flatMap(({ crdEncYX }) =>
    polylineCodec.decode(crdEncYX),
  );
  const isValid = points.every(([lat, lng]) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
  if (points.length >= 2 && isValid) return { polyline: points, hasGeometry: true };

  return {
    polyline: locations.flatMap(({ lat, lon }): Leg['polyline'] =>
      lat === undefined || lon === undefined ? [] : [[lat, lon]],
    ),
    hasGeometry: false,
  };
}
