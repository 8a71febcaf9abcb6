import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';

import type { ContentSummary } from '@/features/content/content-summary';
import { OfflineBar } from '@/features/content/feed-states';
import { useFeedSync } from '@/features/content/use-feed-sync';
import { useStrings } from '@/i18n/i18n';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Box } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { useBottomInset } from '@/ui/use-bottom-inset';

import { EraChips } from './era-chips';
import type { Era } from './eras';
import { historyStrings } from './history.i18n';
import { NearbyStories } from './nearby-stories';
import { createTimeline, type TimelineEntry } from './story-rules';
import { TimelineRow } from './timeline-row';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

type Props = {
  stories: ContentSummary[];
  onOpenStory: (id: string) => void;
  onOpenMap: () => void;
};

/** The stories by era, below chips that follow the scroll position. */
export function Timeline({ stories, onOpenStory, onOpenMap }: Props): ReactNode {
  const t = useStrings(historyStrings);
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(useFeedSync().refresh);
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const [currentEra, setCurrentEra] = useState<Era>();
  const entries = createTimeline(stories);
  const eras = entries.filter((entry) => entry.kind === 'era').map((entry) => entry.era);

  async function scrollToEra(era: Era): Promise<void> {
    const index = entries.findIndex((entry) => entry.era === era);
    setCurrentEra(era);
    // The first jump uses estimated row heights; the second uses the rows that it has measured.
    await listRef.current?.scrollToIndex({ index });
    await listRef.current?.scrollToIndex({ index });
  }

  return (
    <>
      <EraChips
        eras={eras}
        selectedEra={currentEra ?? eras[0]}
        onSelect={(era) => void scrollToEra(era)}
      />
      <OfflineBar />
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={({ item }) => <TimelineRow entry={item} onOpenStory={onOpenStory} />}
        keyExtractor={(entry) => (entry.kind === 'era' ? `era ${entry.era}` : entry.story.id)}
        getItemType={(entry) => entry.kind}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [first] }) =>
          first && setCurrentEra(first.item.era)
        }
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        ListHeaderComponent={<NearbyStories stories={stories} onOpenStory={onOpenStory} />}
        ListFooterComponent={
          <Box padding="l">
            <ListGroup>
              <ListRow
                icon="map-outline"
                title={t('openMap')}
                subtitle={t('openMapHint')}
                onPress={onOpenMap}
              />
            </ListGroup>
          </Box>
        }
      />
    </>
  );
}
