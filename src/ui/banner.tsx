import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Box, Text, type BoxProps } from './primitives';
import { useTheme } from './theme';

const BANNER_COLORS = {
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  accent: { background: 'accentSurface', foreground: 'accent' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
} as const;

type Props = BoxProps & {
  icon: IconName;
  title: string;
  message?: string;
  tone?: keyof typeof BANNER_COLORS;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
};

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  ...props
}: Props): ReactNode {
  const { background, foreground } = BANNER_COLORS[tone];
  const titleLineHeight =
    useTheme().textVariants.controlStrong.lineHeight * useWindowDimensions().fontScale;
  return (
    <Box
      flexDirection="row"
      gap="m"
      padding="m"
      paddingBottom={action ? 'none' : 'm'}
      borderRadius="card"
      backgroundColor={background}
      {...props}
    >
      <Box height={titleLineHeight} justifyContent="center">
        <Icon name={icon} size={20} color={foreground} />
      </Box>
      <Box flex={1} alignItems="flex-start">
        <Text variant="controlStrong">{title}</Text>
        {message ? <Text variant="caption">{message}</Text> : null}
        {action && <Button variant="text" size="small" justifyContent="flex-start" {...action} />}
      </Box>
    </Box>
  );
}
