import type { ReactNode } from 'react';

import { useContentSummaries } from '@/features/content/content-queries';
import { EmptyFeedState } from '@/features/content/feed-states';
import { historyStrings } from '@/features/history/history.i18n';
import { NoStoriesState } from '@/features/history/no-stories-state';
import { Timeline } from '@/features/history/timeline';
import { TimelineSkeleton } from '@/features/history/timeline-row';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { IconButton } from '@/ui/button';
import { ScreenHeader } from '@/ui/screen';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const t = useStrings(historyStrings);
  const stories = useContentSummaries('history_story');
  const openMap = (): void => navigation.push('HistoryMap');
  return (
    <>
      <ScreenHeader
        title={t('title')}
        subtitle={t('subtitle')}
        actions={<IconButton label={t('mapTitle')} icon="map-outline" onPress={openMap} />}
      />
      {stories?.length ? (
        <Timeline
          stories={stories}
          onOpenStory={(id) => navigation.push('Story', { id })}
          onOpenMap={openMap}
        />
      ) : (
        <EmptyFeedState isReading={!stories} skeleton={<TimelineSkeleton />}>
          <NoStoriesState
            onOpenPlaces={() => navigation.push('ContentList', { section: 'historic_place' })}
          />
        </EmptyFeedState>
      )}
    </>
  );
}
