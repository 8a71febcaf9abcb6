import type BottomSheet from '@gorhom/bottom-sheet';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Leg } from '@/api/types';
import {
  CURRENT_LOCATION,
  type Endpoint,
  type PlannerEndpoint,
} from '@/features/journeys/endpoint';
import { JourneyProblems, JourneyStatus } from '@/features/journeys/journey-alerts';
import { JourneyMap } from '@/features/journeys/journey-map';
import { useLivePlan } from '@/features/journeys/journey-queries';
import { JourneySummary } from '@/features/journeys/journey-summary';
import { useFormatJourneyShareText } from '@/features/journeys/journey-text';
import { JourneyTimeline } from '@/features/journeys/journey-timeline';
import { journeyStrings } from '@/features/journeys/journeys.i18n';
import { SaveJourneyButton } from '@/features/journeys/save-journey-button';
import { getLegLine } from '@/features/lines/line';
import { TransportSourceNote } from '@/features/live-data/live-states';
import { updateSettings } from '@/features/settings/settings-store';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { IconButton } from '@/ui/button';
import { FLOATING_HEADER_HEIGHT, FloatingHeader } from '@/ui/floating-header';
import { MapSheet } from '@/ui/map/map-sheet';
import { Box } from '@/ui/primitives';
import { useShare } from '@/ui/use-system-actions';

const SHEET_HEIGHT_FRACTION = 0.55;
/** Room around the route for the stations' captions. */
const CAPTION_MARGIN = { vertical: 36, horizontal: 64 };

function toPlannerEndpoint(endpoint: Endpoint): PlannerEndpoint {
  return endpoint.name ? endpoint : CURRENT_LOCATION;
}

export function JourneyDetailScreen({
  navigation,
  route,
}: ScreenProps<'JourneyDetail'>): ReactNode {
  const { plan: openedPlan, receivedAt } = route.params;
  const t = useStrings(journeyStrings);
  const tCommon = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const sheetHeight = Math.round(useWindowDimensions().height * SHEET_HEIGHT_FRACTION);
  const share = useShare();
  const formatShareText = useFormatJourneyShareText();
  const sheetRef = useRef<BottomSheet>(null);
  const [camera, setCamera] = useState<{ leg?: Leg; revision: number }>({ revision: 0 });

  const { plan, query } = useLivePlan(openedPlan, receivedAt);
  const headerBottom = insets.top + FLOATING_HEADER_HEIGHT;

  function focusLeg(leg: Leg | undefined): void {
    setCamera({ leg, revision: camera.revision + 1 });
    sheetRef.current?.collapse();
  }

  function openLine(leg: Leg): void {
    const line = getLegLine(leg);
    const { tripId, originStopId: stopId, plannedDeparture: plannedWhen } = leg;
    const boarding = tripId && stopId ? { tripId, stopId, plannedWhen } : undefined;
    if (line) navigation.push('LineInfo', { line, boarding });
  }

  function searchFrom(from: Endpoint, departAt?: number): void {
    // A saved step-free plan must not be followed by ordinary routes.
    if (plan.stepFree) updateSettings({ stepFree: true });
    navigation.push('JourneyPlanner', {
      from: toPlannerEndpoint(from),
      to: toPlannerEndpoint(plan.to),
      departAt: departAt && departAt > Date.now() ? departAt : undefined,
    });
  }

  return (
    <Box flex={1}>
      <JourneyMap
        plan={plan}
        focusedLeg={camera.leg}
        cameraRevision={camera.revision}
        padding={{
          top: headerBottom + CAPTION_MARGIN.vertical,
          bottom: sheetHeight + CAPTION_MARGIN.vertical,
          left: CAPTION_MARGIN.horizontal,
          right: CAPTION_MARGIN.horizontal,
        }}
      />
      <FloatingHeader onBack={navigation.goBack}>
        {camera.leg && (
          <IconButton
            label={t('showWholeRoute')}
            icon="arrow-expand-all"
            variant="floating"
            onPress={() => focusLeg(undefined)}
          />
        )}
        <IconButton
          label={tCommon('share')}
          icon="share-variant-outline"
          variant="floating"
          onPress={() => share(formatShareText(plan))}
        />
        <SaveJourneyButton plan={plan} />
      </FloatingHeader>
      <MapSheet ref={sheetRef} height={sheetHeight} topInset={headerBottom + 12}>
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <Box paddingHorizontal="l" gap="m">
            <JourneySummary plan={plan} />
            <JourneyStatus
              query={query}
              isSavedPlan={receivedAt === undefined}
              onSearchAgain={() => searchFrom(plan.from)}
            />
            <JourneyProblems
              journey={plan.journey}
              onFindAlternatives={({ from, departAt }) => searchFrom(from, departAt)}
            />
            <Box paddingTop="xs">
              <JourneyTimeline plan={plan} onFocusLeg={focusLeg} onOpenLine={openLine} />
            </Box>
          </Box>
          <TransportSourceNote sourceName={plan.sourceName} />
        </BottomSheetScrollView>
      </MapSheet>
    </Box>
  );
}
