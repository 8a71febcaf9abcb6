import { useState } from 'react';

import { useIsInForeground } from '@/lib/connectivity';
import { getDistanceMeters, type Point } from '@/lib/geo';

import { useLocation } from './use-location';

const MIN_RELOCATION_METERS = 150;

type PinnedPosition = { position: Point | undefined; updatePosition: () => void };

/**
 * The user's first known position, so that a map does not drift. It changes on `updatePosition`,
 * and if the first position after the background is more than MIN_RELOCATION_METERS away.
 */
export function usePinnedPosition(): PinnedPosition {
  const { position: currentPosition } = useLocation();
  const isInForeground = useIsInForeground();
  const [position, setPosition] = useState(currentPosition);
  const [isRelocating, setIsRelocating] = useState(false);

  if (!position && currentPosition) setPosition(currentPosition);
  if (!isInForeground && !isRelocating) setIsRelocating(true);
  if (isInForeground && isRelocating && position && currentPosition) {
    setIsRelocating(false);
    const hasMoved = getDistanceMeters(position, currentPosition) > MIN_RELOCATION_METERS;
    if (hasMoved) setPosition(currentPosition);
  }
  return { position, updatePosition: () => setPosition(currentPosition) };
}
