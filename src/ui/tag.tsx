import type { ReactNode } from 'react';

import { Box, Text } from './primitives';

const TAG_COLORS = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  accent: { background: 'accentSurface', foreground: 'accent' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
} as const;

type Props = { label: string; tone?: keyof typeof TAG_COLORS };

export function Tag({ label, tone = 'neutral' }: Props): ReactNode {
  const { background, foreground } = TAG_COLORS[tone];
  return (
    <Box
      backgroundColor={background}
      borderRadius="badge"
      paddingHorizontal="s"
      paddingVertical="xxs"
    >
      <Text variant="captionStrong" fontSize={12} color={foreground}>
        {label}
      </Text>
    </Box>
  );
}
