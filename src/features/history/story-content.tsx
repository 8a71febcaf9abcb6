import type { ReactNode } from 'react';

import { ArticleHeader } from '@/features/content/article-header';
import { getDistanceFromUser } from '@/features/content/content-distance';
import { getDistrictName } from '@/features/content/content-labels';
import { useContentSummaries, useLinkedPlaces } from '@/features/content/content-queries';
import { ContentRow } from '@/features/content/content-row';
import type { ContentDetail } from '@/features/content/content-summary';
import { MarkdownBody } from '@/features/content/markdown-body';
import { SourceLinks } from '@/features/content/source-links';
import { AddToItineraryButton } from '@/features/itineraries/add-to-itinerary-button';
import { useLocation } from '@/features/location/use-location';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';
import { hasPosition } from '@/lib/geo';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Box, Row } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';

import { formatYears, getStoryEra } from './eras';
import { eraStrings } from './eras.i18n';
import { historyStrings } from './history.i18n';
import { StoryCard } from './story-card';
import { findAdjacentStories } from './story-rules';

type Props = {
  story: ContentDetail;
  onShowOnMap: () => void;
  onOpenPlace: (id: string) => void;
  onOpenStory: (id: string) => void;
  onOpenItinerary: (id: string) => void;
};

function LinkedPlaces({ story, onOpenPlace }: Pick<Props, 'story' | 'onOpenPlace'>): ReactNode {
  const t = useStrings(historyStrings);
  const { position } = useLocation();
  const places = useLinkedPlaces(story);
  if (places.length === 0) return null;
  return (
    <Box>
      <SectionHeader title={t('places')} paddingHorizontal="l" />
      {places.map((place) => (
        <ContentRow
          key={place.id}
          item={place}
          distanceMeters={getDistanceFromUser(place, position)}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => onOpenPlace(place.id)}
        />
      ))}
    </Box>
  );
}

function AdjacentStories({ story, onOpenStory }: Pick<Props, 'story' | 'onOpenStory'>): ReactNode {
  const t = useStrings(historyStrings);
  const { previous, next } = findAdjacentStories(
    useContentSummaries('history_story') ?? [],
    story.id,
  );
  if (!previous && !next) return null;
  return (
    <Box paddingHorizontal="l">
      <SectionHeader title={t('continueReading')} />
      <Box gap="s">
        {previous && (
          <StoryCard
            story={previous}
            prefix={t('previous')}
            onPress={() => onOpenStory(previous.id)}
          />
        )}
        {next && <StoryCard story={next} prefix={t('next')} onPress={() => onOpenStory(next.id)} />}
      </Box>
    </Box>
  );
}

/** Everything below a story's cover. */
export function StoryContent(props: Props): ReactNode {
  const { story, onShowOnMap, onOpenPlace, onOpenStory, onOpenItinerary } = props;
  const t = useStrings(historyStrings);
  const tEra = useStrings(eraStrings);
  return (
    <Box gap="l" paddingBottom="l">
      <ArticleHeader
        item={story}
        kicker={joinParts([formatYears(story), tEra(getStoryEra(story))])}
        caption={joinParts([
          t('readingTime', { count: story.readingMinutes }),
          getDistrictName(story.district),
        ])}
      />
      {hasPosition(story) && (
        <Row gap="s" marginHorizontal="l">
          <Button
            label={t('showOnMap')}
            icon="map-marker-outline"
            variant="secondary"
            flex={1}
            onPress={onShowOnMap}
          />
          <AddToItineraryButton
            stop={{ placeId: story.id, name: story.title, lat: story.lat, lng: story.lng }}
            variant="filled"
            onOpenItinerary={onOpenItinerary}
          />
        </Row>
      )}
      <Box>
        <Box paddingHorizontal="l">
          <MarkdownBody markdown={story.body} />
        </Box>
        <LinkedPlaces story={story} onOpenPlace={onOpenPlace} />
      </Box>
      <SourceLinks item={story} />
      <AdjacentStories story={story} onOpenStory={onOpenStory} />
    </Box>
  );
}
