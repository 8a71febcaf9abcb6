import type { ReactNode } from 'react';

import type { ContentImage, Language } from '@/api/types';
import { joinParts } from '@/lib/format';
import { Box, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Touchable } from '@/ui/touchable';

import { LanguageTag, useLanguageLabel } from './language-tag';
import { Poster, Thumbnail } from './poster';

const THUMBNAIL_SIZE = 76;
const LEAD_ASPECT_RATIO = 16 / 9;
const DIMMED_IMAGE_OPACITY = 0.55;

type Props = {
  article: { title: string; teaser: string; lang: Language; images: ContentImage[] };
  /** Selects the bundled poster for a missing or failed image. */
  category: string;
  kicker: string;
  caption?: string;
  /** A lead has a full-width image and a larger headline. */
  isLead?: boolean;
  isDimmed?: boolean;
  onPress: () => void;
};

/** A text to read, in a list: kicker, serif headline, teaser and caption. */
export function ArticleRow(props: Props): ReactNode {
  const { article, category, kicker, caption, isLead, isDimmed, onPress } = props;
  const languageLabel = useLanguageLabel(article.lang);
  const [image] = article.images;
  const posterProps = { image, category, opacity: isDimmed ? DIMMED_IMAGE_OPACITY : 1 };

  return (
    <Touchable
      label={joinParts([article.title, kicker, article.teaser, caption, languageLabel], ', ')}
      gap="xs"
      paddingHorizontal="l"
      paddingTop={isLead ? 's' : 'm'}
      paddingBottom="m"
      onPress={onPress}
    >
      {isLead && (
        <Poster
          {...posterProps}
          size="full"
          aspectRatio={LEAD_ASPECT_RATIO}
          marginBottom="s"
          borderRadius="card"
        />
      )}
      <Text variant="kicker" color={isDimmed ? 'textMuted' : 'accent'}>
        {kicker}
      </Text>
      <Row alignItems="flex-start" gap="m">
        <Box flex={1} gap="xs">
          <Text
            variant={isLead ? 'cardHeadline' : 'listHeadline'}
            color={isDimmed ? 'textMuted' : 'text'}
          >
            {article.title}
          </Text>
          {article.teaser ? (
            <Text variant="teaser" numberOfLines={isLead ? 4 : 3}>
              {article.teaser}
            </Text>
          ) : null}
        </Box>
        {image && !isLead && <Thumbnail {...posterProps} width={THUMBNAIL_SIZE} marginTop="xs" />}
      </Row>
      <Row flexWrap="wrap" columnGap="s" rowGap="xs">
        {caption ? (
          <Text variant="caption" flexShrink={1}>
            {caption}
          </Text>
        ) : null}
        <LanguageTag lang={article.lang} />
      </Row>
    </Touchable>
  );
}

export function ArticleRowsSkeleton({ hasLead }: { hasLead?: boolean }): ReactNode {
  return (
    <Skeleton paddingHorizontal="l" paddingTop="s">
      {hasLead && (
        <SkeletonBlock height={undefined} aspectRatio={LEAD_ASPECT_RATIO} borderRadius="card" />
      )}
      {[0, 1, 2, 3].map((index) => (
        <Row key={index} gap="m" paddingVertical="l">
          <Box flex={1} gap="s">
            <SkeletonBlock width="40%" height={10} />
            <SkeletonBlock height={18} />
            <SkeletonBlock width="70%" height={18} />
            <SkeletonBlock width="50%" height={12} />
          </Box>
          <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius="control" />
        </Row>
      ))}
    </Skeleton>
  );
}
