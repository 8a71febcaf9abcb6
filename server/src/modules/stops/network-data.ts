import { readFileSync } from 'node:fs';

import type { Product } from '../../city.ts';
import type { RailNetwork } from './stops-schemas.ts';

export type LineStops = { name: string; product: Product; stopIds: string[] };

function readDataFile(fileName: string): string {
  return readFileSync(new URL(`../../../data/${fileName}`, import.meta.url), 'utf8');
}

export function readRailNetwork(): RailNetwork {
  return JSON.parse(readDataFile('rail-network.json'));
}

/** The tram, bus, regional and ferry lines, each with the stops that it serves. */
export function readLineStops(): LineStops[] {
  return JSON.parse(readDataFile('line-stops.json')).lines;
}
