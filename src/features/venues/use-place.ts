import { useContentDetail } from '@/features/content/content-queries';
import type { ContentDetail } from '@/features/content/content-summary';
import { getSourceId } from '@/features/saved-places/saved-places-store';
import { useSavedPlaces } from '@/features/saved-places/use-saved-places';

type Place = { item: ContentDetail; isListed: boolean };

/** The feed's item, else its saved copy. Undefined while reading; null if there is neither. */
export function usePlace(id: string): Place | null | undefined {
  const item = useContentDetail(id);
  const savedPlaces = useSavedPlaces();
  if (item) return { item, isListed: true };
  if (item === undefined || savedPlaces === undefined) return undefined;

  const savedPlace = savedPlaces.find(({ snapshot }) => getSourceId(snapshot) === id);
  return savedPlace?.snapshot.kind === 'content'
    ? { item: savedPlace.snapshot.item, isListed: savedPlace.isListed }
    : null;
}
