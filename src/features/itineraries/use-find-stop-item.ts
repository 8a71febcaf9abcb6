import type { ItineraryStop } from '@/api/types';
import type { ContentSummary } from '@/features/content/content-summary';
import { useVisitableItems } from '@/features/content/use-visitable-items';

/** Finds a stop's item in the feed. A stop without one keeps its own name and image. */
export function useFindStopItem(): (stop: ItineraryStop) => ContentSummary | undefined {
  const items = useVisitableItems();
  return ({ placeId }) => (placeId ? items?.get(placeId) : undefined);
}
