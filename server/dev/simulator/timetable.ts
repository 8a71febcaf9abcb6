import { getCalls, routes, type Call, type Route, type RouteStop } from './network.ts';

/** One vehicle's trip along a route. */
export type Run = { route: Route; startMinute: number };

export type Departure = Run & { stop: RouteStop };

export function getPlannedMinute(run: Run, stop: RouteStop): number {
  return run.startMinute + stop.offset;
}

/** The first run that leaves the call's stop at or after `minute`. */
export function findNextRun({ route, stop }: Call, minute: number): Run {
  const runNumber = Math.ceil((minute - stop.offset - route.phase) / route.headway);
  return { route, startMinute: runNumber * route.headway + route.phase };
}

/** The runs that leave the call's stop from `fromMinute` up to, not including, `toMinute`. */
export function listRuns(call: Call, fromMinute: number, toMinute: number): Run[] {
  const runs: Run[] = [];
  let run = findNextRun(call, fromMinute);
  while (getPlannedMinute(run, call.stop) < toMinute) {
    runs.push(run);
    run = { ...run, startMinute: run.startMinute + call.route.headway };
  }
  return runs;
}

/** Sorted by planned time, as VBB sorts a board. */
export function listDepartures(stopId: string, fromMinute: number, toMinute: number): Departure[] {
  return getCalls(stopId)
    .flatMap((call) => listRuns(call, fromMinute, toMinute).map((run) => ({ ...run, ...call })))
    .sort(
      (first, second) =>
        getPlannedMinute(first, first.stop) - getPlannedMinute(second, second.stop),
    );
}

export function formatRunReference({ route, startMinute }: Run): string {
  return `1|${route.index}|${startMinute}`;
}

export function parseRunReference(reference: string): Run | undefined {
  const [, routeIndex, startMinute] = /^1\|(\d{1,5})\|(\d{1,9})$/.exec(reference) ?? [];
  const route = routes[Number(routeIndex)];
  return route && { route, startMinute: Number(startMinute) };
}
