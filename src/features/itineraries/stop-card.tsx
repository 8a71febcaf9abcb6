import type { ReactNode } from 'react';

import type { ContentImage, ItineraryStop } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatClock } from '@/lib/berlin-time';
import { formatDuration, joinParts } from '@/lib/format';
import { IconText } from '@/ui/icon-text';
import { Box, Card, Row, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import { itineraryStrings } from './itineraries.i18n';
import { StopThumbnail } from './stop-thumbnail';

const THUMBNAIL_SIZE = 56;

type Props = {
  stop: ItineraryStop & { image?: ContentImage };
  /** The stop's item in the feed. */
  item: ContentSummary | undefined;
  index: number;
  arrival?: number;
  warning?: string;
  note?: string;
  /** A separate control or a chevron. */
  trailing: ReactNode;
  onPress: () => void;
};

export function StopCard(props: Props): ReactNode {
  const { stop, item, index, arrival, warning, note, trailing, onPress } = props;
  const t = useStrings(itineraryStrings);
  const language = useLanguage();
  const times = joinParts([
    arrival !== undefined && formatClock(arrival),
    t('stay', { duration: formatDuration(stop.stayMinutes, language) }),
  ]);

  return (
    <Card>
      <Row paddingRight="xs">
        <Touchable
          label={joinParts([String(index + 1), stop.name, times, warning], ', ')}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="m"
          padding="s"
          paddingRight="none"
          onPress={onPress}
        >
          <StopThumbnail
            image={item?.images[0] ?? stop.image}
            category={item?.category}
            size={THUMBNAIL_SIZE}
          />
          <Box flex={1} gap="xxs">
            <Row gap="s" alignItems="flex-start">
              <Text variant="bodyStrong" lineHeight={20} color="accent">
                {index + 1}
              </Text>
              <Text variant="bodyStrong" lineHeight={20} flex={1}>
                {stop.name}
              </Text>
            </Row>
            <Text variant="caption">{times}</Text>
            {warning ? (
              <IconText icon="clock-alert-outline" color="warning" text={warning} />
            ) : null}
          </Box>
        </Touchable>
        {trailing}
      </Row>
      {note ? (
        <Text variant="teaser" paddingHorizontal="m" paddingBottom="m">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
