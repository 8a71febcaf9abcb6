import type { ReactNode } from 'react';

import { ArticleRowsSkeleton } from '@/features/content/article-row';
import { useContentSummaries } from '@/features/content/content-queries';
import { EmptyFeedState, OfflineBar } from '@/features/content/feed-states';
import { useFeedSync } from '@/features/content/use-feed-sync';
import { EmergencyNumbers } from '@/features/essentials/emergency-numbers';
import { EssentialRow } from '@/features/essentials/essential-row';
import { essentialsStrings } from '@/features/essentials/essentials.i18n';
import { sortEssentials } from '@/features/essentials/sort-essentials';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Box, Divider } from '@/ui/primitives';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { SourceNote } from '@/ui/source-note';
import { StateView } from '@/ui/state-view';

export function EssentialsScreen({ navigation }: ScreenProps<'Essentials'>): ReactNode {
  const t = useStrings(essentialsStrings);
  const articles = useContentSummaries('essential');
  const refreshControl = usePullToRefresh(useFeedSync().refresh);
  return (
    <>
      <ScreenHeader title={t('title')} />
      <OfflineBar />
      <ScreenScrollView refreshControl={refreshControl}>
        <SectionHeader title={t('emergency')} paddingHorizontal="l" />
        <EmergencyNumbers />
        <SectionHeader title={t('guides')} marginTop="l" paddingHorizontal="l" />
        {articles?.length ? (
          sortEssentials(articles).map((article) => (
            <Box key={article.id}>
              <Divider marginHorizontal="l" />
              <EssentialRow
                article={article}
                onPress={() => navigation.push('EssentialArticle', { id: article.id })}
              />
            </Box>
          ))
        ) : (
          <EmptyFeedState isReading={!articles} skeleton={<ArticleRowsSkeleton />}>
            <StateView icon="lifebuoy" title={t('emptyTitle')} message={t('emptyMessage')} />
          </EmptyFeedState>
        )}
        <SourceNote />
      </ScreenScrollView>
    </>
  );
}
