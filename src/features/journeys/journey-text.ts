import type { Journey, Leg } from '@/api/types';
import { lineStrings } from '@/features/lines/lines.i18n';
import { useFormatDirection } from '@/features/lines/use-format-direction';
import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import { useFormatPlatform } from '@/features/live-data/platform';
import { useLanguage, useStrings, type Translate } from '@/i18n/i18n';
import { formatClock, getBerlinDay, getMinutesBetween } from '@/lib/berlin-time';
import {
  formatClockRange,
  formatDay,
  formatDistance,
  formatDuration,
  joinParts,
} from '@/lib/format';

import type { JourneyPlan } from './endpoint';
import { getRides, type JourneyProblem } from './journey-rules';
import { getJourneySteps } from './journey-steps';
import { journeyStrings } from './journeys.i18n';

type TranslateJourney = Translate<typeof journeyStrings>;

/** "Current location" means nothing later or to someone else, so it becomes "Near <stop>". */
export function nameUnnamedEnds(plan: JourneyPlan, t: TranslateJourney): JourneyPlan {
  const rides = getRides(plan.journey);
  const [firstStop, lastStop] = [rides[0]?.origin, rides.at(-1)?.destination];
  const fromName = plan.from.name || (firstStop ? t('near', { stop: firstStop }) : t('start'));
  const toName = plan.to.name || (lastStop ? t('near', { stop: lastStop }) : t('destination'));
  return { ...plan, from: { ...plan.from, name: fromName }, to: { ...plan.to, name: toName } };
}

export function formatChanges(journey: Journey, t: TranslateJourney): string {
  if (getRides(journey).length === 0) return t('onFoot');
  return journey.changes === 0 ? t('direct') : t('changes', { count: journey.changes });
}

export function formatProblem({ kind, leg, from }: JourneyProblem, t: TranslateJourney): string {
  return t(kind, { line: leg.lineName ?? '', stop: kind === 'cancelled' ? leg.origin : from.name });
}

/** "U8 to Wittenau", or "Walk 4 min · 310 m". */
export function useFormatLeg(): (leg: Leg) => string {
  const t = useStrings(journeyStrings);
  const tLine = useStrings(lineStrings);
  const language = useLanguage();
  const formatDirection = useFormatDirection();
  return (leg) => {
    if (leg.lineName) {
      const ride = tLine('towards', {
        line: leg.lineName,
        direction: formatDirection(leg) || leg.destination,
      });
      return joinParts([ride, leg.replacedProduct && tLine('replacementBus')]);
    }
    const duration = formatDuration(
      getMinutesBetween(leg.plannedDeparture, leg.plannedArrival),
      language,
    );
    const distance = leg.distanceMeters ? formatDistance(leg.distanceMeters, language) : undefined;
    return joinParts([t(leg.walking ? 'walk' : 'transfer', { duration }), distance]);
  };
}

export function useFormatJourneyShareText(): (plan: JourneyPlan) => string {
  const t = useStrings(journeyStrings);
  const tLive = useStrings(liveDataStrings);
  const language = useLanguage();
  const formatLeg = useFormatLeg();
  const formatPlatform = useFormatPlatform();

  return (unnamedPlan) => {
    const plan = nameUnnamedEnds(unnamedPlan, t);
    const { departure, arrival } = plan.journey;
    const stepLines = getJourneySteps(plan).flatMap(({ next, ...step }) => {
      const point = joinParts([`${formatClock(step.when)} ${step.name}`, formatPlatform(step)]);
      if (!next || next === 'change') return [point];
      return [point, `   ${joinParts([formatLeg(next), next.cancelled && tLive('cancelled')])}`];
    });
    return [
      t('fromTo', { from: plan.from.name, to: plan.to.name }),
      joinParts([
        formatDay(getBerlinDay(departure), 'shortDate', language),
        formatClockRange(departure, arrival),
        formatChanges(plan.journey, t),
      ]),
      '',
      ...stepLines,
    ].join('\n');
  };
}
