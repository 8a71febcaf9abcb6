import { getDistanceMeters, hasPosition, type Point } from '@/lib/geo';

import type { ContentSummary } from './content-summary';

/** In metres. Undefined unless both the item and the user have a position. */
export function getDistanceFromUser(item: ContentSummary, position?: Point): number | undefined {
  return position && hasPosition(item) ? getDistanceMeters(position, item) : undefined;
}
