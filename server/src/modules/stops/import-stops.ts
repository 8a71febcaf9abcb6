import { sql } from 'drizzle-orm';

import { runTransaction, type Database } from '../../db/client.ts';
import { stops } from '../../db/schema/stops.ts';
import { normalizeName } from '../../lib/normalize-name.ts';
import { findParentStopIds } from './interchanges.ts';
import { getLineColor } from './line-color.ts';
import { readLineStops, readRailNetwork, type LineStops } from './network-data.ts';
import { cleanStopName } from './stop-name.ts';
import type { StopRow } from './stop-row.ts';
import type { Line } from './stops-schemas.ts';
import { readVbbStations } from './vbb-stations.ts';

const INSERT_BATCH_SIZE = 1000;
const OUTSIDE_BERLIN_WEIGHT_FACTOR = 0.25;

/** An interchange also has the lines of its tram and bus stops, as its board does. */
function groupLinesByStop(
  lines: LineStops[],
  parentStopIds: Map<string, string>,
): Map<string, Line[]> {
  const linesByStop = new Map<string, Line[]>();
  for (const { name, product, stopIds } of lines) {
    const line = { name, product, color: getLineColor(name, product) };
    for (const stopId of stopIds.flatMap((id) => [id, parentStopIds.get(id) ?? id])) {
      const stopLines = linesByStop.get(stopId) ?? [];
      const isListed = stopLines.some((other) => other.name === name && other.product === product);
      if (!isListed) linesByStop.set(stopId, [...stopLines, line]);
    }
  }
  return linesByStop;
}

function buildStopRows(): StopRow[] {
  const stations = [...readVbbStations().values()];
  const railLines = readRailNetwork().lines;
  const railStopIds = new Set(railLines.flatMap((line) => line.stopIds));
  const parentStopIds = findParentStopIds(stations, railStopIds);
  const linesByStop = groupLinesByStop([...railLines, ...readLineStops()], parentStopIds);

  return stations.map(({ stopId, vbbName, lat, lng, weight, isInBerlin }) => {
    const name = cleanStopName(vbbName);
    return {
      stopId,
      parentStopId: parentStopIds.get(stopId) ?? null,
      name,
      searchName: normalizeName(name),
      lat,
      lng,
      weight:
        isInBerlin || railStopIds.has(stopId) ? weight : weight * OUTSIDE_BERLIN_WEIGHT_FACTOR,
      lines: linesByStop.get(stopId) ?? [],
    };
  });
}

/** Replaces all stops in one transaction and returns their count. */
export async function importStops(database: Database): Promise<number> {
  const rows = buildStopRows();
  await runTransaction(database, async (transaction) => {
    // Makes a concurrent import wait; readers keep seeing the previous stops.
    await transaction.execute(sql`LOCK TABLE ${stops} IN EXCLUSIVE MODE`);
    await transaction.delete(stops);
    for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
      await transaction.insert(stops).values(rows.slice(index, index + INSERT_BATCH_SIZE));
    }
    await transaction.execute(sql`ANALYZE ${stops}`);
  });
  return rows.length;
}
