export const EXPLORE_CATEGORIES = [
  'flea_market',
  'food_drink',
  'neighbourhood',
  'sports_outdoor',
  'historic_place',
] as const;

/** What a category list shows: the venues of one category, or events. */
export type ContentSection =
  (typeof EXPLORE_CATEGORIES)[number] | 'nightlife' | 'culture' | 'events';
