import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';

import { Box, type BoxProps } from './primitives';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function SkeletonBlock(props: BoxProps): ReactNode {
  return <Box height={14} borderRadius="badge" backgroundColor="surfaceMuted" {...props} />;
}

type SkeletonProps = BoxProps & {
  /** How often `children` is repeated. */
  count?: number;
};

/** A loading state. Compose its children from SkeletonBlock in the shape of the content. */
export function Skeleton({ count = 1, children, ...props }: SkeletonProps): ReactNode {
  const t = useStrings(commonStrings);
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={isMotionReduced ? undefined : PULSE}
    >
      <Box {...props}>
        {Array.from({ length: count }, (_, index) => (
          <Box key={index}>{children}</Box>
        ))}
      </Box>
    </Animated.View>
  );
}
