import type { ReactNode } from 'react';

import type { ContentImage } from '@/api/types';
import { joinParts } from '@/lib/format';
import { Box, CARD_PROPS, Text } from '@/ui/primitives';
import { Touchable } from '@/ui/touchable';

import { Poster } from './poster';

type Props = {
  image: ContentImage | undefined;
  /** Selects the bundled poster for a missing image. */
  category: string;
  width: number;
  aspectRatio: number;
  kicker: string;
  title: string;
  /** One caption line each; empty ones are left out. */
  details: (string | undefined)[];
  onPress: () => void;
};

/** A card for a Carousel: a poster above a serif title. */
export function PosterCard(props: Props): ReactNode {
  const { image, category, width, aspectRatio, kicker, title, details, onPress } = props;
  return (
    <Touchable
      {...CARD_PROPS}
      label={joinParts([title, kicker, ...details], ', ')}
      width={width}
      onPress={onPress}
    >
      <Poster image={image} category={category} size="full" aspectRatio={aspectRatio} />
      <Box padding="m" gap="xxs">
        <Text variant="kicker">{kicker}</Text>
        <Text variant="listHeadline" marginBottom="xxs">
          {title}
        </Text>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="caption">
            {detail}
          </Text>
        ))}
      </Box>
    </Touchable>
  );
}
