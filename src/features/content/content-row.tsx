import type { ReactNode } from 'react';

import { useLanguage } from '@/i18n/i18n';
import { formatDistance, joinParts } from '@/lib/format';
import { Box, Row, Text } from '@/ui/primitives';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Touchable } from '@/ui/touchable';

import { getDistrictName, useTaxonomyLabel } from './content-labels';
import { getItemType, type ContentSummary } from './content-summary';
import { LanguageTag, useLanguageLabel } from './language-tag';
import { Thumbnail } from './poster';
import {
  formatScheduleLine,
  ScheduleText,
  useDescribeSchedule,
  type ScheduleLine,
} from './schedule-line';

const THUMBNAIL_SIZE = 84;

type Props = {
  item: ContentSummary;
  distanceMeters?: number;
  /** Replaces the item's dates or current opening state. */
  scheduleLine?: ScheduleLine;
  /** A separate control or a chevron after the text. */
  trailing?: ReactNode;
  onPress: () => void;
};

/** An item in a list or a map's preview card. */
export function ContentRow({
  item,
  distanceMeters,
  scheduleLine,
  trailing,
  onPress,
}: Props): ReactNode {
  const language = useLanguage();
  const getLabel = useTaxonomyLabel();
  const describeSchedule = useDescribeSchedule();
  const languageLabel = useLanguageLabel(item.lang);

  const kicker = joinParts([getLabel(getItemType(item)), item.year?.toString()]);
  const schedule = scheduleLine ?? describeSchedule(item);
  const caption = joinParts([
    getDistrictName(item.district),
    distanceMeters !== undefined && formatDistance(distanceMeters, language),
    item.tags.includes('free') && getLabel('free'),
  ]);

  return (
    <Row paddingLeft="l" paddingRight={trailing ? 'xs' : 'l'}>
      <Touchable
        label={joinParts(
          [item.title, kicker, formatScheduleLine(schedule), caption, languageLabel],
          ', ',
        )}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="m"
        paddingVertical="s"
        onPress={onPress}
      >
        <Thumbnail image={item.images[0]} category={item.category} width={THUMBNAIL_SIZE} />
        <Box flex={1} gap="xxs">
          <Text variant="kicker">{kicker}</Text>
          <Text variant="bodyStrong" lineHeight={20}>
            {item.title}
          </Text>
          <ScheduleText line={schedule} />
          {caption ? <Text variant="caption">{caption}</Text> : null}
          <LanguageTag lang={item.lang} />
        </Box>
      </Touchable>
      {trailing}
    </Row>
  );
}

export function ContentRowsSkeleton(): ReactNode {
  return (
    <Skeleton count={7}>
      <Row gap="m" paddingHorizontal="l" paddingVertical="s">
        <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius="control" />
        <Box flex={1} gap="s">
          <SkeletonBlock width="30%" height={10} />
          <SkeletonBlock width="80%" height={16} />
          <SkeletonBlock width="55%" height={12} />
        </Box>
      </Row>
    </Skeleton>
  );
}
