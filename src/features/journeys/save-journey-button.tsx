import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { IconButton } from '@/ui/button';

import type { JourneyPlan } from './endpoint';
import { getPlanKey } from './journey-rules';
import { journeyStrings } from './journeys.i18n';
import { useRecentJourneys, useRemoveJourney, useSaveJourney } from './recent-journeys';

export function SaveJourneyButton({ plan }: { plan: JourneyPlan }): ReactNode {
  const t = useStrings(journeyStrings);
  const saveJourney = useSaveJourney();
  const removeJourney = useRemoveJourney();
  const saved = useRecentJourneys()?.find((recent) => getPlanKey(recent.plan) === getPlanKey(plan));
  return (
    <IconButton
      label={t('save')}
      role="checkbox"
      aria-checked={saved !== undefined}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      color={saved ? 'accent' : 'text'}
      variant="floating"
      onPress={() => (saved ? removeJourney(saved) : saveJourney(plan))}
    />
  );
}
