import type { ReactNode } from 'react';

import { ArticleSkeleton } from '@/features/content/article-header';
import { useContentDetail } from '@/features/content/content-queries';
import { EmptyFeedState, MissingItemState } from '@/features/content/feed-states';
import { ShareArticleButton } from '@/features/content/share-article-button';
import { NewsArticle } from '@/features/news/news-article';
import { newsStrings } from '@/features/news/news.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { ScreenHeader } from '@/ui/screen';

export function NewsArticleScreen({ navigation, route }: ScreenProps<'NewsArticle'>): ReactNode {
  const t = useStrings(newsStrings);
  const article = useContentDetail(route.params.id);
  return (
    <>
      <ScreenHeader
        title={t('title')}
        actions={article && <ShareArticleButton article={article} />}
      />
      {article ? (
        <NewsArticle
          article={article}
          onOpenArticle={(id) => navigation.push('NewsArticle', { id })}
        />
      ) : (
        <EmptyFeedState isReading={article === undefined} skeleton={<ArticleSkeleton />}>
          <MissingItemState onBack={navigation.goBack} />
        </EmptyFeedState>
      )}
    </>
  );
}
