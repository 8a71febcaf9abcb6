import type { ReactNode } from 'react';

import { useContentDetail } from '@/features/content/content-queries';
import { CoverPage, CoverPageSkeleton } from '@/features/content/cover-page';
import { EmptyFeedState, MissingItemState } from '@/features/content/feed-states';
import { ShareArticleButton } from '@/features/content/share-article-button';
import { StoryContent } from '@/features/history/story-content';
import type { ScreenProps } from '@/navigation/routes';

export function StoryScreen({ navigation, route }: ScreenProps<'Story'>): ReactNode {
  const story = useContentDetail(route.params.id);
  if (!story) {
    return (
      <EmptyFeedState
        isReading={story === undefined}
        skeleton={<CoverPageSkeleton onBack={navigation.goBack} />}
      >
        <MissingItemState onBack={navigation.goBack} />
      </EmptyFeedState>
    );
  }
  return (
    <CoverPage
      images={story.images}
      category={story.category}
      title={story.title}
      actions={<ShareArticleButton article={story} variant="floating" />}
      onBack={navigation.goBack}
    >
      <StoryContent
        story={story}
        onShowOnMap={() => navigation.push('HistoryMap', { storyId: story.id })}
        onOpenPlace={(id) => navigation.push('PlaceDetail', { id })}
        onOpenItinerary={(id) => navigation.push('ItineraryEditor', { id })}
        // Replacing keeps the timeline one step back, however many stories are read in a row.
        onOpenStory={(id) => navigation.replace('Story', { id })}
      />
    </CoverPage>
  );
}
