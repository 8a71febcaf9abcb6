import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Leg, Stopover } from '@/api/types';
import type { LineIdentity } from '@/features/lines/line';
import { LineBadge } from '@/features/lines/line-badge';
import { lineStrings } from '@/features/lines/lines.i18n';
import { useFormatDirection } from '@/features/lines/use-format-direction';
import { getDelay } from '@/features/live-data/delay';
import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import { Remarks } from '@/features/live-data/live-states';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatClock, getMinutesBetween } from '@/lib/berlin-time';
import { formatDuration, joinParts } from '@/lib/format';
import { Icon } from '@/ui/icon';
import { Box, Row, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import { isScheduledOnly } from './journey-rules';
import { useFormatLeg } from './journey-text';
import { journeyStrings } from './journeys.i18n';

/** On a narrow screen the stops button wraps, so that the direction does not break inside a word. */
const MIN_DIRECTION_WIDTH = 130;

function StopoverLine({ stopover }: { stopover: Stopover }): ReactNode {
  const tLive = useStrings(liveDataStrings);
  const delay = stopover.cancelled ? undefined : getDelay(stopover.delaySeconds);
  const textDecorationLine = stopover.cancelled ? 'line-through' : 'none';
  return (
    <Row accessible gap="s" alignItems="flex-start">
      <Text
        variant="caption"
        color={delay?.color ?? 'textMuted'}
        textDecorationLine={textDecorationLine}
      >
        {formatClock(stopover.when ?? stopover.plannedWhen)}
      </Text>
      <Text variant="caption" color="text" flexShrink={1} textDecorationLine={textDecorationLine}>
        {stopover.name}
      </Text>
      {stopover.cancelled && (
        <Text variant="captionStrong" color="danger">
          {tLive('cancelled')}
        </Text>
      )}
    </Row>
  );
}

type Props = { leg: Leg; line: LineIdentity; onFocus: () => void; onOpenLine: () => void };

export function RideDetails({ leg, line, onFocus, onOpenLine }: Props): ReactNode {
  const t = useStrings(journeyStrings);
  const tLine = useStrings(lineStrings);
  const tLive = useStrings(liveDataStrings);
  const language = useLanguage();
  const formatLeg = useFormatLeg();
  const formatDirection = useFormatDirection();
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);

  const stopCount = t('stops', { count: leg.stopovers.length + 1 });
  const duration = formatDuration(getMinutesBetween(leg.departure, leg.arrival), language);
  const scheduledLabel = isScheduledOnly(leg) && tLive('scheduled');
  const hasStopovers = leg.stopovers.length > 0;
  return (
    <Box paddingBottom="m" gap="xs">
      <Row columnGap="s" flexWrap="wrap">
        <Touchable
          label={tLine('lineInfo', { line: line.name })}
          justifyContent="center"
          onPress={onOpenLine}
        >
          <LineBadge line={line} />
        </Touchable>
        <Touchable
          label={t('showLeg', { leg: joinParts([formatLeg(leg), scheduledLabel], ', ') })}
          flexGrow={1}
          flexBasis={MIN_DIRECTION_WIDTH * fontScale}
          justifyContent="center"
          onPress={onFocus}
        >
          <Text
            variant="control"
            fontSize={15}
            textDecorationLine={leg.cancelled ? 'line-through' : 'none'}
          >
            {formatDirection(leg) || leg.destination}
          </Text>
          <Text variant="caption">
            {joinParts([leg.replacedProduct && tLine('replacementBus'), duration, scheduledLabel])}
          </Text>
        </Touchable>
        {hasStopovers && (
          <Touchable
            label={stopCount}
            aria-expanded={isExpanded}
            flexDirection="row"
            alignItems="center"
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Text variant="caption">{stopCount}</Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
          </Touchable>
        )}
      </Row>
      <Remarks remarks={leg.remarks} />
      {isExpanded &&
        leg.stopovers.map((stopover, index) => <StopoverLine key={index} stopover={stopover} />)}
    </Box>
  );
}
