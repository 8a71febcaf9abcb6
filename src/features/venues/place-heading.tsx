import type { ReactNode } from 'react';

import { getDistanceFromUser } from '@/features/content/content-distance';
import { getDistrictName, useTaxonomyLabel } from '@/features/content/content-labels';
import { getItemType, type ContentSummary } from '@/features/content/content-summary';
import { LanguageTag } from '@/features/content/language-tag';
import { useDescribeSchedule } from '@/features/content/schedule-line';
import { useLocation } from '@/features/location/use-location';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { formatDistance, joinParts } from '@/lib/format';
import { PageHeadline } from '@/ui/page-headline';
import { Box, Row, Text } from '@/ui/primitives';
import { Tag } from '@/ui/tag';

import { venuesStrings } from './venues.i18n';

export function PlaceHeading({ item }: { item: ContentSummary }): ReactNode {
  const t = useStrings(venuesStrings);
  const language = useLanguage();
  const getLabel = useTaxonomyLabel();
  const { status, statusColor, text } = useDescribeSchedule()(item);
  const distanceMeters = getDistanceFromUser(item, useLocation().position);
  const distance =
    distanceMeters !== undefined &&
    t('away', { distance: formatDistance(distanceMeters, language) });

  return (
    <Box gap="xs">
      <Text variant="kicker">
        {joinParts([getLabel(getItemType(item)), getDistrictName(item.district)])}
      </Text>
      <PageHeadline title={item.title} />
      {status || text || distance ? (
        <Text variant="teaser">
          {status ? (
            <Text variant="bodyStrong" fontSize={15} color={statusColor}>
              {status}
            </Text>
          ) : null}
          {status && text ? ' ' : null}
          {text}
          {(status || text) && distance ? ' · ' : null}
          {distance}
        </Text>
      ) : null}
      <Row flexWrap="wrap" gap="xs" marginTop="xs">
        {item.tags.map((tag) => (
          <Tag key={tag} label={getLabel(tag)} />
        ))}
        <LanguageTag lang={item.lang} />
      </Row>
    </Box>
  );
}
