import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Box } from '../primitives';
import { FLOATING_SHADOW, MOTION_MS } from '../theme';

/** With large text the card scrolls, so that the map stays visible. */
const MAX_HEIGHT_FRACTION = 0.42;

/** The card for the selected pin. It belongs in a MapFooter. */
export function PreviewCard({ children }: { children: ReactNode }): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <Animated.View entering={FadeInDown.duration(MOTION_MS)}>
      <Box
        paddingVertical="xs"
        borderRadius="card"
        backgroundColor="surface"
        style={FLOATING_SHADOW}
      >
        <ScrollView style={{ maxHeight }} alwaysBounceVertical={false}>
          {children}
        </ScrollView>
      </Box>
    </Animated.View>
  );
}
