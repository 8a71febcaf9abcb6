import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Box } from './primitives';
import type { ThemeColor } from './theme';

type Props = { icon: IconName; color: ThemeColor; size: number };

/** Replaces the thumbnail of something that has no image. */
export function IconTile({ icon, color, size }: Props): ReactNode {
  return (
    <Box
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="control"
      backgroundColor={color}
    >
      <Icon name={icon} size={size * 0.45} color="posterPaper" />
    </Box>
  );
}
