import { useState, type ReactNode } from 'react';

import type { StopLocation, Stopover } from '@/api/types';
import { getDelay, useFormatDelay } from '@/features/live-data/delay';
import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import { useStrings } from '@/i18n/i18n';
import { formatClock, toEpochMs } from '@/lib/berlin-time';
import { useNow } from '@/lib/clock';
import { joinParts } from '@/lib/format';
import { Button } from '@/ui/button';
import { Box, Card, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Tag } from '@/ui/tag';
import { Touchable } from '@/ui/touchable';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { lineStrings } from './lines.i18n';

/** A station of a line, with times if it is a call of one vehicle. */
type ListedStop = StopLocation & Partial<Stopover>;

/** Of the stops that the vehicle has passed, only the last few are shown at first. */
const VISIBLE_PASSED_COUNT = 2;

function hasPassed(stop: ListedStop, now: number): boolean {
  const when = stop.when ?? stop.plannedWhen;
  return when !== undefined && toEpochMs(when) < now;
}

type TrackProps = {
  color: string;
  isFirst: boolean;
  isLast: boolean;
  isPassed: boolean;
  isBoarding: boolean;
};

function Track({ color, isFirst, isLast, isPassed, isBoarding }: TrackProps): ReactNode {
  const dotSize = isBoarding ? 18 : 12;
  return (
    <Box width={18} alignSelf="stretch" alignItems="center" opacity={isPassed ? 0.35 : 1}>
      <Box flex={1} width={4} style={!isFirst && { backgroundColor: color }} />
      <Box
        width={dotSize}
        height={dotSize}
        borderRadius="full"
        borderWidth={isBoarding ? 5 : 3}
        style={{ borderColor: color }}
      />
      <Box flex={1} width={4} style={!isLast && { backgroundColor: color }} />
    </Box>
  );
}

type StopRowProps = Omit<TrackProps, 'isPassed'> & { stop: ListedStop; onPress: () => void };

function StopRow({ stop, onPress, ...track }: StopRowProps): ReactNode {
  const t = useStrings(lineStrings);
  const tLive = useStrings(liveDataStrings);
  const formatDelay = useFormatDelay();
  const now = useNow();
  const isLargeText = useIsLargeText();

  const when = stop.when ?? stop.plannedWhen;
  const isPassed = hasPassed(stop, now);
  const delay = isPassed || stop.cancelled ? undefined : getDelay(stop.delaySeconds);
  const color = isPassed || stop.cancelled ? 'textMuted' : 'text';
  const textDecorationLine = stop.cancelled ? 'line-through' : 'none';
  const spokenParts = [
    stop.name,
    when && formatClock(when),
    delay && formatDelay(delay, 'spoken'),
    stop.cancelled && tLive('cancelled'),
    isPassed && t('passed'),
    track.isBoarding && t('yourStop'),
  ];
  const time = when ? (
    <Text
      variant="controlStrong"
      minWidth={isLargeText ? '100%' : 40}
      color={delay?.color ?? color}
      textDecorationLine={textDecorationLine}
    >
      {formatClock(when)}
    </Text>
  ) : null;

  return (
    <Touchable
      label={joinParts(spokenParts, ', ')}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="l"
      backgroundColor={track.isBoarding ? 'accentSurface' : 'transparent'}
      onPress={onPress}
    >
      {!isLargeText && time}
      <Track {...track} isPassed={isPassed} />
      <Row
        flex={1}
        flexWrap="wrap"
        justifyContent="space-between"
        columnGap="s"
        paddingVertical="s"
      >
        {isLargeText && time}
        <Text
          variant={track.isBoarding ? 'bodyStrong' : undefined}
          color={color}
          flexShrink={1}
          textDecorationLine={textDecorationLine}
        >
          {stop.name}
        </Text>
        <Row gap="s">
          {delay && (
            <Text variant="captionStrong" color={delay.color}>
              {formatDelay(delay)}
            </Text>
          )}
          {stop.cancelled && <Tag label={tLive('cancelled')} tone="danger" />}
          {track.isBoarding && (
            <Text variant="captionStrong" color="accent">
              {t('yourStop')}
            </Text>
          )}
        </Row>
      </Row>
    </Touchable>
  );
}

type Props = {
  stops: ListedStop[];
  color: string;
  boardingIndex?: number;
  onOpenStation: (station: StopLocation) => void;
};

export function StopList({ stops, color, boardingIndex, onOpenStation }: Props): ReactNode {
  const t = useStrings(lineStrings);
  const now = useNow();
  const [hiddenCount, setHiddenCount] = useState(() => {
    const firstRelevantIndex = stops.findIndex(
      (stop, index) => index === boardingIndex || !hasPassed(stop, now),
    );
    return Math.max(0, firstRelevantIndex - VISIBLE_PASSED_COUNT);
  });

  return (
    <Card paddingVertical="xs">
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="small"
          icon="chevron-up"
          label={t('showEarlier', { count: hiddenCount })}
          onPress={() => setHiddenCount(0)}
        />
      )}
      {stops.map(
        (stop, index) =>
          index >= hiddenCount && (
            <StopRow
              key={index}
              stop={stop}
              color={color}
              isFirst={index === 0}
              isLast={index === stops.length - 1}
              isBoarding={index === boardingIndex}
              onPress={() => onOpenStation(stop)}
            />
          ),
      )}
    </Card>
  );
}

export function StopListSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton count={8} padding="l" gap="xl">
        <Row gap="m">
          <SkeletonBlock width={40} />
          <SkeletonBlock width={14} borderRadius="full" />
          <SkeletonBlock width="50%" />
        </Row>
      </Skeleton>
    </Card>
  );
}
