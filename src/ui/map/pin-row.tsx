import type { ReactNode } from 'react';

import { Icon, type IconName } from '../icon';
import { Box, Divider, Row, Text } from '../primitives';
import { Skeleton, SkeletonBlock } from '../skeleton';
import { useTheme, type ThemeColor } from '../theme';
import { Touchable } from '../touchable';

const SYMBOL_SIZE = 36;

type Props = {
  icon: IconName;
  color: ThemeColor;
  title: string;
  /** The spoken form of the title and of `children`. */
  label: string;
  /** Caption lines. */
  children: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
};

/** A pin's counterpart in a list, with the same symbol and colour. */
export function PinRow({
  icon,
  color,
  title,
  label,
  children,
  trailing,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      label={label}
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={60}
      paddingHorizontal="l"
      paddingVertical="s"
      onPress={onPress}
    >
      <Box
        width={SYMBOL_SIZE}
        height={SYMBOL_SIZE}
        alignItems="center"
        justifyContent="center"
        borderRadius="full"
        backgroundColor={color}
      >
        <Icon name={icon} size={18} color="white" />
      </Box>
      <Box flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        {children}
      </Box>
      {trailing ?? <Icon name="chevron-right" size={20} color="textMuted" />}
    </Touchable>
  );
}

export function PinRowSeparator(): ReactNode {
  const { spacing } = useTheme();
  return <Divider style={{ marginLeft: spacing.l + SYMBOL_SIZE + spacing.m }} />;
}

export function PinRowsSkeleton(): ReactNode {
  return (
    <Skeleton count={5}>
      <Row gap="m" paddingHorizontal="l" paddingVertical="m">
        <SkeletonBlock width={SYMBOL_SIZE} height={SYMBOL_SIZE} borderRadius="full" />
        <Box flex={1} gap="s">
          <SkeletonBlock width="55%" height={16} />
          <SkeletonBlock width="75%" height={12} />
        </Box>
      </Row>
    </Skeleton>
  );
}
