import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Box } from '../primitives';
import { FLOATING_SHADOW, MOTION_MS } from '../theme';

/** The card for the selected pin. It belongs in a MapFooter. */
export function PreviewCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Animated.View entering={FadeInDown.duration(MOTION_MS)}>
      <Box
        paddingVertical="xs"
        borderRadius="card"
        backgroundColor="surface"
        style={FLOATING_SHADOW}
      >
        {children}
      </Box>
    </Animated.View>
  );
}
