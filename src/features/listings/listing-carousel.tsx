import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { getDistrictName, useTaxonomyLabel } from '@/features/content/content-labels';
import { getItemType } from '@/features/content/content-summary';
import { useLanguageLabel } from '@/features/content/language-tag';
import { PosterCard } from '@/features/content/poster-card';
import { joinParts } from '@/lib/format';
import { Carousel } from '@/ui/carousel';

import type { ListingRow } from './listing-sections';

const CARD_WIDTH_FRACTION = 0.72;
const MAX_CARD_WIDTH_FRACTION = 0.86;
const MAX_CARD_WIDTH = 340;

type CardProps = ListingRow & { width: number; onPress: () => void };

function ListingCard({ item, scheduleLine, width, onPress }: CardProps): ReactNode {
  const getLabel = useTaxonomyLabel();
  const languageLabel = useLanguageLabel(item.lang);
  return (
    <PosterCard
      image={item.images[0]}
      category={item.category}
      width={width}
      aspectRatio={5 / 3}
      kicker={joinParts([
        getLabel(getItemType(item)),
        item.tags.includes('free') && getLabel('free'),
      ])}
      title={item.title}
      details={[
        scheduleLine?.text || item.teaser,
        joinParts([getDistrictName(item.district), languageLabel]),
      ]}
      onPress={onPress}
    />
  );
}

type Props = { rows: ListingRow[]; onOpen: (id: string) => void };

export function ListingCarousel({ rows, onOpen }: Props): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const fraction = Math.min(CARD_WIDTH_FRACTION * fontScale, MAX_CARD_WIDTH_FRACTION);
  const width = Math.min(Math.round(windowWidth * fraction), MAX_CARD_WIDTH);
  return (
    <Carousel cardWidth={width}>
      {rows.map((row) => (
        <ListingCard key={row.item.id} {...row} width={width} onPress={() => onOpen(row.item.id)} />
      ))}
    </Carousel>
  );
}
