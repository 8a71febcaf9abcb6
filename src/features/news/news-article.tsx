import type { ReactNode } from 'react';

import { ArticleHeader } from '@/features/content/article-header';
import { getDistrictName } from '@/features/content/content-labels';
import { useContentSummaries } from '@/features/content/content-queries';
import type { ContentDetail } from '@/features/content/content-summary';
import { ImageGallery } from '@/features/content/image-gallery';
import { MarkdownBody } from '@/features/content/markdown-body';
import { getHostName } from '@/features/content/source-links';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatClock, getBerlinDay } from '@/lib/berlin-time';
import { formatDay, joinParts } from '@/lib/format';
import { Button } from '@/ui/button';
import { Box, Card, Divider, Text } from '@/ui/primitives';
import { ScreenScrollView } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import { SourceNote } from '@/ui/source-note';
import { useOpenLink } from '@/ui/use-system-actions';

import { useNewsKicker } from './news-labels';
import { NewsRow } from './news-row';
import { findRelatedNews } from './news-rules';
import { newsStrings } from './news.i18n';
import { useMarkArticleRead } from './read-articles';

type Props = { article: ContentDetail; onOpenArticle: (id: string) => void };

function OriginalCard({ article }: Pick<Props, 'article'>): ReactNode {
  const t = useStrings(newsStrings);
  const openLink = useOpenLink();
  const host = getHostName(article.sourceUrl) ?? article.sourceName;
  return (
    <Card marginHorizontal="l" padding="l" gap="xxs">
      <Text variant="bodyStrong">{t('source', { name: article.sourceName })}</Text>
      <Text variant="teaser">{article.body ? host : t('summaryNote', { host })}</Text>
      <Button
        label={t('readOriginal')}
        role="link"
        icon="open-in-new"
        variant={article.body ? 'secondary' : 'primary'}
        marginTop="m"
        onPress={() => openLink(article.sourceUrl)}
      />
    </Card>
  );
}

function RelatedNews({ article, onOpenArticle }: Props): ReactNode {
  const t = useStrings(newsStrings);
  const relatedArticles = findRelatedNews(article, useContentSummaries('news') ?? []);
  const district = getDistrictName(article.district);
  if (relatedArticles.length === 0) return null;
  return (
    <Box marginTop="l">
      <SectionHeader
        title={district ? t('moreFromDistrict', { district }) : t('moreFromCity')}
        paddingHorizontal="l"
      />
      {relatedArticles.map((related) => (
        <Box key={related.id}>
          <Divider marginHorizontal="l" />
          <NewsRow article={related} onPress={() => onOpenArticle(related.id)} />
        </Box>
      ))}
    </Box>
  );
}

export function NewsArticle({ article, onOpenArticle }: Props): ReactNode {
  const language = useLanguage();
  const kicker = useNewsKicker(article);
  const day = formatDay(getBerlinDay(article.publishedAt), 'dayMonthYear', language);
  useMarkArticleRead(article.id);

  return (
    <ScreenScrollView>
      <Box paddingTop="s" paddingBottom="l">
        <ArticleHeader
          item={article}
          kicker={kicker}
          caption={joinParts([article.sourceName, `${day}, ${formatClock(article.publishedAt)}`])}
        />
        <ImageGallery
          images={article.images}
          category={article.category}
          aspectRatio={16 / 9}
          margin="l"
          borderRadius="card"
        />
        <Box paddingHorizontal="l">
          <MarkdownBody markdown={article.body} />
        </Box>
        <OriginalCard article={article} />
        {article.category === 'public_safety' && <SourceNote paddingBottom="none" />}
        <RelatedNews article={article} onOpenArticle={onOpenArticle} />
      </Box>
    </ScreenScrollView>
  );
}
