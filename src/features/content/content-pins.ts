import type { IconName } from '@/ui/icon';
import type { ThemeColor } from '@/ui/theme';

import type { ContentSummary } from './content-summary';

export type PinStyle = { icon: IconName; color: ThemeColor };

const VENUE_PINS: Record<string, PinStyle> = {
  flea_market: { icon: 'storefront', color: 'posterAmber' },
  food_drink: { icon: 'silverware-fork-knife', color: 'posterGreen' },
  neighbourhood: { icon: 'home-city', color: 'posterNavy' },
  sports_outdoor: { icon: 'tree', color: 'posterGreen' },
  historic_place: { icon: 'pillar', color: 'posterNavy' },
  nightlife: { icon: 'glass-cocktail', color: 'posterInk' },
  culture: { icon: 'drama-masks', color: 'posterNavy' },
};

export function getContentPinStyle(item: Pick<ContentSummary, 'type' | 'category'>): PinStyle {
  if (item.type === 'history_story') return { icon: 'book-open-variant', color: 'posterNavy' };
  if (item.type !== 'venue') return { icon: 'calendar-star', color: 'posterRed' };
  return VENUE_PINS[item.category] ?? { icon: 'map-marker', color: 'posterNavy' };
}
