import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from './icon';
import { Box, Text } from './primitives';
import type { ThemeColor } from './theme';

type Props = { icon: IconName; text: string; color?: ThemeColor; numberOfLines?: number };

/** A caption with a leading icon. */
export function IconText({ icon, text, color = 'textMuted', numberOfLines }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Box flexDirection="row" gap="xs" flexShrink={1}>
      <Box style={{ paddingTop: 2 * fontScale }}>
        <Icon name={icon} size={15 * fontScale} color={color} />
      </Box>
      <Text variant="caption" color={color} flexShrink={1} numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Box>
  );
}
