import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from './primitives';
import { MAX_FONT_SCALES, useTheme } from './theme';

/** The serif's average character width, relative to its font size. */
const CHARACTER_WIDTH = 0.6;
const MIN_FONT_SIZE = 20;
/** Keeps an enlarged title larger than the body text at 200%. */
const MIN_FONT_SCALE_LIMIT = 1.25;

/** A page's title, set smaller if its longest word would otherwise break across two lines. */
export function PageHeadline({ title }: { title: string }): ReactNode {
  const { spacing, textVariants } = useTheme();
  const { fontSize, lineHeight } = textVariants.pageHeadline;
  const lineWidth = useWindowDimensions().width - 2 * spacing.l;
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const fittingSize = Math.floor(lineWidth / (longestWordLength * CHARACTER_WIDTH));
  const size = Math.min(fontSize, Math.max(MIN_FONT_SIZE, fittingSize));
  const maxFontScale = Math.min(
    Math.max(fittingSize / size, MIN_FONT_SCALE_LIMIT),
    MAX_FONT_SCALES.pageHeadline ?? Infinity,
  );
  return (
    <Text
      variant="pageHeadline"
      role="heading"
      fontSize={size}
      lineHeight={lineHeight - fontSize + size}
      maxFontSizeMultiplier={maxFontScale}
      android_hyphenationFrequency="normal"
    >
      {title}
    </Text>
  );
}
