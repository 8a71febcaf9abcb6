import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './primitives';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, useTheme, type ThemeColor } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'accent' },
  text: { background: 'transparent', foreground: 'accent' },
} as const;

type ButtonProps = Omit<TouchableProps, 'children'> & {
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  variant?: keyof typeof BUTTON_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isBusy?: boolean;
};

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    spokenLabel,
    variant = 'primary',
    size = 'regular',
    icon,
    isBusy,
    ...rest
  } = props;
  const { background, foreground } = BUTTON_COLORS[variant];
  const theme = useTheme();
  const isSmall = size === 'small';
  const paddingHorizontal = isSmall ? 'm' : 'l';
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={isBusy}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={isSmall ? 'xs' : 's'}
      minHeight={isSmall ? MIN_TOUCH_SIZE : 48}
      paddingHorizontal={variant === 'text' ? 'none' : paddingHorizontal}
      paddingVertical="s"
      borderRadius="control"
      backgroundColor={background}
      {...rest}
    >
      {isBusy && <ActivityIndicator color={theme.colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />}
      <Text
        variant={isSmall ? 'controlStrong' : 'bodyStrong'}
        color={foreground}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const ICON_BUTTON_BACKGROUNDS = {
  plain: 'transparent',
  filled: 'surfaceMuted',
  floating: 'surface',
} as const;

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  color?: ThemeColor;
  variant?: keyof typeof ICON_BUTTON_BACKGROUNDS;
};

export function IconButton({
  icon,
  color,
  variant = 'plain',
  ...props
}: IconButtonProps): ReactNode {
  const size = variant === 'filled' ? 48 : MIN_TOUCH_SIZE;
  return (
    <Touchable
      minWidth={size}
      minHeight={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="control"
      backgroundColor={ICON_BUTTON_BACKGROUNDS[variant]}
      style={variant === 'floating' && FLOATING_SHADOW}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
