import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Point } from '../../lib/geo.ts';

export type VbbStation = Point & {
  stopId: string;
  /** As VBB spells it: "S+U Alexanderplatz Bhf (Berlin)". */
  vbbName: string;
  /** Grows with the number and capacity of the vehicles that call there. */
  weight: number;
  isInBerlin: boolean;
};

type PackageEntry = {
  id: string;
  name: string;
  weight: number;
  location: { latitude: number; longitude: number };
};

const BERLIN_ID_PREFIX = 'de:11000:';

/** Converts "de:11000:900100003:2:52" to the API's "900100003". Stops outside VBB have no such id. */
export function extractStopId(globalId: string): string | undefined {
  return /:(900\d{6})(:|$)/.exec(globalId)?.[1];
}

function isPlatform(entry: PackageEntry): boolean {
  return entry.id.split(':').length > 3;
}

/** Reads the vbb-stations package, with the platforms of a station merged into one entry. */
export function readVbbStations(): Map<string, VbbStation> {
  const path = createRequire(import.meta.url).resolve('vbb-stations/full.json');
  const entriesById: Record<string, PackageEntry> = JSON.parse(readFileSync(path, 'utf8'));
  // A station takes its name and position from its parent entry, else from its busiest platform.
  const entries = Object.values(entriesById).sort(
    (first, second) =>
      Number(isPlatform(first)) - Number(isPlatform(second)) || second.weight - first.weight,
  );

  const stations = new Map<string, VbbStation>();
  for (const entry of entries) {
    const stopId = extractStopId(entry.id);
    if (!stopId) continue;
    const station = stations.get(stopId) ?? {
      stopId,
      vbbName: entry.name.trim(),
      lat: entry.location.latitude,
      lng: entry.location.longitude,
      weight: 0,
      isInBerlin: entry.id.startsWith(BERLIN_ID_PREFIX),
    };
    station.weight += entry.weight;
    stations.set(stopId, station);
  }
  return stations;
}
