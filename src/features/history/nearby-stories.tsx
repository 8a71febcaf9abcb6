import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { ContentSummary } from '@/features/content/content-summary';
import { useLocation } from '@/features/location/use-location';
import { useStrings } from '@/i18n/i18n';
import { Box } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';
import { useTheme } from '@/ui/theme';

import { historyStrings } from './history.i18n';
import { StoryCard } from './story-card';
import { findNearestStories } from './story-rules';

/** Leaves the edge of the next card in view. */
const CARD_WIDTH_FRACTION = 0.82;

type Props = { stories: ContentSummary[]; onOpenStory: (id: string) => void };

/** The closest stories, side by side. Renders nothing while the user's position is unknown. */
export function NearbyStories({ stories, onOpenStory }: Props): ReactNode {
  const t = useStrings(historyStrings);
  const { spacing } = useTheme();
  const cardWidth = Math.round(useWindowDimensions().width * CARD_WIDTH_FRACTION);
  const nearestStories = findNearestStories(stories, useLocation().position);
  if (nearestStories.length === 0) return null;
  return (
    <Box paddingBottom="m">
      <SectionHeader title={t('nearYou')} paddingHorizontal="l" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + spacing.s}
        decelerationRate="fast"
        contentContainerStyle={{ gap: spacing.s, paddingHorizontal: spacing.l }}
      >
        {nearestStories.map((story) => (
          <Box key={story.id} width={cardWidth}>
            <StoryCard story={story} onPress={() => onOpenStory(story.id)} />
          </Box>
        ))}
      </ScrollView>
    </Box>
  );
}
