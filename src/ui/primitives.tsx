import { createBox, createText } from '@shopify/restyle';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_FONT_SCALES, type Theme } from './theme';

export const Box = createBox<Theme>();
const ThemedText = createText<Theme>();

export type BoxProps = ComponentProps<typeof Box>;

export function Text(props: ComponentProps<typeof ThemedText>): ReactNode {
  const maxScale = typeof props.variant === 'string' ? MAX_FONT_SCALES[props.variant] : undefined;
  return <ThemedText maxFontSizeMultiplier={maxScale} {...props} />;
}

export function Row(props: BoxProps): ReactNode {
  return <Box flexDirection="row" alignItems="center" {...props} />;
}

export function Divider(props: BoxProps): ReactNode {
  return <Box height={StyleSheet.hairlineWidth} backgroundColor="border" {...props} />;
}

export const CARD_PROPS = {
  backgroundColor: 'surface',
  borderColor: 'cardBorder',
  borderWidth: 1,
  borderRadius: 'card',
  overflow: 'hidden',
} as const;

export function Card(props: BoxProps): ReactNode {
  return <Box {...CARD_PROPS} {...props} />;
}
