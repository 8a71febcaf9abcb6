import type { ReactNode } from 'react';

import { ArticleRow } from '@/features/content/article-row';
import { useTaxonomyLabel } from '@/features/content/content-labels';
import type { ContentSummary } from '@/features/content/content-summary';

type Props = { article: ContentSummary; onPress: () => void };

export function EssentialRow({ article, onPress }: Props): ReactNode {
  const getLabel = useTaxonomyLabel();
  return (
    <ArticleRow
      article={article}
      category={article.category}
      kicker={getLabel(article.category)}
      onPress={onPress}
    />
  );
}
