import { MINUTES_PER_HOUR } from './clock.ts';
import { hashToFraction } from './hash.ts';
import { railStations } from './network.ts';
import { listDepartures, type Run } from './timetable.ts';

/** `delayMinutes` is absent when the vehicle reports no live time. */
type RunStatus = { delayMinutes?: number; isCancelled?: true };

export const MAX_DELAY_MINUTES = 6;

const ON_TIME: RunStatus = { delayMinutes: 0 };
const SCHEDULED_ONLY: RunStatus = {};
const SLIGHTLY_LATE: RunStatus = { delayMinutes: 2 };
const LATE: RunStatus = { delayMinutes: MAX_DELAY_MINUTES };
const CANCELLED: RunStatus = { isCancelled: true };

const ALEXANDERPLATZ_STOP_ID = '900100003';
const ALEXANDERPLATZ_CANCELLATION_INTERVAL = 15;
const MAJOR_STATION_DEPARTURES_PER_HOUR = 60;

/** A run has the same status every hour, so what holds for one 60-minute board holds for all. */
export function getHourlyKey({ route, startMinute }: Run): string {
  return `${route.index}:${startMinute % MINUTES_PER_HOUR}`;
}

const assignedStatuses = new Map<string, RunStatus>();

export function getRunStatus(run: Run): RunStatus {
  const key = getHourlyKey(run);
  const assignedStatus = assignedStatuses.get(key);
  if (assignedStatus) return assignedStatus;

  const fraction = hashToFraction('status', key);
  if (fraction < 0.03) return LATE;
  if (fraction < 0.12) return SLIGHTLY_LATE;
  return fraction < 0.2 ? SCHEDULED_ONLY : ON_TIME;
}

function listHourlyRuns(stopId: string): Run[] {
  // Any hour will do, as long as no run starts before the epoch.
  const fromMinute = 24 * MINUTES_PER_HOUR;
  return listDepartures(stopId, fromMinute, fromMinute + MINUTES_PER_HOUR);
}

/** Keeps a cancelled departure near the top of the board that is opened most in development. */
function assignAlexanderplatzCancellations(): void {
  listHourlyRuns(ALEXANDERPLATZ_STOP_ID)
    .filter((_, index) => index % ALEXANDERPLATZ_CANCELLATION_INTERVAL === 0)
    .forEach((run) => assignedStatuses.set(getHourlyKey(run), CANCELLED));
}

/** The sample signal fault announces cancellations on this line. */
function assignSuburbanCancellation(): void {
  const run = listHourlyRuns(ALEXANDERPLATZ_STOP_ID).find(({ route }) => route.name === 'S7');
  if (run) assignedStatuses.set(getHourlyKey(run), CANCELLED);
}

/** Changes only on-time runs, and those of buses first, since they affect no journey. */
function assignMissingStatuses(runs: Run[]): void {
  for (const status of [SCHEDULED_ONLY, SLIGHTLY_LATE, LATE, CANCELLED]) {
    if (runs.some((run) => getRunStatus(run) === status)) continue;
    const onTimeRuns = runs.filter((run) => getRunStatus(run) === ON_TIME);
    const run = onTimeRuns.find(({ route }) => route.product === 'bus') ?? onTimeRuns[0];
    if (run) assignedStatuses.set(getHourlyKey(run), status);
  }
}

assignAlexanderplatzCancellations();
assignSuburbanCancellation();
railStations
  .map((station) => listHourlyRuns(station.stopId))
  .filter((runs) => runs.length >= MAJOR_STATION_DEPARTURES_PER_HOUR)
  .forEach(assignMissingStatuses);
