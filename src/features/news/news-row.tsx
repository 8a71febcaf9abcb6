import type { ReactNode } from 'react';

import { ArticleRow } from '@/features/content/article-row';
import type { ContentSummary } from '@/features/content/content-summary';
import { useStrings } from '@/i18n/i18n';
import { joinParts } from '@/lib/format';

import { useNewsKicker, usePublishedLabel } from './news-labels';
import { newsStrings } from './news.i18n';
import { useIsArticleRead } from './read-articles';

type Props = { article: ContentSummary; isLead?: boolean; onPress: () => void };

export function NewsRow({ article, isLead, onPress }: Props): ReactNode {
  const t = useStrings(newsStrings);
  const kicker = useNewsKicker(article);
  const publishedLabel = usePublishedLabel(article.publishedAt);
  const isRead = useIsArticleRead(article.id);
  return (
    <ArticleRow
      article={article}
      category={article.category}
      kicker={kicker}
      caption={joinParts([article.sourceName, publishedLabel, isRead && t('read')])}
      isLead={isLead}
      isDimmed={isRead}
      onPress={onPress}
    />
  );
}
