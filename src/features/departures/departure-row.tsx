import type { ReactNode } from 'react';

import type { Departure } from '@/api/types';
import { getVehicleLine } from '@/features/lines/line';
import { LineBadge } from '@/features/lines/line-badge';
import { lineStrings } from '@/features/lines/lines.i18n';
import { getDelay, useFormatDelay } from '@/features/live-data/delay';
import { liveDataStrings } from '@/features/live-data/live-data.i18n';
import { Remarks } from '@/features/live-data/live-states';
import { useFormatPlatform } from '@/features/live-data/platform';
import { useStrings } from '@/i18n/i18n';
import { formatClock } from '@/lib/berlin-time';
import { joinParts } from '@/lib/format';
import { Icon } from '@/ui/icon';
import { IconText } from '@/ui/icon-text';
import { Box, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Tag } from '@/ui/tag';
import { Touchable } from '@/ui/touchable';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { Countdown, DirectionText } from './departure-parts';
import { getNeighbouringStopName } from './departure-rules';
import { departureStrings } from './departures.i18n';
import { useDepartureLabel } from './use-departure-label';

const ROW_PROPS = {
  flexDirection: 'row',
  backgroundColor: 'surface',
  borderBottomWidth: 1,
  borderColor: 'border',
} as const;

/** "17:42 → 17:44 · +2 min · Platform 1 · Busy" */
function DepartureCaption({ departure }: { departure: Departure }): ReactNode {
  const t = useStrings(departureStrings);
  const tLive = useStrings(liveDataStrings);
  const formatDelay = useFormatDelay();
  const platform = useFormatPlatform()(departure);
  const { plannedWhen, when, plannedPlatform, occupancy } = departure;
  const delay = getDelay(departure.delaySeconds);

  if (departure.cancelled) {
    return (
      <Text variant="caption" textDecorationLine="line-through">
        {formatClock(plannedWhen)}
      </Text>
    );
  }
  return (
    <Text variant="caption">
      {formatClock(plannedWhen)}
      {when && delay ? (
        <Text variant="captionStrong" color={delay.color}>
          {` → ${formatClock(when)} · ${formatDelay(delay)}`}
        </Text>
      ) : null}
      {when ? null : ` · ${tLive('scheduled')}`}
      {platform ? ' · ' : null}
      <Text
        variant={plannedPlatform ? 'captionStrong' : 'caption'}
        color={plannedPlatform ? 'warning' : 'textMuted'}
      >
        {platform}
      </Text>
      {occupancy ? ` · ${t(occupancy)}` : null}
    </Text>
  );
}

type Props = {
  departure: Departure;
  stationName: string;
  isTooSoon: boolean;
  onOpenLine: () => void;
  onOpenTrip: () => void;
};

export function DepartureRow(props: Props): ReactNode {
  const { departure, stationName, isTooSoon, onOpenLine, onOpenTrip } = props;
  const t = useStrings(departureStrings);
  const tLine = useStrings(lineStrings);
  const tLive = useStrings(liveDataStrings);
  const platform = useFormatPlatform()(departure);
  const isLargeText = useIsLargeText();
  const summary = useDepartureLabel(departure);
  const stopName = getNeighbouringStopName(departure, stationName);
  const stop = stopName && t('fromStop', { stop: stopName });
  const occupancy = departure.occupancy && t(departure.occupancy);

  return (
    <Box {...ROW_PROPS}>
      <Touchable
        label={tLine('lineInfo', { line: departure.lineName })}
        padding="m"
        paddingLeft="l"
        onPress={onOpenLine}
      >
        <LineBadge line={getVehicleLine(departure)} />
      </Touchable>
      <Touchable
        label={joinParts(
          [summary, platform, stop, occupancy, isTooSoon && t('tooSoon'), ...departure.remarks],
          ', ',
        )}
        flex={1}
        gap="xxs"
        paddingVertical="s"
        paddingRight="l"
        onPress={onOpenTrip}
      >
        <Box>
          <Row columnGap="s" minHeight={28} flexWrap={isLargeText ? 'wrap' : 'nowrap'}>
            <Box flex={1} minWidth={isLargeText ? '100%' : 0}>
              <DirectionText departure={departure} variant="bodyStrong" />
            </Box>
            {departure.cancelled ? (
              <Tag label={tLive('cancelled')} tone="danger" />
            ) : (
              <Row gap="xs">
                {departure.when ? (
                  <Icon
                    name="access-point"
                    size={15}
                    color={getDelay(departure.delaySeconds)?.color ?? 'success'}
                  />
                ) : null}
                <Countdown departure={departure} variant="heading" />
              </Row>
            )}
          </Row>
          <DepartureCaption departure={departure} />
        </Box>
        {departure.replacedProduct && (
          <IconText icon="bus" text={tLine('replacementBus')} color="text" />
        )}
        {stop ? <IconText icon="map-marker-outline" text={stop} /> : null}
        {isTooSoon && <IconText icon="run-fast" text={t('tooSoon')} />}
        <Remarks remarks={departure.remarks} numberOfLines={2} />
      </Touchable>
    </Box>
  );
}

export function DepartureRowsSkeleton(): ReactNode {
  return (
    <Skeleton count={9}>
      <Box {...ROW_PROPS} gap="m" paddingHorizontal="l" paddingVertical="m">
        <SkeletonBlock width={48} height={28} />
        <Box flex={1} gap="s">
          <SkeletonBlock width="60%" height={16} />
          <SkeletonBlock width="40%" height={12} />
        </Box>
        <SkeletonBlock width={44} height={22} />
      </Box>
    </Skeleton>
  );
}
