import { useState } from 'react';

import type { Point } from '@/lib/geo';

import { useLocation } from './use-location';

type PinnedPosition = { position: Point | undefined; updatePosition: () => void };

/** The user's first known position, held until `updatePosition`, so that a map does not drift. */
export function usePinnedPosition(): PinnedPosition {
  const { status, position: currentPosition } = useLocation();
  const [position, setPosition] = useState(currentPosition);
  if (!position && currentPosition) setPosition(currentPosition);
  if (position && status === 'locating') setPosition(undefined);
  return { position, updatePosition: () => setPosition(currentPosition) };
}
