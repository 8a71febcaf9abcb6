import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Leg } from '@/api/types';
import { getLegLine } from '@/features/lines/line';
import { getDelay, useFormatDelay } from '@/features/live-data/delay';
import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import { useFormatPlatform } from '@/features/live-data/platform';
import { useStrings } from '@/i18n/i18n';
import { formatClock } from '@/lib/berlin-time';
import { joinParts } from '@/lib/format';
import { Box, Row, Text } from '@/ui/primitives';
import { Tag } from '@/ui/tag';
import { Touchable } from '@/ui/touchable';
import { useIsLargeText } from '@/ui/use-is-large-text';

import type { JourneyPlan } from './endpoint';
import { getJourneySteps, type JourneyStep } from './journey-steps';
import { useFormatLeg } from './journey-text';
import { journeyStrings } from './journeys.i18n';
import { RideDetails } from './ride-details';

const TIME_COLUMN_WIDTH = 44;
/** Enough to fill a walk's row at the largest text size; the rest is clipped. */
const DOT_COUNT = 24;

function Track({ next }: { next: JourneyStep['next'] }): ReactNode {
  const color = typeof next === 'object' && !next.walking ? next.lineColor : undefined;
  return (
    <Box width={14} alignItems="center" paddingTop="xs">
      <Box width={14} height={14} borderRadius="full" borderWidth={3} borderColor="text" />
      {next && (
        <Box
          flex={1}
          width={4}
          overflow="hidden"
          style={{ backgroundColor: color, marginBottom: -4 }}
        >
          <Box position="absolute" top={4} gap="xs">
            {Array.from({ length: color ? 0 : DOT_COUNT }, (_, index) => (
              <Box
                key={index}
                width={4}
                height={4}
                borderRadius="full"
                backgroundColor="textMuted"
              />
            ))}
          </Box>
        </Box>
      )}
    </Box>
  );
}

function StepTime({ step }: { step: JourneyStep }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Text
      variant="bodyStrong"
      fontSize={15}
      minWidth={TIME_COLUMN_WIDTH * fontScale}
      color={getDelay(step.delaySeconds)?.color ?? 'text'}
      textDecorationLine={step.cancelled ? 'line-through' : 'none'}
    >
      {formatClock(step.when)}
    </Text>
  );
}

function StepHeading({ step }: { step: JourneyStep }): ReactNode {
  const t = useStrings(journeyStrings);
  const tLive = useStrings(liveDataStrings);
  const formatDelay = useFormatDelay();
  const platform = useFormatPlatform()(step);
  const delay = getDelay(step.delaySeconds);
  const isBoarding = typeof step.next === 'object' && !step.next.walking;
  return (
    <Row accessible flexWrap="wrap" justifyContent="space-between" columnGap="s" rowGap="xxs">
      <Text variant="bodyStrong" flexShrink={1}>
        {step.name || t('currentLocation')}
        {delay && (
          <Text variant="captionStrong" color={delay.color}>{`  ${formatDelay(delay)}`}</Text>
        )}
      </Text>
      {isBoarding && step.cancelled && <Tag label={tLive('cancelled')} tone="danger" />}
      {platform && isBoarding && !step.cancelled ? (
        <Tag label={platform} tone={step.plannedPlatform ? 'warning' : 'neutral'} />
      ) : null}
      {platform && !isBoarding ? <Text variant="caption">{platform}</Text> : null}
    </Row>
  );
}

type Props = { plan: JourneyPlan; onFocusLeg: (leg: Leg) => void; onOpenLine: (leg: Leg) => void };

export function JourneyTimeline({ plan, onFocusLeg, onOpenLine }: Props): ReactNode {
  const t = useStrings(journeyStrings);
  const formatLeg = useFormatLeg();
  const isLargeText = useIsLargeText();
  const { legs } = plan.journey;

  function renderSegment(next: JourneyStep['next']): ReactNode {
    if (!next) return null;
    if (next === 'change') {
      return (
        <Text variant="caption" paddingVertical="m">
          {t('change')}
        </Text>
      );
    }
    const line = getLegLine(next);
    if (line)
      return (
        <RideDetails
          leg={next}
          line={line}
          onFocus={() => onFocusLeg(next)}
          onOpenLine={() => onOpenLine(next)}
        />
      );

    const isChange = next.walking && next !== legs[0] && next !== legs.at(-1);
    const text = joinParts([isChange && t('change'), formatLeg(next)]);
    return (
      <Touchable
        label={t('showLeg', { leg: text })}
        justifyContent="center"
        onPress={() => onFocusLeg(next)}
      >
        <Text variant="caption">{text}</Text>
      </Touchable>
    );
  }

  return getJourneySteps(plan).map((step, index) => (
    <Box key={index} flexDirection="row" gap="m">
      {!isLargeText && <StepTime step={step} />}
      <Track next={step.next} />
      <Box flex={1}>
        {isLargeText && <StepTime step={step} />}
        <StepHeading step={step} />
        {renderSegment(step.next)}
      </Box>
    </Box>
  ));
}
