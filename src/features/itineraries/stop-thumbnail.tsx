import type { ReactNode } from 'react';

import type { ContentImage } from '@/api/types';
import { Thumbnail } from '@/features/content/poster';
import { IconTile } from '@/ui/icon-tile';
import { useIsLargeText } from '@/ui/use-is-large-text';

type Props = { image: ContentImage | undefined; category?: string; size: number };

/** A station or an address has neither an image nor a category, and gets a pin. */
export function StopThumbnail({ image, category, size }: Props): ReactNode {
  if (useIsLargeText()) return null;
  if (!image && !category) return <IconTile icon="map-marker" color="posterNavy" size={size} />;
  return <Thumbnail image={image} category={category ?? 'city'} width={size} />;
}
