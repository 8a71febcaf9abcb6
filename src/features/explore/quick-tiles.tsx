import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/ui/icon';
import { Box, CARD_PROPS, Text } from '@/ui/primitives';
import type { ThemeColor } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** Below this width, divided by the font scale, four labels do not fit side by side. */
const MIN_SINGLE_ROW_WIDTH = 360;

type Tile = { label: string; icon: IconName; color: ThemeColor; onPress: () => void };

export function QuickTiles({ tiles }: { tiles: Tile[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const isLabelBeside = !isSingleRow && fontScale <= 1.3;
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      {tiles.map(({ label, icon, color, onPress }) => (
        <Touchable
          {...CARD_PROPS}
          key={label}
          label={label}
          flexGrow={1}
          flexBasis={isSingleRow ? '20%' : '40%'}
          flexDirection={isLabelBeside ? 'row' : 'column'}
          alignItems="center"
          gap="s"
          paddingVertical={isLabelBeside ? 's' : 'm'}
          paddingHorizontal={isLabelBeside ? 's' : 'xxs'}
          onPress={onPress}
        >
          <Box padding="s" borderRadius="full" backgroundColor={color}>
            <Icon name={icon} size={20} color="white" />
          </Box>
          <Text
            variant="control"
            fontSize={13}
            lineHeight={16}
            textAlign={isLabelBeside ? 'left' : 'center'}
            flexShrink={1}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Box>
  );
}
