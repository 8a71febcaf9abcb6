import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ContentImage } from '@/api/types';
import { useServices } from '@/services/services';
import { Box, type BoxProps } from '@/ui/primitives';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { getFallbackPoster } from './fallback-posters';

type Props = BoxProps & {
  image: ContentImage | undefined;
  /** Selects the bundled poster for a missing or failed image. */
  category: string;
  size: 'thumbnail' | 'full';
};

/**
 * An item's image, cropped to the box. Offline, the other size is used if only that is cached.
 * A failed image is loaded again on reconnect.
 */
export function Poster({ image, category, size, children, ...boxProps }: Props): ReactNode {
  const { feed } = useServices();
  const [failedPaths, setFailedPaths] = useState<string[]>([]);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && setFailedPaths([])), []);
  const paths =
    size === 'full' ? [image?.url, image?.thumbnailUrl] : [image?.thumbnailUrl, image?.url];
  const path = paths.find((candidate) => candidate && !failedPaths.includes(candidate));

  return (
    <Box overflow="hidden" backgroundColor="surfaceMuted" {...boxProps}>
      <Image
        source={path ? feed.resolveImageUrl(path) : getFallbackPoster(category)}
        recyclingKey={path ?? category}
        accessibilityLabel={image?.alt ?? ''}
        accessible={Boolean(image?.alt)}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
        onError={() => path && setFailedPaths([...failedPaths, path])}
      />
      {children}
    </Box>
  );
}

type ThumbnailProps = Omit<Props, 'size'> & { width: number };

/** A square image beside a row's text. Large text takes its room. */
export function Thumbnail(props: ThumbnailProps): ReactNode {
  if (useIsLargeText()) return null;
  return <Poster size="thumbnail" height={props.width} borderRadius="control" {...props} />;
}
