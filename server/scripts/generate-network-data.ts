import { writeFile } from 'node:fs/promises';

import { resolveArgumentPath } from '../src/cli/path-argument.ts';
import { runCommand } from '../src/cli/run-command.ts';
import type { Point } from '../src/lib/geo.ts';
import { getLineColor } from '../src/modules/stops/line-color.ts';
import type { LineStops } from '../src/modules/stops/network-data.ts';
import { cleanStopName } from '../src/modules/stops/stop-name.ts';
import type { RailNetwork } from '../src/modules/stops/stops-schemas.ts';
import { readVbbStations, type VbbStation } from '../src/modules/stops/vbb-stations.ts';
import {
  BVG_OPERATOR_ID,
  getRegularVariants,
  isRailLine,
  isReplacementBus,
  readLines,
  type TransitLine,
  type Variant,
} from './network/lines.ts';
import { joinSegments, splitAtStops, toPolyline } from './network/polyline.ts';
import { findShape, readShapes, simplifyShape } from './network/shapes.ts';
import { buildStreets } from './network/streets.ts';

const RAIL_TOLERANCE_METERS = 4;
const SIMULATED_REPLACEMENT_BUSES = ['U2', 'U6'];

function getStopIds(stops: VbbStation[]): string[] {
  return stops.map((stop) => stop.stopId);
}

function getUniqueStops(variants: Variant[]): VbbStation[] {
  const stops = [...new Set(variants.flatMap((variant) => variant.stops))];
  return stops.sort((first, second) => Number(first.stopId) - Number(second.stopId));
}

function buildRailNetwork(railLines: TransitLine[], shapes: Point[][]): RailNetwork {
  const lines = railLines.map(({ name, product, variants: [{ stops }] }) => {
    const shape = findShape(shapes, stops);
    if (!shape) throw new Error(`No shape matches line ${name}`);
    // Simplified between stations, so that the polyline keeps a point at each of them.
    const segments = splitAtStops(shape, stops).map((segment) =>
      simplifyShape(segment, RAIL_TOLERANCE_METERS),
    );
    const polyline = toPolyline(joinSegments(segments));
    return {
      name,
      product,
      color: getLineColor(name, product),
      stopIds: getStopIds(stops),
      polyline,
    };
  });
  const stations = getUniqueStops(railLines.map((line) => line.variants[0])).map((stop) => ({
    stopId: stop.stopId,
    name: cleanStopName(stop.vbbName),
    lat: Number(stop.lat.toFixed(5)),
    lng: Number(stop.lng.toFixed(5)),
  }));
  return { lines, stations };
}

/** Each line's regular stops, and the stops of its rare variants that no line serves regularly. */
function buildLineStops(lines: TransitLine[]): LineStops[] {
  const regularStops = new Set(getUniqueStops(lines.flatMap(getRegularVariants)));
  return lines.map((line) => {
    const ownStops = new Set(getUniqueStops(getRegularVariants(line)));
    const stops = getUniqueStops(line.variants).filter(
      (stop) => ownStops.has(stop) || !regularStops.has(stop),
    );
    return { name: line.name, product: line.product, stopIds: getStopIds(stops) };
  });
}

/** Each line's main variant, and every regular variant that reaches an otherwise unserved stop. */
function buildSimulatorRoutes(lines: TransitLine[]): (LineStops & { operatorId: string })[] {
  const servedStops = new Set(getUniqueStops(lines.map((line) => line.variants[0])));
  return lines.flatMap((line) =>
    getRegularVariants(line).flatMap(({ stops }, index) => {
      if (index > 0 && stops.every((stop) => servedStops.has(stop))) return [];
      for (const stop of stops) servedStops.add(stop);
      const { name, product, operatorId } = line;
      return [{ name, product, operatorId, stopIds: getStopIds(stops) }];
    }),
  );
}

function isSimulated(line: TransitLine): boolean {
  if (isReplacementBus(line)) return SIMULATED_REPLACEMENT_BUSES.includes(line.name);
  return !/^N\d/.test(line.name);
}

/** Writes one record per line, which keeps the files compact and their diffs readable. */
async function writeDataFile(path: string, lists: Record<string, unknown[]>): Promise<void> {
  const properties = Object.entries(lists).map(
    ([key, records]) =>
      `"${key}":[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]`,
  );
  await writeFile(new URL(`../${path}`, import.meta.url), `{${properties.join(',')}}\n`);
  console.log(`Wrote ${path}`);
}

await runCommand(async () => {
  const [directoryArgument] = process.argv.slice(2);
  if (!directoryArgument) {
    throw new Error('Usage: npm run network:generate -- <directory with vbb-lines and vbb-shapes>');
  }
  const packagesDirectory = resolveArgumentPath(directoryArgument);
  const lines = readLines(packagesDirectory, readVbbStations());
  const shapes = readShapes(packagesDirectory);
  const otherLines = lines.filter((line) => !isRailLine(line));
  const streetShapes = otherLines
    .filter(({ operatorId, product }) => operatorId === BVG_OPERATOR_ID && product !== 'ferry')
    .flatMap(getRegularVariants)
    .map((variant) => findShape(shapes, variant.stops) ?? []);

  await writeDataFile('data/rail-network.json', buildRailNetwork(lines.filter(isRailLine), shapes));
  await writeDataFile('data/line-stops.json', {
    lines: buildLineStops(otherLines.filter((line) => !isReplacementBus(line))),
  });
  await writeDataFile('dev/simulator/routes.json', {
    routes: buildSimulatorRoutes(otherLines.filter(isSimulated)),
  });
  await writeDataFile('../dev/preview/map/streets.json', {
    streets: buildStreets(streetShapes).map(toPolyline),
  });
});
