import { useState, type ReactNode } from 'react';

import { ArticleRowsSkeleton } from '@/features/content/article-row';
import { useContentSummaries } from '@/features/content/content-queries';
import { EmptyFeedState, OfflineBar } from '@/features/content/feed-states';
import { useFeedSync } from '@/features/content/use-feed-sync';
import { NewsFilters } from '@/features/news/news-filters';
import { NewsList } from '@/features/news/news-list';
import { filterNews, type NewsFilter } from '@/features/news/news-rules';
import { newsStrings } from '@/features/news/news.i18n';
import { searchStrings } from '@/features/search/search.i18n';
import { updateSettings, useSettings } from '@/features/settings/settings-store';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { IconButton } from '@/ui/button';
import { Box } from '@/ui/primitives';
import { TabHeader } from '@/ui/screen';
import { StateView } from '@/ui/state-view';

function NoNewsState(): ReactNode {
  const t = useStrings(newsStrings);
  const { isSyncing, refresh } = useFeedSync();
  return (
    <StateView
      icon="newspaper-variant-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('checkAgain'), isBusy: isSyncing, onPress: () => void refresh() }}
    />
  );
}

function NoMatchState({ onReset }: { onReset: () => void }): ReactNode {
  const t = useStrings(newsStrings);
  const tCommon = useStrings(commonStrings);
  return (
    <StateView
      icon="filter-outline"
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{ label: tCommon('resetFilters'), onPress: onReset }}
    />
  );
}

export function NewsScreen({ navigation }: ScreenProps<'News'>): ReactNode {
  const t = useStrings(newsStrings);
  const tSearch = useStrings(searchStrings);
  const articles = useContentSummaries('news');
  const district = useSettings((settings) => settings.newsDistrict);
  const [topic, setTopic] = useState<string>();

  function setFilter(filter: NewsFilter): void {
    updateSettings({ newsDistrict: filter.district });
    setTopic(filter.topic);
  }

  return (
    <Box flex={1}>
      <TabHeader
        title={t('title')}
        action={
          <IconButton
            label={tSearch('title')}
            icon="magnify"
            onPress={() => navigation.navigate('Search')}
          />
        }
      />
      <NewsFilters filter={{ district, topic }} onChange={setFilter} />
      <OfflineBar />
      <NewsList
        // A new list for each filter starts at the top.
        key={`${district} ${topic}`}
        articles={filterNews(articles ?? [], { district, topic })}
        emptyState={
          <EmptyFeedState isReading={!articles} skeleton={<ArticleRowsSkeleton hasLead />}>
            {articles?.length ? <NoMatchState onReset={() => setFilter({})} /> : <NoNewsState />}
          </EmptyFeedState>
        }
        onOpen={(id) => navigation.navigate('NewsArticle', { id })}
      />
    </Box>
  );
}
