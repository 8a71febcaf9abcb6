import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useContentSummaries } from '@/features/content/content-queries';
import { EXPLORE_CATEGORIES, type ContentSection } from '@/features/content/content-sections';
import { Poster } from '@/features/content/poster';
import { listingsStrings, sectionStrings } from '@/features/listings/listings.i18n';
import { useStrings } from '@/i18n/i18n';
import { groupBy } from '@/lib/collections';
import { joinParts } from '@/lib/format';
import { Box, Text } from '@/ui/primitives';
import { SectionHeadline } from '@/ui/section-headline';
import { Touchable } from '@/ui/touchable';

import { exploreStrings } from './explore.i18n';

const CATEGORIES = [...EXPLORE_CATEGORIES, 'culture'] as const;
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function CategoriesSection({
  onOpen,
}: {
  onOpen: (section: ContentSection) => void;
}): ReactNode {
  const t = useStrings(exploreStrings);
  const tListings = useStrings(listingsStrings);
  const tSection = useStrings(sectionStrings);
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;
  const venuesByCategory = groupBy(useContentSummaries('venue') ?? [], (venue) => venue.category);

  return (
    <Box marginTop="s">
      <SectionHeadline title={t('categories')} />
      <Box
        flexDirection="row"
        flexWrap="wrap"
        columnGap="m"
        rowGap="l"
        paddingHorizontal="l"
        paddingTop="xs"
      >
        {CATEGORIES.map((category) => {
          const count = venuesByCategory.get(category)?.length;
          const caption = count !== undefined && tListings('placeCount', { count });
          return (
            <Touchable
              key={category}
              label={joinParts([tSection(category), caption], ', ')}
              flexGrow={1}
              flexBasis={hasTwoColumns ? '40%' : '100%'}
              onPress={() => onOpen(category)}
            >
              <Poster
                image={undefined}
                category={category === 'historic_place' ? 'landmark' : category}
                size="full"
                aspectRatio={3 / 2}
                borderRadius="card"
                marginBottom="s"
              />
              <Text variant="bodyStrong" fontSize={15} lineHeight={20}>
                {tSection(category)}
              </Text>
              {caption ? <Text variant="caption">{caption}</Text> : null}
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}
