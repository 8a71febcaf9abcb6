import { getDistanceMeters } from '../../lib/geo.ts';
import { normalizeName } from '../../lib/normalize-name.ts';
import { cleanStopName } from './stop-name.ts';
import type { VbbStation } from './vbb-stations.ts';

const MAX_DISTANCE_METERS = 500;

/** "S+U Alexanderplatz Bhf/Memhardstr." is part of Alexanderplatz; a street corner is its own stop. */
function getInterchangeKey({ vbbName }: VbbStation): string {
  const name = cleanStopName(vbbName);
  const isAtStation = /^(S|U|S\+U) /.test(vbbName);
  return normalizeName(isAtStation ? name.replace(/\/.*/, '') : name);
}

/** Maps the id of each stop that belongs to an interchange to the id of that interchange. */
export function findParentStopIds(
  stations: VbbStation[],
  railStopIds: Set<string>,
): Map<string, string> {
  const isRail = (station: VbbStation): boolean => railStopIds.has(station.stopId);
  const rankedStations = stations.toSorted(
    (first, second) =>
      Number(isRail(second)) - Number(isRail(first)) || second.weight - first.weight,
  );

  const parentsByKey = new Map<string, VbbStation[]>();
  const parentStopIds = new Map<string, string>();
  for (const station of rankedStations) {
    const key = getInterchangeKey(station);
    const candidates = parentsByKey.get(key) ?? [];
    const parent = candidates.find(
      (candidate) => getDistanceMeters(candidate, station) <= MAX_DISTANCE_METERS,
    );
    if (parent && !isRail(station)) parentStopIds.set(station.stopId, parent.stopId);
    else parentsByKey.set(key, [...candidates, station]);
  }
  return parentStopIds;
}
