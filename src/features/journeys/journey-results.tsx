import { useEffect, useState, type ReactNode } from 'react';

import { TransportSourceNote, UnavailableState } from '@/features/live-data/live-states';
import type { LiveFailure } from '@/features/live-data/use-live-query';
import { updateSettings } from '@/features/settings/settings-store';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDistance, formatDuration } from '@/lib/format';
import { getDistanceMeters, getWalkingMinutes } from '@/lib/geo';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Box, Row } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { ScreenScrollView } from '@/ui/screen';
import { StateView } from '@/ui/state-view';

import type { JourneyPlan } from './endpoint';
import { JourneyOption, JourneyOptionsSkeleton } from './journey-option';
import { useJourneyResults, type JourneySearch } from './journey-queries';
import { plannerStrings } from './planner.i18n';
import { useRecordSearch, type SearchedRoute } from './recent-searches';

const NO_STOP = {
  icon: 'map-marker-off-outline',
  title: 'noStopTitle',
  message: 'noStopMessage',
} as const;

/** Failures that the user resolves by changing the search, not by retrying it. */
const SEARCH_PROBLEMS = {
  SAME_ORIGIN_AND_DESTINATION: {
    icon: 'map-marker-check-outline',
    title: 'sameEndsTitle',
    message: 'sameEndsMessage',
  },
  DATE_OUTSIDE_TIMETABLE: {
    icon: 'calendar-remove-outline',
    title: 'outsideTimetableTitle',
    message: 'outsideTimetableMessage',
  },
  NO_STOP_NEARBY: NO_STOP,
  STOP_NOT_FOUND: NO_STOP,
} as const;

function isSearchProblem(failure: LiveFailure): failure is keyof typeof SEARCH_PROBLEMS {
  return failure in SEARCH_PROBLEMS;
}

function NoJourneyState({ search }: { search: JourneySearch }): ReactNode {
  const t = useStrings(plannerStrings);
  const resetProducts = {
    label: t('allowAllProducts'),
    onPress: () => updateSettings({ productFilters: [] }),
  };
  return (
    <StateView
      icon="routes"
      title={t(search.stepFree ? 'noStepFreeTitle' : 'noJourneyTitle')}
      message={t('noJourneyMessage')}
      action={search.products.length > 0 ? resetProducts : undefined}
    />
  );
}

/** What can be said about a journey without a timetable. */
function DistanceBanner({ search }: { search: JourneySearch }): ReactNode {
  const t = useStrings(plannerStrings);
  const language = useLanguage();
  const meters = getDistanceMeters(search.from, search.to);
  return (
    <Banner
      icon="walk"
      title={t('straightLine', { distance: formatDistance(meters, language) })}
      message={t('walkingEstimate', {
        duration: formatDuration(getWalkingMinutes(meters), language),
      })}
      marginHorizontal="l"
      marginTop="s"
    />
  );
}

type Props = {
  /** Change the component's `key` with it, so that a new search starts at its first page. */
  search: JourneySearch;
  route: SearchedRoute;
  onOpenJourney: (plan: JourneyPlan, receivedAt: number) => void;
};

export function JourneyResults({ search, route: { from, to }, onOpenJourney }: Props): ReactNode {
  const t = useStrings(plannerStrings);
  const recordSearch = useRecordSearch();
  const [pageCursor, setPageCursor] = useState<string>();
  const results = useJourneyResults({ ...search, cursor: pageCursor });
  const refreshControl = usePullToRefresh(results.refresh);

  const hasJourneys = Boolean(results.data?.journeys.length);
  useEffect(() => {
    if (hasJourneys) recordSearch({ from, to });
  }, [hasJourneys, from, to, recordSearch]);

  function renderContent(): ReactNode {
    if (results.status === 'loading') return <JourneyOptionsSkeleton />;
    if (results.status === 'unavailable') {
      if (!isSearchProblem(results.failure)) {
        return (
          <>
            <DistanceBanner search={search} />
            <UnavailableState query={results} />
          </>
        );
      }
      const { icon, title, message } = SEARCH_PROBLEMS[results.failure];
      return <StateView icon={icon} title={t(title)} message={t(message)} />;
    }

    const { journeys, earlierCursor, laterCursor, sourceName } = results.data;
    if (journeys.length === 0) return <NoJourneyState search={search} />;
    const { from, to, products, stepFree } = search;
    const pages = [
      { label: t('earlier'), icon: 'arrow-up', cursor: earlierCursor },
      { label: t('later'), icon: 'arrow-down', cursor: laterCursor },
    ] as const;
    return (
      <Box flexGrow={1} gap="s" paddingHorizontal="l" paddingTop="s">
        {journeys.map((journey, index) => (
          <JourneyOption
            key={index}
            journey={journey}
            onPress={() =>
              onOpenJourney(
                { from, to, products, stepFree, journey, sourceName },
                results.receivedAt,
              )
            }
          />
        ))}
        <Row gap="s">
          {pages
            .filter((page) => page.cursor)
            .map(({ label, icon, cursor }) => (
              <Button
                key={label}
                variant="secondary"
                flex={1}
                label={label}
                icon={icon}
                onPress={() => setPageCursor(cursor)}
              />
            ))}
        </Row>
      </Box>
    );
  }

  return (
    <ScreenScrollView key={pageCursor} refreshControl={refreshControl}>
      {renderContent()}
      {pageCursor !== undefined && results.status !== 'loading' && !hasJourneys && (
        <Button
          variant="text"
          label={t('backToResults')}
          onPress={() => setPageCursor(undefined)}
        />
      )}
      <TransportSourceNote sourceName={results.data?.sourceName} />
    </ScreenScrollView>
  );
}
