import type { ReactNode } from 'react';

import { getLegLine, getLineKey } from '@/features/lines/line';
import { LineBadges } from '@/features/lines/line-badge';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { getMinutesBetween } from '@/lib/berlin-time';
import { uniqueBy } from '@/lib/collections';
import { formatDuration, formatEuros } from '@/lib/format';
import { Box, Row } from '@/ui/primitives';

import type { JourneyPlan } from './endpoint';
import { JourneyCaption, JourneyTimes, useDepartureNote } from './journey-parts';
import { formatChanges } from './journey-text';
import { journeyStrings } from './journeys.i18n';

export function JourneySummary({ plan: { journey, stepFree } }: { plan: JourneyPlan }): ReactNode {
  const t = useStrings(journeyStrings);
  const language = useLanguage();
  const note = useDepartureNote(journey);
  const lines = uniqueBy(
    journey.legs.flatMap((leg) => getLegLine(leg) ?? []),
    getLineKey,
  );
  const parts = [
    formatDuration(getMinutesBetween(journey.departure, journey.arrival), language),
    formatChanges(journey, t),
    stepFree && t('stepFree'),
    journey.fare && formatEuros(journey.fare.euroCents, language),
  ];
  return (
    <Box accessible gap="xxs">
      <Row flexWrap="wrap" justifyContent="space-between" columnGap="s">
        <JourneyTimes journey={journey} variant="heading" />
        <LineBadges lines={lines} maxCount={3} />
      </Row>
      <JourneyCaption note={note} parts={parts} />
    </Box>
  );
}
