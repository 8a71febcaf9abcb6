import { Duration } from 'luxon';

import type { Journey, Leg } from '../transport-schemas.ts';
import { encodeToken } from './journey-token.ts';
import { listLegEvents, mapLeg } from './map-leg.ts';
import { getPlannedWallTimes } from './map-stops.ts';
import { isLongDistance } from './map-vehicle.ts';
import type { VbbJourney, VbbLeg } from './response-schemas.ts';
import { resolveTimeline, type TimeReference } from './timeline.ts';
import { formatInstant } from './wall-clock.ts';

const NOT_STEP_FREE_NOTE_KEY = 'B=';
const STAIRS_INSTRUCTION = /treppe (auf|ab)wärts|\b(stairs|escalator)\b/i;

/** An unknown duration counts as zero, which favours the shortest reading of ambiguous times. */
function parseDurationMs(duration = ''): number {
  return Duration.fromISO(duration).toMillis() || 0;
}

function mapLegs({ LegList, duration }: VbbJourney, reference: TimeReference): Leg[] {
  let eventCount = 0;
  const ranges = LegList.Leg.map((leg) => {
    const events = listLegEvents(leg);
    const startIndex = eventCount;
    eventCount += events.length;
    const durationMs = parseDurationMs(leg.duration);
    return { leg, events, startIndex, endIndex: eventCount - 1, durationMs };
  });
  const instants = resolveTimeline(
    getPlannedWallTimes(ranges.flatMap(({ events }) => events)),
    [...ranges, { startIndex: 0, endIndex: eventCount - 1, durationMs: parseDurationMs(duration) }],
    reference,
  );
  return ranges.map(({ leg, startIndex, endIndex }) =>
    mapLeg(leg, instants.slice(startIndex, endIndex + 1)),
  );
}

function isEmptyWalkBetweenRides(leg: Leg, index: number, legs: Leg[]): boolean {
  return (
    leg.walking &&
    leg.plannedDeparture === leg.plannedArrival &&
    leg.originStopId === leg.destinationStopId &&
    legs[index - 1]?.walking === false &&
    legs[index + 1]?.walking === false
  );
}

/** A walk without live times cannot start before the late vehicle ahead of it arrives. */
function propagateDelaysToWalks(legs: Leg[]): Leg[] {
  const results: Leg[] = [];
  for (const leg of legs) {
    const delaySeconds = results.at(-1)?.arrivalDelaySeconds ?? 0;
    if (!leg.walking || leg.arrivalDelaySeconds !== undefined || delaySeconds <= 0) {
      results.push(leg);
      continue;
    }
    results.push({
      ...leg,
      departure: formatInstant(Date.parse(leg.plannedDeparture) + delaySeconds * 1000),
      delaySeconds,
      arrival: formatInstant(Date.parse(leg.plannedArrival) + delaySeconds * 1000),
      arrivalDelaySeconds: delaySeconds,
    });
  }
  return results;
}

/** VBB lists the single ticket first, and its full fare before the reduced one. */
function mapFare({ TariffResult }: VbbJourney): Journey['fare'] {
  const ticket = TariffResult?.fareSetItem[0];
  const fullFare = ticket?.fareItem[0];
  return fullFare && { euroCents: fullFare.price, name: ticket.name };
}

function hasSteps({ Notes, GisRoute }: VbbLeg): boolean {
  return (
    (Notes?.Note ?? []).some(({ key }) => key === NOT_STEP_FREE_NOTE_KEY) ||
    (GisRoute?.seg ?? []).some(({ manTx = '' }) => STAIRS_INSTRUCTION.test(manTx))
  );
}

/**
 * Undefined for a journey that the request excluded. VBB ignores a filter that it does not know,
 * so the response is checked again here.
 */
export function mapJourney(
  journey: VbbJourney,
  { reference, stepFree }: { reference: TimeReference; stepFree: boolean },
): Journey | undefined {
  const vbbLegs = journey.LegList.Leg;
  if (vbbLegs.some((leg) => isLongDistance(leg.Product[0]))) return undefined;
  if (stepFree && vbbLegs.some(hasSteps)) return undefined;

  const legs = propagateDelaysToWalks(
    mapLegs(journey, reference).filter((...args) => !isEmptyWalkBetweenRides(...args)),
  );
  const [firstLeg, lastLeg] = [legs[0], legs.at(-1)];
  if (!firstLeg || !lastLeg) return undefined;

  const plannedDeparture = Date.parse(firstLeg.plannedDeparture);
  return {
    legs,
    departure: firstLeg.departure,
    arrival: lastLeg.arrival,
    changes: Math.max(0, legs.filter((leg) => !leg.walking).length - 1),
    refreshToken:
      journey.ctxRecon &&
      encodeToken({
        context: journey.ctxRecon,
        reference: { type: 'departAt', instant: plannedDeparture },
        stepFree,
      }),
    fare: mapFare(journey),
  };
}
