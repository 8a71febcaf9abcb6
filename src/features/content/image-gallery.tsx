import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ContentImage } from '@/api/types';
import { useStrings } from '@/i18n/i18n';
import { Box, Row, type BoxProps } from '@/ui/primitives';
import { Tag } from '@/ui/tag';

import { contentStrings } from './content.i18n';
import { Poster } from './poster';

type Props = BoxProps & {
  images: ContentImage[];
  /** Selects the bundled poster if there is no image. */
  category: string;
  /** The height of the bottom edge that other content covers. */
  coveredHeight?: number;
};

/** Paged images with their credit. The caller sets a `height` or an `aspectRatio`. */
export function ImageGallery({ images, category, coveredHeight = 0, ...props }: Props): ReactNode {
  const t = useStrings(contentStrings);
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const credit = images[pageIndex]?.credit;
  const isPaged = images.length > 1 && pageWidth > 0;

  return (
    <Box
      overflow="hidden"
      onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width)}
      {...props}
    >
      {isPaged ? (
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => {
            const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
            setPageIndex(Math.max(0, Math.min(index, images.length - 1)));
          }}
        >
          {images.map((image) => (
            <Poster
              key={image.url}
              image={image}
              category={category}
              size="full"
              width={pageWidth}
              height="100%"
            />
          ))}
        </ScrollView>
      ) : (
        <Poster image={images[0]} category={category} size="full" flex={1} />
      )}
      <Row
        position="absolute"
        left={16}
        right={16}
        bottom={coveredHeight + 8}
        alignItems="flex-end"
        gap="s"
        pointerEvents="none"
      >
        <Box flex={1} alignItems="flex-start">
          {credit ? <Tag label={t('imageCredit', { credit })} /> : null}
        </Box>
        {isPaged && <Tag label={t('imagePage', { page: pageIndex + 1, total: images.length })} />}
      </Row>
    </Box>
  );
}
