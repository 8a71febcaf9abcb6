import type { ReactNode, Ref } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row, Text } from './primitives';
import { useTheme } from './theme';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  /** "radio" is one of a set, "checkbox" toggles, "menu" opens a sheet, and "action" navigates. */
  kind: 'radio' | 'checkbox' | 'menu' | 'action';
  isSelected: boolean;
  icon?: IconName;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export function Chip({ label, kind, isSelected, icon, onPress, onLayout }: ChipProps): ReactNode {
  const foreground = isSelected ? 'background' : 'text';
  const isButton = kind === 'menu' || kind === 'action';
  return (
    <Touchable
      label={label}
      role={isButton ? 'button' : kind}
      aria-checked={isButton ? undefined : isSelected}
      justifyContent="center"
      onPress={onPress}
      onLayout={onLayout}
    >
      <Row
        gap="xs"
        minHeight={36}
        paddingHorizontal="m"
        borderRadius="full"
        borderWidth={1}
        borderColor={isSelected ? 'text' : 'border'}
        backgroundColor={isSelected ? 'text' : 'surface'}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="control" color={foreground} paddingHorizontal="xxs">
          {label}
        </Text>
        {kind === 'menu' && <Icon name="chevron-down" size={16} color={foreground} />}
      </Row>
    </Touchable>
  );
}

type ChipRowProps = { children: ReactNode; ref?: Ref<ScrollView> };

/** Scrolls from edge to edge, and starts at the gutter. */
export function ChipRow({ children, ref }: ChipRowProps): ReactNode {
  const { spacing } = useTheme();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{
        gap: spacing.s,
        paddingHorizontal: spacing.l,
        paddingVertical: spacing.xs,
      }}
    >
      {children}
    </ScrollView>
  );
}
