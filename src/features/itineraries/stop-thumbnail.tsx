import type { ReactNode } from 'react';

import type { ContentImage } from '@/api/types';
import { Poster } from '@/features/content/poster';
import { IconTile } from '@/ui/icon-tile';

type Props = { image: ContentImage | undefined; category?: string; size: number };

/** A station or an address has neither an image nor a category, and gets a pin. */
export function StopThumbnail({ image, category, size }: Props): ReactNode {
  if (!image && !category) return <IconTile icon="map-marker" color="posterNavy" size={size} />;
  return (
    <Poster
      image={image}
      category={category ?? 'city'}
      size="thumbnail"
      width={size}
      height={size}
      borderRadius="control"
    />
  );
}
