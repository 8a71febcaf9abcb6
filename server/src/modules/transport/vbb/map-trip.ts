import { HOUR_MS } from '../../../lib/durations.ts';
import type { Trip } from '../transport-schemas.ts';
import { mapPolyline } from './map-polyline.ts';
import { MappingError } from './map-records.ts';
import { mapRemarks } from './map-remarks.ts';
import { getPlannedWallTimes, listCalls, mapStopovers } from './map-stops.ts';
import { mapVehicle } from './map-vehicle.ts';
import type { VbbJourneyDetail } from './response-schemas.ts';
import { resolveTimeline } from './timeline.ts';

export type TripDetails = Omit<Trip, 'fetchedAt' | 'sourceName'>;

export function mapTrip(detail: VbbJourneyDetail, tripId: string, now: number): TripDetails {
  const stops = detail.Stops.Stop;
  const direction = detail.Directions?.Direction[0]?.value ?? stops.at(-1)?.name;
  const vehicle = mapVehicle(detail.Product[0], { direction });
  if (!vehicle) throw new MappingError('Product: expected a line name and a known cls');
  const calls = listCalls(stops, detail.cancelled);
  if (calls.length === 0) throw new MappingError('Stops: expected stops with times and positions');

  // In the repeated hour: the shortest reading, and of two equal ones the one nearer to `now`.
  const plannedInstants = resolveTimeline(
    getPlannedWallTimes(calls, detail.dayOfOperation),
    [{ startIndex: 0, endIndex: calls.length - 1, durationMs: 0 }],
    { type: 'departAt', instant: now - HOUR_MS / 2 },
  );
  return {
    ...vehicle,
    tripId,
    stopovers: mapStopovers(calls, plannedInstants),
    polyline: mapPolyline(detail.PolylineGroup, stops).polyline,
    remarks: mapRemarks(detail),
  };
}
