import type { BottomSheetBackgroundProps, BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { Box } from './primitives';
import { FLOATING_SHADOW, MOTION_MS } from './theme';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <Box
      pointerEvents="none"
      backgroundColor="surface"
      borderTopLeftRadius="sheet"
      borderTopRightRadius="sheet"
      style={[style, FLOATING_SHADOW]}
    />
  );
}

function SheetHandle(): ReactNode {
  return (
    <Box alignItems="center" paddingVertical="s">
      <Box width={36} height={4} borderRadius="full" backgroundColor="textMuted" opacity={0.5} />
    </Box>
  );
}

/** Shared by all sheets. The library's own parts announce themselves in English only. */
export const SHEET_CHROME = {
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  animationConfigs: { duration: MOTION_MS + 50 },
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
} satisfies Partial<BottomSheetProps>;
