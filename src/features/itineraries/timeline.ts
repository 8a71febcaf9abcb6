import { getOpeningState, hasEnded, type Schedule } from '@/features/content/schedule';
import { addDays, fromBerlinTime, getBerlinDay, MINUTE_MS, toEpochMs } from '@/lib/berlin-time';

import type { UserItinerary, UserStop } from './itinerary';
import type { ItineraryLeg } from './legs';

/** One stop with its times in epoch milliseconds, and the way to the following stop. */
export type Visit = {
  stop: UserStop;
  arrival: number;
  departure: number;
  next?: { stop: UserStop; leg: ItineraryLeg };
};

export type ItineraryTimeline = { start: number; end: number; visits: Visit[] };

type GetLeg = (from: UserStop, to: UserStop) => ItineraryLeg;

function createTimelineAt(start: number, stops: UserStop[], getLeg: GetLeg): ItineraryTimeline {
  const visits: Visit[] = [];
  let arrival = start;
  for (const [index, stop] of stops.entries()) {
    const nextStop = stops[index + 1];
    const next = nextStop && { stop: nextStop, leg: getLeg(stop, nextStop) };
    const departure = arrival + stop.stayMinutes * MINUTE_MS;
    visits.push({ stop, arrival, departure, next });
    arrival = departure + (next?.leg.minutes ?? 0) * MINUTE_MS;
  }
  return { start, end: visits.at(-1)?.departure ?? start, visits };
}

/** Without a date, the itinerary is the run that is in progress at `now`, else the next one. */
export function createItineraryTimeline(
  { date, startTime, stops }: Pick<UserItinerary, 'date' | 'startTime' | 'stops'>,
  getLeg: GetLeg,
  now: number,
): ItineraryTimeline {
  const createForDay = (day: string): ItineraryTimeline =>
    createTimelineAt(fromBerlinTime(day, startTime), stops, getLeg);
  if (date) return createForDay(date);

  const today = getBerlinDay(now);
  const unfinishedTimeline = [addDays(today, -1), today]
    .map(createForDay)
    .find((timeline) => timeline.end >= now);
  return unfinishedTimeline ?? createForDay(addDays(today, 1));
}

export type VisitWarning =
  | { kind: 'endedThen' | 'closedThen' }
  | { kind: 'startsLater' | 'opensLater' | 'closesEarly'; instant: number };

/** Undefined if the visit fits the place's schedule, and also if that is unknown. */
export function getVisitWarning(
  schedule: Schedule,
  { arrival, departure }: Pick<Visit, 'arrival' | 'departure'>,
): VisitWarning | undefined {
  if (hasEnded(schedule, arrival)) return { kind: 'endedThen' };
  if (schedule.startsAt && toEpochMs(schedule.startsAt) > arrival) {
    return { kind: 'startsLater', instant: toEpochMs(schedule.startsAt) };
  }

  const state = getOpeningState(schedule, arrival);
  if (state.kind === 'closed') {
    return state.opensAt && getBerlinDay(state.opensAt) === getBerlinDay(arrival)
      ? { kind: 'opensLater', instant: state.opensAt }
      : { kind: 'closedThen' };
  }
  if (state.kind === 'open' && state.closesAt && state.closesAt < departure) {
    return { kind: 'closesEarly', instant: state.closesAt };
  }
  return undefined;
}
