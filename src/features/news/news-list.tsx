import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';

import type { ContentSummary } from '@/features/content/content-summary';
import { useFeedSync } from '@/features/content/use-feed-sync';
import type { CalendarDay } from '@/lib/berlin-time';
import { Box, Divider, Text } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { ScreenScrollView } from '@/ui/screen';
import { SourceNote } from '@/ui/source-note';

import { useDayLabel } from './news-labels';
import { NewsRow } from './news-row';
import { createNewsEntries, type NewsListEntry } from './news-rules';

function DayHeading({ day }: { day: CalendarDay }): ReactNode {
  return (
    <Box marginHorizontal="l" marginTop="m" paddingTop="s" borderTopWidth={2} borderColor="text">
      <Text variant="headerTitle" role="heading" paddingBottom="xs">
        {useDayLabel(day)}
      </Text>
    </Box>
  );
}

/** The lead keeps its key when a newer article replaces it, so a list at the top stays there. */
function getEntryKey(entry: NewsListEntry): string {
  if (entry.kind === 'day') return `day ${entry.day}`;
  return entry.kind === 'lead' ? 'lead' : `article ${entry.article.id}`;
}

type Props = {
  /** Newest first. */
  articles: ContentSummary[];
  emptyState: ReactElement;
  onOpen: (id: string) => void;
};

export function NewsList({ articles, emptyState, onOpen }: Props): ReactNode {
  const listRef = useRef<FlashListRef<NewsListEntry>>(null);
  const refreshControl = usePullToRefresh(useFeedSync().refresh);
  useScrollToTop(listRef);

  function renderEntry({ item: entry }: { item: NewsListEntry }): ReactElement {
    if (entry.kind === 'day') return <DayHeading day={entry.day} />;
    return (
      <>
        {entry.hasDivider && <Divider marginHorizontal="l" />}
        <NewsRow
          article={entry.article}
          isLead={entry.kind === 'lead'}
          onPress={() => onOpen(entry.article.id)}
        />
      </>
    );
  }

  if (articles.length === 0) {
    return <ScreenScrollView refreshControl={refreshControl}>{emptyState}</ScreenScrollView>;
  }
  return (
    <FlashList
      ref={listRef}
      data={createNewsEntries(articles)}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={(entry) => entry.kind}
      refreshControl={refreshControl}
      ListFooterComponent={<SourceNote />}
    />
  );
}
