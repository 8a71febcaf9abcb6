export const CONTENT_TYPES = [
  'news',
  'event',
  'venue',
  'essential',
  'history_story',
  'weekend_pick',
] as const;

export const NEWS_CATEGORIES = [
  'development',
  'politics',
  'public_safety',
  'city',
  'community',
] as const;

export const EVENT_CATEGORIES = [
  'exhibition',
  'museum',
  'cinema',
  'theatre',
  'market',
  'music',
  'festival',
  'sport',
  'walk',
  'club',
  'other',
] as const;

export const VENUE_SUBCATEGORIES = {
  flea_market: ['second_hand', 'antiques', 'art_crafts'],
  food_drink: ['restaurant', 'street_food', 'cafe', 'market_hall', 'beer_garden'],
  neighbourhood: ['inner_city', 'old_town', 'leafy'],
  sports_outdoor: ['park', 'lake', 'pool', 'forest', 'sports', 'viewpoint', 'zoo'],
  historic_place: ['landmark', 'memorial', 'palace', 'place_of_worship', 'wall_site'],
  nightlife: ['bar', 'pub', 'club', 'live_music'],
  culture: ['museum', 'cinema', 'theatre'],
} as const;

export const ESSENTIAL_CATEGORIES = [
  'emergency',
  'health',
  'transport',
  'lost_property',
  'waste',
  'everyday',
] as const;

export const ERAS = [
  'beginnings',
  'prussia_empire',
  'weimar',
  'nazi_era',
  'division',
  'reunification',
  'today',
] as const;

export const TAGS = ['free', 'indoor', 'outdoor', 'family'] as const;

export const ITINERARY_THEMES = [
  'history',
  'highlights',
  'museums',
  'markets',
  'food',
  'family',
  'outdoors',
  'nightlife',
] as const;
