import { readFileSync } from 'node:fs';

import { getLengthMeters, splitAtStops, toPoints } from '../../scripts/network/polyline.ts';
import type { Product } from '../../src/city.ts';
import type { Point } from '../../src/lib/geo.ts';
import { findParentStopIds } from '../../src/modules/stops/interchanges.ts';
import { readRailNetwork, type LineStops } from '../../src/modules/stops/network-data.ts';
import { readVbbStations, type VbbStation } from '../../src/modules/stops/vbb-stations.ts';
import { hashToFraction } from './hash.ts';

export type RouteStop = {
  index: number;
  station: VbbStation;
  /** Minutes after the start of a run. */
  offset: number;
  /** The track or road from the previous stop; at the first stop, only its position. */
  approach: Point[];
  canBoard: boolean;
};

/** One direction of a line. Runs start day and night, at `phase` plus a multiple of `headway`. */
export type Route = {
  index: number;
  name: string;
  product: Product;
  operator: string | undefined;
  direction: string;
  headway: number;
  phase: number;
  stops: RouteStop[];
};

export type Call = { route: Route; stop: RouteStop };

type Path = {
  name: string;
  product: Product;
  operatorId: string;
  stations: VbbStation[];
  segments: Point[][];
};

const RING_LINES = ['S41', 'S42'];
const DWELL_MINUTES = 0.5;

const METERS_PER_MINUTE: Record<Product, number> = {
  suburban: 770,
  subway: 660,
  tram: 430,
  bus: 400,
  regional: 1300,
  ferry: 220,
};

const OPERATORS: Record<string, string> = {
  1: 'S-Bahn Berlin GmbH',
  108: 'DB Regio AG',
  596: 'NEB Betriebsgesellschaft mbH',
  731: 'ODEG Ostdeutsche Eisenbahn GmbH',
  796: 'Berliner Verkehrsbetriebe',
};

export const stationsById = readVbbStations();

export function getStations(stopIds: string[]): VbbStation[] {
  return stopIds.flatMap((stopId) => stationsById.get(stopId) ?? []);
}

export function isRailRoute({ product }: { product: Product }): boolean {
  return product === 'subway' || product === 'suburban';
}

/** Every headway divides 60, so the timetable repeats hourly. */
function getHeadway({ name, product, stations }: Path): number {
  if (product === 'subway' || RING_LINES.includes(name)) return 5;
  if (product === 'suburban') return /^S([12357]|75)$/.test(name) ? 10 : 20;
  if (product === 'regional' || product === 'ferry') return 60;
  if (/^[MXU]|^\d00$/.test(name) && stations[0]?.isInBerlin) return 10;
  return product === 'tram' || stations.some((station) => station.isInBerlin) ? 20 : 60;
}

function reversePath(path: Path): Path {
  const segments = path.segments.map((segment) => segment.toReversed()).reverse();
  return { ...path, stations: path.stations.toReversed(), segments };
}

function buildRoute(path: Path, index: number): Route {
  const { name, product, stations, segments } = path;
  const isRing = RING_LINES.includes(name);
  // A ring train continues for half a lap, so that a ride can cross the first station.
  const extraCount = isRing ? Math.ceil(segments.length / 2) : 0;
  const approaches = [segments[0]?.slice(0, 1), ...segments, ...segments.slice(0, extraCount)];

  let elapsedMinutes = 0;
  const stops = [...stations, ...stations.slice(1, extraCount + 1)].map((station, stopIndex) => {
    const approach = approaches[stopIndex] ?? [];
    const minutes = getLengthMeters(approach) / METERS_PER_MINUTE[product] + DWELL_MINUTES;
    if (stopIndex > 0) elapsedMinutes += Math.max(1, minutes);
    const canBoard = stopIndex < segments.length;
    return { index: stopIndex, station, offset: Math.round(elapsedMinutes), approach, canBoard };
  });

  const headway = getHeadway(path);
  return {
    index,
    name,
    product,
    operator: OPERATORS[path.operatorId],
    direction: isRing ? `Ringbahn S ${name.slice(1)}` : (stations.at(-1)?.vbbName ?? ''),
    headway,
    phase: Math.floor(hashToFraction('phase', index) * headway),
    stops,
  };
}

function readRailPaths(): Path[] {
  return readRailNetwork().lines.map(({ name, product, stopIds, polyline }) => {
    const stations = getStations(stopIds);
    const segments = splitAtStops(toPoints(polyline), stations);
    return { name, product, operatorId: product === 'subway' ? '796' : '1', stations, segments };
  });
}

/** These lines have no geometry, so they run straight from stop to stop. */
function readOtherPaths(): Path[] {
  const file: { routes: (LineStops & { operatorId: string })[] } = JSON.parse(
    readFileSync(new URL('routes.json', import.meta.url), 'utf8'),
  );
  return file.routes.map(({ stopIds, ...line }) => {
    const stations = getStations(stopIds);
    const segments = stations.slice(1).map((_, index) => stations.slice(index, index + 2));
    return { ...line, stations, segments };
  });
}

export const routes = [...readRailPaths(), ...readOtherPaths()]
  .flatMap((path) => (RING_LINES.includes(path.name) ? [path] : [path, reversePath(path)]))
  .map(buildRoute);

export const railStations = [
  ...new Set(routes.filter(isRailRoute).flatMap(({ stops }) => stops.map((stop) => stop.station))),
];

/** An interchange's board includes its tram and bus stops, and lists each vehicle once. */
function groupCallsByStop(): Map<string, Call[]> {
  const railStopIds = new Set(railStations.map((station) => station.stopId));
  const parentStopIds = findParentStopIds([...stationsById.values()], railStopIds);
  const callsByStop = new Map<string, Call[]>();
  for (const route of routes) {
    for (const stop of route.stops.filter(({ canBoard }) => canBoard)) {
      const { stopId } = stop.station;
      for (const boardId of [stopId, parentStopIds.get(stopId) ?? stopId]) {
        const calls = callsByStop.get(boardId) ?? [];
        if (calls.at(-1)?.route !== route) callsByStop.set(boardId, [...calls, { route, stop }]);
      }
    }
  }
  return callsByStop;
}

const callsByStop = groupCallsByStop();

export function getCalls(stopId: string): Call[] {
  return callsByStop.get(stopId) ?? [];
}
