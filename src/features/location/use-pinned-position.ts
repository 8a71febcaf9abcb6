import { useState } from 'react';

import type { Point } from '@/lib/geo';

import { useLocation } from './use-location';

type PinnedPosition = { position: Point | undefined; updatePosition: () => void };

/** The user's first known position, held until `updatePosition`, so that a map does not drift. */
export function usePinnedPosition(): PinnedPosition {
  const { position: currentPosition } = useLocation();
  const [position, setPosition] = useState(currentPosition);
  if (!position && currentPosition) setPosition(currentPosition);
  return { position, updatePosition: () => setPosition(currentPosition) };
}
