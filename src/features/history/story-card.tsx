import type { ReactNode } from 'react';

import { getDistanceFromUser } from '@/features/content/content-distance';
import type { ContentSummary } from '@/features/content/content-summary';
import { LanguageTag, useLanguageLabel } from '@/features/content/language-tag';
import { Poster, Thumbnail } from '@/features/content/poster';
import { useLocation } from '@/features/location/use-location';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDistance, joinParts } from '@/lib/format';
import { Box, CARD_PROPS, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import { formatYears } from './eras';
import { historyStrings } from './history.i18n';

const THUMBNAIL_SIZE = 76;

type Props = {
  story: ContentSummary;
  /** A featured story has a full-width cover and its teaser. */
  isFeatured?: boolean;
  /** Precedes the years, such as "Next". */
  prefix?: string;
  onPress: () => void;
};

export function StoryCard({ story, isFeatured, prefix, onPress }: Props): ReactNode {
  const t = useStrings(historyStrings);
  const language = useLanguage();
  const languageLabel = useLanguageLabel(story.lang);
  const distanceMeters = getDistanceFromUser(story, useLocation().position);
  const placeCount = story.linkedPlaceIds?.length ?? 0;
  const kicker = joinParts([prefix, formatYears(story)]);
  const caption = joinParts([
    t('readingTime', { count: story.readingMinutes }),
    distanceMeters === undefined
      ? placeCount > 0 && t('placeCount', { count: placeCount })
      : formatDistance(distanceMeters, language),
  ]);
  const posterProps = { image: story.images[0], category: story.category };

  return (
    <Touchable
      {...CARD_PROPS}
      label={joinParts([story.title, kicker, caption, languageLabel], ', ')}
      flexGrow={1}
      borderColor="border"
      flexDirection={isFeatured ? 'column' : 'row'}
      alignItems={isFeatured ? 'stretch' : 'center'}
      onPress={onPress}
    >
      {isFeatured && <Poster {...posterProps} size="full" aspectRatio={5 / 3} />}
      {!isFeatured && (
        <Thumbnail {...posterProps} width={THUMBNAIL_SIZE} margin="s" marginRight="none" />
      )}
      <Box
        flexShrink={1}
        gap={isFeatured ? 'xs' : 'xxs'}
        paddingHorizontal="m"
        paddingVertical={isFeatured ? 'm' : 's'}
      >
        <Text variant="kicker">{kicker}</Text>
        <Text variant={isFeatured ? 'cardHeadline' : 'listHeadline'}>{story.title}</Text>
        {isFeatured && <Text variant="teaser">{story.teaser}</Text>}
        <Text variant="caption">{caption}</Text>
        <LanguageTag lang={story.lang} />
      </Box>
    </Touchable>
  );
}
