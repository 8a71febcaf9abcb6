import type { ReactNode } from 'react';

import { Box } from '../primitives';

/** Google's terms require its logo, in the bottom left corner, to stay visible. */
const LOGO_HEIGHT = 36;

/** A bottom padding that fits a pin, and keeps the logo and the footer low. */
export const MAP_BOTTOM_MARGIN = 16;

type Props = {
  /** The map's `padding.bottom`. */
  bottom: number;
  children: ReactNode;
};

/** Stacks controls and a preview card at the bottom of a map, clear of the provider's logo. */
export function MapFooter({ bottom, children }: Props): ReactNode {
  return (
    <Box
      position="absolute"
      left={12}
      right={12}
      bottom={bottom + LOGO_HEIGHT}
      gap="m"
      pointerEvents="box-none"
    >
      {children}
    </Box>
  );
}
