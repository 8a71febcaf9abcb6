import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from './primitives';
import { useTheme } from './theme';

/** The serif's average character width, relative to its font size. */
const CHARACTER_WIDTH = 0.6;
const MIN_FONT_SIZE = 20;

/** A page's title, set smaller if its longest word would otherwise break across two lines. */
export function PageHeadline({ title }: { title: string }): ReactNode {
  const { spacing, textVariants } = useTheme();
  const { fontSize, lineHeight } = textVariants.pageHeadline;
  const lineWidth = useWindowDimensions().width - 2 * spacing.l;
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const fittingSize = Math.floor(lineWidth / (longestWordLength * CHARACTER_WIDTH));
  const size = Math.min(fontSize, Math.max(MIN_FONT_SIZE, fittingSize));
  return (
    <Text
      variant="pageHeadline"
      role="heading"
      fontSize={size}
      lineHeight={lineHeight - fontSize + size}
      android_hyphenationFrequency="normal"
    >
      {title}
    </Text>
  );
}
