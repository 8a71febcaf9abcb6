import type { NearbyPlace, PlaceCategory } from '@/api/types';
import type { PinStyle } from '@/features/content/content-pins';
import { useStrings } from '@/i18n/i18n';

import { placesStrings } from './places.i18n';

const PLACE_PINS: Record<PlaceCategory, PinStyle> = {
  restaurant: { icon: 'silverware-fork-knife', color: 'posterGreen' },
  cafe: { icon: 'coffee', color: 'posterAmber' },
  supermarket: { icon: 'cart', color: 'posterNavy' },
  pharmacy: { icon: 'pill', color: 'posterRed' },
  atm: { icon: 'cash', color: 'posterGreen' },
  toilet: { icon: 'human-male-female', color: 'posterNavy' },
  petrol_station: { icon: 'gas-station', color: 'posterAmber' },
};

export const PLACE_CATEGORIES = Object.keys(PLACE_PINS) as PlaceCategory[];

export function getPlacePinStyle(category: PlaceCategory): PinStyle {
  return PLACE_PINS[category];
}

export function usePlaceCategoryLabel(): (category: PlaceCategory) => string {
  return useStrings(placesStrings);
}

/** A place's name or, if it has none, its category in the user's language. */
export function usePlaceName(): (place: Pick<NearbyPlace, 'name' | 'category'>) => string {
  const getCategoryLabel = usePlaceCategoryLabel();
  return ({ name, category }) => name || getCategoryLabel(category);
}
