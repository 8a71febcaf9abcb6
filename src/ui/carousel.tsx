import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useTheme } from './theme';

type Props = { cardWidth: number; children: ReactNode };

/** A few cards of equal width and height that scroll sideways and snap to the gutter. */
export function Carousel({ cardWidth, children }: Props): ReactNode {
  const { spacing } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.m}
      decelerationRate="fast"
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ gap: spacing.m, paddingHorizontal: spacing.l }}
    >
      {children}
    </ScrollView>
  );
}
