import type { ReactNode } from 'react';

import type { Journey } from '@/api/types';
import { lineStrings } from '@/features/lines/lines.i18n';
import { getDelay, useFormatDelay } from '@/features/live-data/delay';
import { MinutesText } from '@/features/live-data/minutes-text';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { getMinutesBetween } from '@/lib/berlin-time';
import { formatClockRange, formatDuration, joinParts } from '@/lib/format';
import { IconText } from '@/ui/icon-text';
import { Card, CARD_PROPS, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Touchable } from '@/ui/touchable';

import { JourneyCaption, JourneyTimes, useDepartureNote, useLaterDayLabel } from './journey-parts';
import { findProblems, getRides, isScheduledOnly } from './journey-rules';
import { formatChanges, formatProblem } from './journey-text';
import { journeyStrings } from './journeys.i18n';
import { LegBar } from './leg-bar';
import { PROBLEM_STYLES } from './problem-styles';

export function JourneyOption({
  journey,
  onPress,
}: {
  journey: Journey;
  onPress: () => void;
}): ReactNode {
  const t = useStrings(journeyStrings);
  const tLine = useStrings(lineStrings);
  const language = useLanguage();
  const formatDelay = useFormatDelay();
  const note = useDepartureNote(journey);
  const laterDayLabel = useLaterDayLabel(journey);

  const rides = getRides(journey);
  const minutes = getMinutesBetween(journey.departure, journey.arrival);
  const problems = findProblems(journey);
  const delays = rides.flatMap((ride) => {
    const delay = ride.cancelled ? undefined : getDelay(ride.delaySeconds);
    return delay ? [{ text: `${ride.lineName} ${formatDelay(delay)}`, color: delay.color }] : [];
  });
  const firstStop =
    journey.legs[0]?.walking && rides[0] && t('fromStop', { stop: rides[0].origin });
  const hasReplacementBus = rides.some((ride) => ride.replacedProduct);
  const scheduledLines = rides.filter(isScheduledOnly).map((ride) => ride.lineName);
  const captionParts = [
    formatChanges(journey, t),
    delays.length === 0 && firstStop,
    hasReplacementBus && tLine('replacementBus'),
    scheduledLines.length > 0 && t('scheduledLines', { lines: joinParts(scheduledLines, ', ') }),
  ];
  const spokenParts = [
    formatClockRange(journey.departure, journey.arrival),
    laterDayLabel,
    formatDuration(minutes, language),
    ...rides.map((ride) => ride.lineName),
    note?.text,
    ...captionParts,
    ...delays.map((delay) => delay.text),
    ...problems.map((problem) => formatProblem(problem, t)),
  ];

  return (
    <Touchable
      {...CARD_PROPS}
      label={joinParts(spokenParts, ', ')}
      padding="m"
      gap="s"
      onPress={onPress}
    >
      <Row justifyContent="space-between" gap="s">
        <JourneyTimes journey={journey} variant="headerTitle" />
        <MinutesText minutes={minutes} variant="heading" />
      </Row>
      <LegBar legs={journey.legs} />
      <JourneyCaption note={note} parts={captionParts}>
        {delays.map(({ text, color }, index) => (
          <Text key={index} variant="captionStrong" color={color}>{` · ${text}`}</Text>
        ))}
      </JourneyCaption>
      {problems.map((problem, index) => (
        <IconText
          key={index}
          icon={PROBLEM_STYLES[problem.kind].icon}
          color={PROBLEM_STYLES[problem.kind].tone}
          text={formatProblem(problem, t)}
        />
      ))}
    </Touchable>
  );
}

export function JourneyOptionsSkeleton(): ReactNode {
  return (
    <Skeleton count={4} gap="s" paddingHorizontal="l" paddingTop="s">
      <Card padding="m" gap="m">
        <Row justifyContent="space-between">
          <SkeletonBlock width="40%" height={20} />
          <SkeletonBlock width={52} height={20} />
        </Row>
        <SkeletonBlock height={28} />
        <SkeletonBlock width="65%" height={12} />
      </Card>
    </Skeleton>
  );
}
