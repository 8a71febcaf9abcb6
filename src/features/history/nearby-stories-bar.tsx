import { useState, type ReactNode } from 'react';

import type { ContentSummary } from '@/features/content/content-summary';
import { useLocation } from '@/features/location/use-location';
import { useStrings } from '@/i18n/i18n';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Box } from '@/ui/primitives';
import { Sheet } from '@/ui/sheet';
import { useBottomInset } from '@/ui/use-bottom-inset';

import { historyStrings } from './history.i18n';
import { StoryCard } from './story-card';
import { findNearestStories } from './story-rules';

type Props = { stories: ContentSummary[]; onOpenStory: (id: string) => void };

/** Opens the closest stories in a sheet. Renders nothing while the user's position is unknown. */
export function NearbyStoriesBar({ stories, onOpenStory }: Props): ReactNode {
  const t = useStrings(historyStrings);
  const bottomInset = useBottomInset();
  const [isOpen, setIsOpen] = useState(false);
  const nearestStories = findNearestStories(stories, useLocation().position);
  if (nearestStories.length === 0) return null;
  return (
    <Box backgroundColor="surface" style={{ paddingBottom: bottomInset }}>
      <ListRow
        icon="near-me"
        color="accent"
        title={t('nearYou')}
        trailing={<Icon name="chevron-up" color="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('nearYou')} onClose={() => setIsOpen(false)}>
          <Box gap="s" paddingHorizontal="l">
            {nearestStories.map((story) => (
              <StoryCard
                key={story.id}
                story={story}
                onPress={() => {
                  setIsOpen(false);
                  onOpenStory(story.id);
                }}
              />
            ))}
          </Box>
        </Sheet>
      )}
    </Box>
  );
}
