import type { ReactNode } from 'react';

import { PageHeadline } from '@/ui/page-headline';
import { Box, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';

import type { ContentSummary } from './content-summary';
import { LanguageTag } from './language-tag';

type Props = { item: ContentSummary; kicker: string; caption?: string };

/** The top of a page to read: kicker, headline, standfirst and caption. */
export function ArticleHeader({ item, kicker, caption }: Props): ReactNode {
  return (
    <Box gap="s" paddingHorizontal="l">
      <Text variant="kicker">{kicker}</Text>
      <PageHeadline title={item.title} />
      {item.teaser ? (
        <Text variant="article" fontSize={18} lineHeight={26} color="textMuted">
          {item.teaser}
        </Text>
      ) : null}
      <Row flexWrap="wrap" columnGap="s" rowGap="xs">
        {caption ? (
          <Text variant="captionStrong" flexShrink={1}>
            {caption}
          </Text>
        ) : null}
        <LanguageTag lang={item.lang} />
      </Row>
    </Box>
  );
}

export function ArticleSkeleton(): ReactNode {
  return (
    <Skeleton padding="l">
      <Box gap="m">
        <SkeletonBlock width="35%" height={10} />
        <SkeletonBlock height={28} />
        <SkeletonBlock width="65%" height={28} />
        <SkeletonBlock height={200} borderRadius="card" />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="80%" />
      </Box>
    </Skeleton>
  );
}
