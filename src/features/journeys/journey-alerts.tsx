import type { ReactNode } from 'react';

import type { Journey } from '@/api/types';
import { UnavailableBanner } from '@/features/live-data/live-states';
import type { LiveQuery } from '@/features/live-data/use-live-query';
import { useStrings } from '@/i18n/i18n';
import { Banner } from '@/ui/banner';
import { IconText } from '@/ui/icon-text';

import type { LiveJourney } from './journey-queries';
import { findProblems, type JourneyProblem } from './journey-rules';
import { formatProblem } from './journey-text';
import { journeyStrings } from './journeys.i18n';
import { PROBLEM_STYLES } from './problem-styles';

type StatusProps = {
  /** Undefined for a journey in the past. */
  query: LiveQuery<LiveJourney> | undefined;
  isSavedPlan: boolean;
  onSearchAgain: () => void;
};

/** Says why the times are planned ones. Renders nothing while they are live. */
export function JourneyStatus({ query, isSavedPlan, onSearchAgain }: StatusProps): ReactNode {
  const t = useStrings(journeyStrings);
  const searchAgain = { label: t('searchAgain'), onPress: onSearchAgain };
  const plannedLabel = t(isSavedPlan ? 'savedPlan' : 'plannedTimes');

  if (!query) return <Banner icon="history" title={plannedLabel} action={searchAgain} />;
  if (query.status === 'ready') return null;
  if (query.failure === 'JOURNEY_EXPIRED') {
    return (
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('noLongerOffered')}
        message={plannedLabel}
        action={searchAgain}
      />
    );
  }
  if (query.status === 'loading') return <IconText icon="clock-outline" text={plannedLabel} />;
  return <UnavailableBanner query={query} message={plannedLabel} />;
}

type ProblemsProps = { journey: Journey; onFindAlternatives: (problem: JourneyProblem) => void };

export function JourneyProblems({ journey, onFindAlternatives }: ProblemsProps): ReactNode {
  const t = useStrings(journeyStrings);
  return findProblems(journey).map((problem, index) => (
    <Banner
      key={index}
      {...PROBLEM_STYLES[problem.kind]}
      title={formatProblem(problem, t)}
      action={{ label: t('findAlternatives'), onPress: () => onFindAlternatives(problem) }}
    />
  ));
}
