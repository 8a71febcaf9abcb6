import { useState, type ReactNode } from 'react';

import { useContentSummaries } from '@/features/content/content-queries';
import { EmptyFeedState, OfflineBar } from '@/features/content/feed-states';
import { EraChips } from '@/features/history/era-chips';
import { ERAS, getStoryEra, type Era } from '@/features/history/eras';
import { historyStrings } from '@/features/history/history.i18n';
import { NearbyStoriesBar } from '@/features/history/nearby-stories-bar';
import { NoStoriesState } from '@/features/history/no-stories-state';
import { StoryMap } from '@/features/history/story-map';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Chip } from '@/ui/chip';
import { ScreenHeader } from '@/ui/screen';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';

function MapSkeleton(): ReactNode {
  return (
    <Skeleton padding="l">
      <SkeletonBlock height={36} marginBottom="m" borderRadius="full" />
      <SkeletonBlock height={420} borderRadius="card" />
    </Skeleton>
  );
}

export function HistoryMapScreen({ navigation, route }: ScreenProps<'HistoryMap'>): ReactNode {
  const t = useStrings(historyStrings);
  const allStories = useContentSummaries('history_story');
  const [era, setEra] = useState<Era>();
  const openStory = (id: string): void => navigation.push('Story', { id });

  if (!allStories?.length) {
    return (
      <>
        <ScreenHeader title={t('mapTitle')} />
        <EmptyFeedState isReading={!allStories} skeleton={<MapSkeleton />}>
          <NoStoriesState
            onOpenPlaces={() => navigation.push('ContentList', { section: 'historic_place' })}
          />
        </EmptyFeedState>
      </>
    );
  }

  const stories = allStories.filter((story) => !era || getStoryEra(story) === era);
  return (
    <>
      <ScreenHeader title={t('mapTitle')} subtitle={t('storyCount', { count: stories.length })} />
      <EraChips
        eras={ERAS.filter((option) => allStories.some((story) => getStoryEra(story) === option))}
        selectedEra={era}
        onSelect={setEra}
      >
        <Chip
          kind="radio"
          label={t('allEras')}
          isSelected={!era}
          onPress={() => setEra(undefined)}
        />
      </EraChips>
      <OfflineBar />
      <StoryMap
        stories={stories}
        initialStoryId={route.params?.storyId}
        era={era}
        onOpenStory={openStory}
      />
      <NearbyStoriesBar stories={stories} onOpenStory={openStory} />
    </>
  );
}
