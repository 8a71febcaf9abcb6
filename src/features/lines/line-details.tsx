import type { ReactNode } from 'react';

import type { StopLocation } from '@/api/types';
import { LineNotices } from '@/features/disruptions/line-notices';
import { useDisruptions } from '@/features/disruptions/use-disruptions';
import { TransportSourceNote, UnavailableState } from '@/features/live-data/live-states';
import { useRailNetwork } from '@/features/stations/use-rail-network';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { Box, Row, Text } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';
import { StateView } from '@/ui/state-view';

import { getLineKey, type Boarding, type LineIdentity } from './line';
import { LineBadge } from './line-badge';
import { lineStrings } from './lines.i18n';
import { RouteMap, RouteMapSkeleton } from './route-map';
import { StopList, StopListSkeleton } from './stop-list';
import { findBoardingIndex, useTrip } from './trip';
import { useFormatDirection } from './use-format-direction';

function LineHeading({ line, direction }: { line: LineIdentity; direction?: string }): ReactNode {
  const t = useStrings(lineStrings);
  const product = t(line.replacedProduct ? 'replacementBus' : line.product);
  const operator = line.operator && t('operator', { operator: line.operator });
  const caption = joinParts([direction && product, operator]);
  return (
    <Row accessible gap="m" paddingVertical="s">
      <LineBadge line={line} />
      <Box flex={1}>
        <Text variant="headerTitle">{direction || product}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Box>
    </Row>
  );
}

type LineProps = { line: LineIdentity; onOpenStation: (station: StopLocation) => void };

/** A line's notices and, for the U-Bahn and S-Bahn, its route and stations. */
export function LineDetails({ line, onOpenStation }: LineProps): ReactNode {
  const t = useStrings(lineStrings);
  const disruptions = useDisruptions();
  const network = useRailNetwork();
  const railLine = network?.lines.find((candidate) => getLineKey(candidate) === getLineKey(line));
  const stations =
    railLine?.stopIds.flatMap(
      (id) => network?.stations.find((station) => station.stopId === id) ?? [],
    ) ?? [];

  return (
    <>
      <Box flexGrow={1} paddingHorizontal="l">
        <LineHeading line={line} />
        {railLine && (
          <RouteMap color={railLine.color} polyline={railLine.polyline} stops={stations} />
        )}
        <SectionHeader title={t('remarks')} />
        <LineNotices line={line} query={disruptions} />
        {railLine && (
          <>
            <SectionHeader title={t('stops')} />
            <StopList stops={stations} color={railLine.color} onOpenStation={onOpenStation} />
          </>
        )}
      </Box>
      <TransportSourceNote sourceName={disruptions.data?.sourceName} />
    </>
  );
}

/** One vehicle's route and live stops, with its line's notices. */
export function TripDetails({
  line,
  boarding,
  onOpenStation,
}: LineProps & { boarding: Boarding }): ReactNode {
  const t = useStrings(lineStrings);
  const formatDirection = useFormatDirection();
  const disruptions = useDisruptions();
  const trip = useTrip(boarding.tripId);
  const stops = trip.data?.stopovers ?? [];
  const boardingIndex = findBoardingIndex(stops, boarding);

  function renderStops(): ReactNode {
    if (trip.status === 'loading') return <StopListSkeleton />;
    if (trip.failure === 'TRIP_NOT_FOUND') {
      return (
        <StateView
          icon="clock-outline"
          title={t('tripEndedTitle')}
          message={t('tripEndedMessage')}
          isCompact
        />
      );
    }
    if (trip.status === 'unavailable') return <UnavailableState query={trip} isCompact />;
    return (
      <StopList
        stops={stops}
        color={line.color}
        boardingIndex={boardingIndex}
        onOpenStation={onOpenStation}
      />
    );
  }

  return (
    <>
      <Box flexGrow={1} paddingHorizontal="l">
        <LineHeading line={line} direction={trip.data && formatDirection(trip.data)} />
        {trip.status === 'loading' && <RouteMapSkeleton />}
        {trip.data && (
          <RouteMap
            color={line.color}
            polyline={trip.data.polyline}
            stops={stops}
            boardingIndex={boardingIndex}
          />
        )}
        <SectionHeader title={t('remarks')} />
        <LineNotices line={line} query={disruptions} tripRemarks={trip.data?.remarks} />
        <SectionHeader title={t('stops')} />
        {renderStops()}
      </Box>
      <TransportSourceNote sourceName={(trip.data ?? disruptions.data)?.sourceName} />
    </>
  );
}
