import { MINUTE_MS } from '../../../lib/durations.ts';
import { getInstants } from './wall-clock.ts';

/** How far a journey may lie on the wrong side of its time reference, as a delayed one does. */
const REFERENCE_TOLERANCE_MS = 5 * MINUTE_MS;

export type TimeReference = { type: 'departAt' | 'arriveBy'; instant: number };

/** A duration that VBB states between two indexes of `wallTimes`. */
type KnownDuration = { startIndex: number; endIndex: number; durationMs: number };

function keepCheapest(timelines: number[][], getCost: (timeline: number[]) => number): number[][] {
  const minimumCost = Math.min(...timelines.map(getCost));
  return timelines.filter((timeline) => getCost(timeline) === minimumCost);
}

function countBackwardSteps(timeline: number[]): number {
  return timeline.filter((instant, index) => instant < (timeline[index - 1] ?? instant)).length;
}

function getDurationError(timeline: number[], durations: KnownDuration[]): number {
  return durations.reduce((sum, { startIndex, endIndex, durationMs }) => {
    const actualMs = (timeline[endIndex] ?? 0) - (timeline[startIndex] ?? 0);
    return sum + Math.abs(actualMs - durationMs);
  }, 0);
}

function selectByReference(timelines: number[][], { type, instant }: TimeReference): number[] {
  const selected =
    type === 'departAt'
      ? (timelines.find((times) => Math.min(...times) >= instant - REFERENCE_TOLERANCE_MS) ??
        timelines.at(-1))
      : (timelines.findLast((times) => Math.max(...times) <= instant + REFERENCE_TOLERANCE_MS) ??
        timelines[0]);
  return selected ?? [];
}

/**
 * Converts the consecutive planned times of a journey or trip to instants.
 *
 * In the hour that is repeated in autumn, the clock change can lie before any of them. The right
 * position is the one at which time runs forward, then the one that fits `durations` best, then
 * the one on the searched side of `reference`.
 */
export function resolveTimeline(
  wallTimes: number[],
  durations: KnownDuration[],
  reference: TimeReference,
): number[] {
  const instants = wallTimes.map(getInstants);
  const getTimeline = (changeIndex: number): number[] =>
    instants.map(({ earlier, later }, index) => (index < changeIndex ? earlier : later));
  if (instants.every(({ earlier, later }) => earlier === later)) return getTimeline(0);

  const earliestFirst = [...instants.keys(), instants.length].reverse().map(getTimeline);
  const ordered = keepCheapest(earliestFirst, countBackwardSteps);
  const fitting = keepCheapest(ordered, (timeline) => getDurationError(timeline, durations));
  return selectByReference(fitting, reference);
}
