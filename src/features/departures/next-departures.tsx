import type { ReactNode } from 'react';

import type { Departure, StopLocation } from '@/api/types';
import { getVehicleLine } from '@/features/lines/line';
import { LineBadge } from '@/features/lines/line-badge';
import { lineStrings } from '@/features/lines/lines.i18n';
import { getDelay, useFormatDelay } from '@/features/live-data/delay';
import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { joinParts } from '@/lib/format';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconText } from '@/ui/icon-text';
import { Box, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { Countdown, DirectionText } from './departure-parts';
import { getDepartureKey, getUpcomingDepartures } from './departure-rules';
import { departureStrings } from './departures.i18n';
import { useBoard } from './use-board';
import { useDepartureLabel } from './use-departure-label';

/** More than a card shows, since some leave before the next refresh. */
const REQUESTED_COUNT = 12;
const ROW_HEIGHT = 32;

function DepartureStatus({ departure }: { departure: Departure }): ReactNode {
  const tLive = useStrings(liveDataStrings);
  const formatDelay = useFormatDelay();
  const delay = getDelay(departure.delaySeconds);
  if (departure.cancelled) {
    return (
      <Text variant="captionStrong" color="danger">
        {tLive('cancelled')}
      </Text>
    );
  }
  return (
    <Row gap="s">
      {delay && (
        <Text variant="captionStrong" color={delay.color}>
          {delay.minutes > 0 ? `+${delay.minutes}` : formatDelay(delay)}
        </Text>
      )}
      {departure.remarks.length > 0 && <Icon name="alert-outline" size={15} color="warning" />}
      <Box minWidth={44} alignItems="flex-end">
        <Countdown departure={departure} variant="bodyStrong" />
      </Box>
    </Row>
  );
}

function CompactRow({ departure }: { departure: Departure }): ReactNode {
  const tLine = useStrings(lineStrings);
  const tLive = useStrings(liveDataStrings);
  const isLargeText = useIsLargeText();
  const caption = joinParts([
    departure.replacedProduct && tLine('replacementBus'),
    !departure.when && !departure.cancelled && tLive('scheduled'),
  ]);
  return (
    <Row
      accessible
      role="group"
      aria-label={useDepartureLabel(departure)}
      alignItems={isLargeText ? 'flex-start' : 'center'}
      gap="s"
      minHeight={ROW_HEIGHT}
      paddingVertical="xxs"
    >
      <LineBadge line={getVehicleLine(departure)} size="small" />
      <Box flex={1} paddingLeft="xs">
        <DirectionText departure={departure} />
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {isLargeText && <DepartureStatus departure={departure} />}
      </Box>
      {!isLargeText && <DepartureStatus departure={departure} />}
    </Row>
  );
}

export function NextDeparturesSkeleton({ count }: { count: number }): ReactNode {
  return (
    <Skeleton count={count}>
      <Row gap="m" minHeight={ROW_HEIGHT}>
        <SkeletonBlock width={40} height={22} />
        <SkeletonBlock width="45%" />
        <Box flex={1} />
        <SkeletonBlock width={40} />
      </Row>
    </Skeleton>
  );
}

type Props = {
  station: StopLocation;
  count: number;
  /** False while the card is scrolled out of view: it then sends no requests. */
  isVisible?: boolean;
  /** For a screen that has no source note of its own. */
  showsSource?: boolean;
};

export function NextDepartures({
  station,
  count,
  isVisible = true,
  showsSource,
}: Props): ReactNode {
  const t = useStrings(departureStrings);
  const tLive = useStrings(liveDataStrings);
  const tCommon = useStrings(commonStrings);
  const now = useNow();
  const board = useBoard(station, { limit: REQUESTED_COUNT, isEnabled: isVisible });

  if (board.status === 'loading') return <NextDeparturesSkeleton count={count} />;
  if (board.failure === 'STOP_NOT_FOUND')
    return <IconText icon="map-marker-off-outline" text={t('unknownStopTitle')} />;
  if (board.status === 'unavailable') {
    return (
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="s">
        <IconText icon="access-point-off" text={tLive('unavailable')} />
        <Button
          variant="text"
          size="small"
          label={tCommon('retry')}
          isBusy={board.isFetching}
          onPress={() => void board.refresh()}
        />
      </Row>
    );
  }

  const departures = getUpcomingDepartures(board.data.departures, now).slice(0, count);
  if (departures.length === 0) {
    // If a full response has left within the minute, more departures follow with the next refresh.
    const hasMore = board.data.departures.length === REQUESTED_COUNT;
    if (hasMore) return <NextDeparturesSkeleton count={count} />;
    return <IconText icon="clock-outline" text={t('emptyTitle')} />;
  }
  return (
    <>
      {departures.map((departure) => (
        <CompactRow key={getDepartureKey(departure)} departure={departure} />
      ))}
      {showsSource && (
        <Text variant="caption" fontSize={11} textAlign="right">
          {tLive('shortCredit', { sourceName: board.data.sourceName })}
        </Text>
      )}
    </>
  );
}
