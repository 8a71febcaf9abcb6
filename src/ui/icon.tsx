import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useTheme, type ThemeColor } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: ThemeColor };

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const theme = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={theme.colors[color]} aria-hidden />;
}
