import { createBox, type BoxProps } from '@shopify/restyle';
import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, type Theme } from './theme';

const PressableBox = createBox<Theme, PressableProps>(Pressable);

export type TouchableProps = BoxProps<Theme> &
  Omit<PressableProps, 'style' | 'children' | 'aria-label'> & {
    /** The one label that a screen reader speaks for the whole control. */
    label: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
  };

/** The base of every control: a role, a label, a 44-point target and press feedback. */
export function Touchable({ label, onPressIn, onPressOut, ...props }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const restingOpacity = props.disabled ? 0.4 : 1;
  return (
    <PressableBox
      role="button"
      aria-label={label}
      minHeight={MIN_TOUCH_SIZE}
      minWidth={MIN_TOUCH_SIZE}
      opacity={isPressed ? 0.6 : restingOpacity}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      {...props}
    />
  );
}
