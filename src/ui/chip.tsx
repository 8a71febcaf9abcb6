import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon, type IconName } from './icon';
import { Row, Text } from './primitives';
import { useTheme } from './theme';
import { Touchable } from './touchable';

/** Tells the row where the selected chip is. */
const SelectionContext = createContext<((layout?: LayoutRectangle) => void) | undefined>(undefined);

type ChipProps = {
  label: string;
  /** "radio" is one of a set, "checkbox" toggles, "menu" opens a sheet, and "action" navigates. */
  kind: 'radio' | 'checkbox' | 'menu' | 'action';
  isSelected: boolean;
  icon?: IconName;
  onPress: () => void;
};

export function Chip({ label, kind, isSelected, icon, onPress }: ChipProps): ReactNode {
  const foreground = isSelected ? 'background' : 'text';
  const isButton = kind === 'menu' || kind === 'action';
  const setSelectedLayout = use(SelectionContext);
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (kind === 'radio' && isSelected) setSelectedLayout?.(layout);
  }, [kind, isSelected, layout, setSelectedLayout]);

  return (
    <Touchable
      label={label}
      role={isButton ? 'button' : kind}
      aria-checked={isButton ? undefined : isSelected}
      justifyContent="center"
      onPress={onPress}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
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

/** Scrolls from edge to edge, and keeps the selected "radio" chip in view. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const { spacing } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const ref = useRef<ScrollView>(null);
  const [selectedLayout, setSelectedLayout] = useState<LayoutRectangle>();
  const { x = 0, width = 0 } = selectedLayout ?? {};
  const offset = x + width <= windowWidth ? 0 : x + (width - windowWidth) / 2;

  useEffect(() => {
    ref.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, isMotionReduced]);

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
      <SelectionContext value={setSelectedLayout}>{children}</SelectionContext>
    </ScrollView>
  );
}
