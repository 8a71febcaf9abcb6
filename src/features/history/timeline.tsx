import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';

import type { ContentSummary } from '@/features/content/content-summary';
import { OfflineBar } from '@/features/content/feed-states';
import { useFeedSync } from '@/features/content/use-feed-sync';
import { useStrings } from '@/i18n/i18n';
import { groupBy } from '@/lib/collections';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Box } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { useBottomInset } from '@/ui/use-bottom-inset';

import { EraChips } from './era-chips';
import type { Era } from './eras';
import { historyStrings } from './history.i18n';
import { NearbyStories } from './nearby-stories';
import { createTimeline } from './story-rules';
import { TimelineRow } from './timeline-row';

/** An era becomes the current one when its heading is this close to the top. */
const ERA_LEAD_POINTS = 120;

type Section = 'nearby' | Era;

type Props = {
  stories: ContentSummary[];
  onOpenStory: (id: string) => void;
  onOpenMap: () => void;
};

/**
 * The stories by era, below chips that follow the scroll position.
 * Not virtualised: a jump over estimated row heights would miss the era's heading.
 */
export function Timeline({ stories, onOpenStory, onOpenMap }: Props): ReactNode {
  const t = useStrings(historyStrings);
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(useFeedSync().refresh);
  const scrollRef = useRef<ScrollView>(null);
  const [heights, setHeights] = useState<Partial<Record<Section, number>>>({});
  const [currentEra, setCurrentEra] = useState<Era>();
  const entriesByEra = groupBy(createTimeline(stories), (entry) => entry.era);
  const eras = [...entriesByEra.keys()];

  function storeHeight(section: Section, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeights((previous) => ({ ...previous, [section]: layout.height }));
  }

  function getOffset(era: Era): number {
    const sectionsAbove: Section[] = ['nearby', ...eras.slice(0, eras.indexOf(era))];
    return sectionsAbove.reduce((sum, section) => sum + (heights[section] ?? 0), 0);
  }

  function scrollToEra(era: Era): void {
    setCurrentEra(era);
    scrollRef.current?.scrollTo({ y: getOffset(era), animated: false });
  }

  function followScroll(offset: number): void {
    setCurrentEra(eras.filter((era) => getOffset(era) <= offset + ERA_LEAD_POINTS).at(-1));
  }

  return (
    <>
      <EraChips eras={eras} selectedEra={currentEra ?? eras[0]} onSelect={scrollToEra} />
      <OfflineBar />
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={50}
        onScroll={(event) => followScroll(event.nativeEvent.contentOffset.y)}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        <Box onLayout={(event) => storeHeight('nearby', event)}>
          <NearbyStories stories={stories} onOpenStory={onOpenStory} />
        </Box>
        {[...entriesByEra].map(([era, entries]) => (
          <Box key={era} onLayout={(event) => storeHeight(era, event)}>
            {entries.map((entry, index) => (
              <TimelineRow key={index} entry={entry} onOpenStory={onOpenStory} />
            ))}
          </Box>
        ))}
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
      </ScrollView>
    </>
  );
}
