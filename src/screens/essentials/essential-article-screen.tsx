import type { ReactNode } from 'react';

import { ArticleHeader, ArticleSkeleton } from '@/features/content/article-header';
import { useTaxonomyLabel } from '@/features/content/content-labels';
import { useContentDetail } from '@/features/content/content-queries';
import { EmptyFeedState, MissingItemState } from '@/features/content/feed-states';
import { MarkdownBody } from '@/features/content/markdown-body';
import { ShareArticleButton } from '@/features/content/share-article-button';
import { SourceLinks } from '@/features/content/source-links';
import { essentialsStrings } from '@/features/essentials/essentials.i18n';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Box, Divider } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SourceNote } from '@/ui/source-note';

export function EssentialArticleScreen(props: ScreenProps<'EssentialArticle'>): ReactNode {
  const { navigation, route } = props;
  const t = useStrings(essentialsStrings);
  const getLabel = useTaxonomyLabel();
  const article = useContentDetail(route.params.id);
  return (
    <>
      <ScreenHeader
        title={t('title')}
        actions={article && <ShareArticleButton article={article} />}
      />
      {article ? (
        <ScreenScrollView>
          <Box paddingTop="s">
            <ArticleHeader item={article} kicker={getLabel(article.category)} />
          </Box>
          <Box paddingHorizontal="l">
            <Divider marginTop="s" marginBottom="m" />
            <MarkdownBody markdown={article.body} />
          </Box>
          <SourceLinks item={article} />
          <SourceNote />
        </ScreenScrollView>
      ) : (
        <EmptyFeedState isReading={article === undefined} skeleton={<ArticleSkeleton />}>
          <MissingItemState onBack={navigation.goBack} />
        </EmptyFeedState>
      )}
    </>
  );
}
