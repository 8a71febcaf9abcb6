import type { Leg, Product } from '@/api/types';

import type { JourneyPlan } from './endpoint';
import { toPlannedLeg } from './journey-rules';

/** A point of the timeline, and what follows it: a leg, a change without a walk, or nothing. */
export type JourneyStep = {
  /** Empty for the user's current location. */
  name: string;
  when: string;
  delaySeconds?: number;
  cancelled: boolean;
  product?: Product;
  platform?: string;
  plannedPlatform?: string;
  next?: Leg | 'change';
};

/** A walk shares its points with the rides before and after it. */
export function getJourneySteps({ from, to, journey }: JourneyPlan): JourneyStep[] {
  const legs = journey.legs.map((leg) => (leg.cancelled ? toPlannedLeg(leg) : leg));
  return legs.flatMap((leg, index) => {
    const [previousLeg, nextLeg] = [legs[index - 1], legs[index + 1]];
    const { cancelled, product } = leg;
    const departure: JourneyStep = {
      name: leg.origin || from.name,
      when: leg.departure,
      delaySeconds: leg.delaySeconds,
      cancelled,
      product,
      platform: leg.departurePlatform,
      plannedPlatform: leg.plannedDeparturePlatform,
      next: leg,
    };
    const arrival: JourneyStep = {
      name: leg.destination || to.name,
      when: leg.arrival,
      delaySeconds: leg.arrivalDelaySeconds,
      cancelled,
      product,
      platform: leg.arrivalPlatform,
      next: nextLeg && (nextLeg.walking ? nextLeg : 'change'),
    };
    const hasDeparture = !leg.walking || !previousLeg || previousLeg.walking;
    const hasArrival = !leg.walking || !nextLeg;
    return [...(hasDeparture ? [departure] : []), ...(hasArrival ? [arrival] : [])];
  });
}
