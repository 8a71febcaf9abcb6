import { useTaxonomyLabel } from '@/features/content/content-labels';
import { getContentPinStyle, type PinStyle } from '@/features/content/content-pins';
import type { ContentSummary } from '@/features/content/content-summary';
import { useVisitableItems } from '@/features/content/use-visitable-items';
import {
  getPlacePinStyle,
  usePlaceCategoryLabel,
  usePlaceName,
} from '@/features/places/place-labels';
import { hasPosition, type Point } from '@/lib/geo';

import type { PlaceSnapshot, SavedPlace } from './saved-places-store';
import { useSavedPlaces } from './use-saved-places';

/** A saved place as lists and maps show it. */
export type SavedEntry = {
  id: string;
  name: string;
  categoryLabel: string;
  pinStyle: PinStyle;
  /** An event without a fixed venue has none. */
  position?: Point;
  isListed: boolean;
} & ({ item: ContentSummary; place?: undefined } | { item?: undefined; place: PlaceSnapshot });

/** Newest first; undefined while reading. A listed item is the feed's version, else the copy. */
export function useSavedEntries(): SavedEntry[] | undefined {
  const savedPlaces = useSavedPlaces();
  const feedItems = useVisitableItems();
  const getTaxonomyLabel = useTaxonomyLabel();
  const getPlaceCategoryLabel = usePlaceCategoryLabel();
  const getPlaceName = usePlaceName();
  if (!savedPlaces || !feedItems) return undefined;

  const toEntry = ({ id, snapshot, isListed }: SavedPlace): SavedEntry => {
    if (snapshot.kind === 'place') {
      const { place } = snapshot;
      return {
        id,
        isListed,
        place,
        name: getPlaceName(place),
        categoryLabel: getPlaceCategoryLabel(place.category),
        pinStyle: getPlacePinStyle(place.category),
        position: { lat: place.lat, lng: place.lng },
      };
    }
    const item = feedItems.get(snapshot.item.id) ?? snapshot.item;
    return {
      id,
      isListed: isListed || feedItems.has(item.id),
      item,
      name: item.title,
      categoryLabel: getTaxonomyLabel(item.category),
      pinStyle: getContentPinStyle(item),
      position: hasPosition(item) ? { lat: item.lat, lng: item.lng } : undefined,
    };
  };
  return savedPlaces.map(toEntry);
}
