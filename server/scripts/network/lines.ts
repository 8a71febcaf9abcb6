import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PRODUCTS, type Product } from '../../src/city.ts';
import { extractStopId, type VbbStation } from '../../src/modules/stops/vbb-stations.ts';

export type Variant = { stops: VbbStation[]; tripCount: number };

export type TransitLine = {
  name: string;
  product: Product;
  operatorId: string;
  /** The most representative variant first. */
  variants: [Variant, ...Variant[]];
};

type PackageLine = {
  name: string;
  product: Product;
  operator: string;
  variants: { stops: string[]; trips: number }[];
};

export const BVG_OPERATOR_ID = '796';
const S_BAHN_BERLIN_OPERATOR_ID = '1';
const MIN_REGULAR_TRIP_SHARE = 0.15;

/** Levels of Stadtmitte and Hauptbahnhof that vbb-stations lists under the station's id. */
const STOP_ID_ALIASES: Record<string, string> = { 900100701: '900100011', 900003200: '900003201' };

export function isRailLine({ product }: TransitLine): boolean {
  return product === 'subway' || product === 'suburban';
}

export function isReplacementBus({ name, product }: TransitLine): boolean {
  return product === 'bus' && /^(S|U|RE|RB)\d|^FEX|^M([124568]|1[037])$/.test(name);
}

/** Leaves out diversions and depot runs. */
export function getRegularVariants({ variants }: TransitLine): Variant[] {
  const minTripCount = variants[0].tripCount * MIN_REGULAR_TRIP_SHARE;
  return variants.filter((variant) => variant.tripCount >= minTripCount);
}

function resolveStops(globalIds: string[], stations: Map<string, VbbStation>): VbbStation[] {
  return globalIds
    .map((globalId) => extractStopId(globalId) ?? '')
    .flatMap((stopId) => stations.get(STOP_ID_ALIASES[stopId] ?? stopId) ?? [])
    .filter((stop, index, stops) => stop !== stops[index - 1]);
}

function scoreVariant({ stops, tripCount }: Variant): number {
  return tripCount * stops.length ** 2;
}

function compareLines(first: TransitLine, second: TransitLine): number {
  return (
    PRODUCTS.indexOf(first.product) - PRODUCTS.indexOf(second.product) ||
    first.name.localeCompare(second.name, 'en', { numeric: true })
  );
}

/** Reads vbb-lines, which lists a line once per timetable period, and merges those entries. */
export function readLines(
  packagesDirectory: string,
  stations: Map<string, VbbStation>,
): TransitLine[] {
  const path = join(packagesDirectory, 'vbb-lines/data.json');
  const packageLines: PackageLine[] = JSON.parse(readFileSync(path, 'utf8'));

  const lines = new Map<string, TransitLine>();
  for (const { name, product, operator, variants } of packageLines) {
    if (product === 'suburban' && operator !== S_BAHN_BERLIN_OPERATOR_ID) continue;
    const key = [name, product, operator].join();
    const [mainVariant, ...otherVariants] = variants
      .map(({ stops, trips }) => ({ stops: resolveStops(stops, stations), tripCount: trips }))
      .filter((variant) => variant.stops.length > 1)
      .concat(lines.get(key)?.variants ?? [])
      .sort((first, second) => scoreVariant(second) - scoreVariant(first));
    if (!mainVariant) continue;
    lines.set(key, {
      name,
      product,
      operatorId: operator,
      variants: [mainVariant, ...otherVariants],
    });
  }
  return [...lines.values()].sort(compareLines);
}
