import type { StopLocation } from '@/api/types';
import { getDistanceMeters } from '@/lib/geo';
import type { TransportService } from '@/services/transport-service';

const SAME_STATION_RADIUS_METERS = 300;

/** VBB renumbers stops now and then, so an equal name at the same position also counts. */
export function isSameStation(first: StopLocation, second: StopLocation): boolean {
  return (
    first.stopId === second.stopId ||
    (first.name === second.name && getDistanceMeters(first, second) <= SAME_STATION_RADIUS_METERS)
  );
}

/** Finds the stop that has replaced `station`, by name and position. */
export async function findRenumberedStation(
  transport: TransportService,
  station: StopLocation,
  signal: AbortSignal,
): Promise<StopLocation | undefined> {
  const candidates = await transport.searchStops(station.name, signal);
  return candidates.find((stop) => stop.stopId !== station.stopId && isSameStation(stop, station));
}

export function toStopLocation({ stopId, name, lat, lng }: StopLocation): StopLocation {
  return { stopId, name, lat, lng };
}
