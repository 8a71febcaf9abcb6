import type { Departure, Product } from '@/api/types';
import { getLineKey, getVehicleLine } from '@/features/lines/line';
import { MINUTE_MS, toEpochMs } from '@/lib/berlin-time';
import { getWalkingMinutes } from '@/lib/geo';

/** Closer than this the user is at the stop; farther, the user is not about to walk there. */
const WALKING_RANGE_METERS = { min: 100, max: 2000 };

export type BoardFilter = { products: Product[]; lineKey?: string };

export const NO_FILTER: BoardFilter = { products: [] };

function getDepartureTime(departure: Departure): number {
  return toEpochMs(departure.when ?? departure.plannedWhen);
}

export function getCountdownMinutes(departure: Departure, now: number): number {
  return Math.floor((getDepartureTime(departure) - now) / MINUTE_MS);
}

/** Drops what has left since the last refresh. The server has sorted the departures. */
export function getUpcomingDepartures(departures: Departure[], now: number): Departure[] {
  return departures.filter((departure) => getCountdownMinutes(departure, now) >= 0);
}

/** A ring trip calls at a stop twice, so the trip id alone is no key. */
export function getDepartureKey(departure: Departure): string {
  const { tripId, lineName, direction, stopId, stopName, plannedWhen } = departure;
  return [tripId, lineName, direction, stopId, stopName, plannedWhen].join(' ');
}

/** A replacement bus matches both "bus" and the product that it replaces. */
export function matchesFilter(departure: Departure, { products, lineKey }: BoardFilter): boolean {
  const matchesProduct =
    products.length === 0 ||
    products.some(
      (product) => product === departure.product || product === departure.replacedProduct,
    );
  return matchesProduct && (!lineKey || lineKey === getLineKey(getVehicleLine(departure)));
}

export function isTooSoonToWalk(
  departure: Departure,
  distanceMeters: number | undefined,
  now: number,
): boolean {
  if (distanceMeters === undefined || departure.cancelled) return false;
  if (distanceMeters < WALKING_RANGE_METERS.min || distanceMeters > WALKING_RANGE_METERS.max)
    return false;
  return getCountdownMinutes(departure, now) < getWalkingMinutes(distanceMeters);
}

/** "Grunerstr." for "Alexanderplatz/Grunerstr." on the board of Alexanderplatz. */
export function getNeighbouringStopName(
  { stopName }: Departure,
  stationName: string,
): string | undefined {
  return stopName === stationName ? undefined : stopName?.replace(`${stationName}/`, '');
}
