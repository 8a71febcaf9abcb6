const POSTERS = {
  brandenburgGate: require('../../../assets/posters/brandenburg-gate.webp'),
  cinema: require('../../../assets/posters/cinema.webp'),
  cityPark: require('../../../assets/posters/city-park.webp'),
  communityGarden: require('../../../assets/posters/community-garden.webp'),
  concertStage: require('../../../assets/posters/concert-stage.webp'),
  constructionSite: require('../../../assets/posters/construction-site.webp'),
  dinnerTable: require('../../../assets/posters/dinner-table.webp'),
  fleaMarket: require('../../../assets/posters/flea-market.webp'),
  gallery: require('../../../assets/posters/gallery.webp'),
  karlMarxAllee: require('../../../assets/posters/karl-marx-allee.webp'),
  marathon: require('../../../assets/posters/marathon.webp'),
  museumIsland: require('../../../assets/posters/museum-island.webp'),
  nightlife: require('../../../assets/posters/nightlife.webp'),
  oberbaumBridge: require('../../../assets/posters/oberbaum-bridge.webp'),
  publicSafety: require('../../../assets/posters/public-safety.webp'),
  redTownHall: require('../../../assets/posters/red-town-hall.webp'),
  streetFestival: require('../../../assets/posters/street-festival.webp'),
  tenementStreet: require('../../../assets/posters/tenement-street.webp'),
  theatre: require('../../../assets/posters/theatre.webp'),
  tvTower: require('../../../assets/posters/tv-tower.webp'),
  weeklyMarket: require('../../../assets/posters/weekly-market.webp'),
} satisfies Record<string, number>;

const POSTERS_BY_CATEGORY: Record<string, number> = {
  development: POSTERS.constructionSite,
  politics: POSTERS.redTownHall,
  public_safety: POSTERS.publicSafety,
  community: POSTERS.communityGarden,
  flea_market: POSTERS.fleaMarket,
  food_drink: POSTERS.dinnerTable,
  neighbourhood: POSTERS.tenementStreet,
  sports_outdoor: POSTERS.cityPark,
  // These two include memorials and stories of persecution, so their poster is a sombre one.
  historic_place: POSTERS.karlMarxAllee,
  history: POSTERS.karlMarxAllee,
  landmark: POSTERS.brandenburgGate,
  nightlife: POSTERS.nightlife,
  club: POSTERS.nightlife,
  culture: POSTERS.museumIsland,
  museum: POSTERS.museumIsland,
  exhibition: POSTERS.gallery,
  cinema: POSTERS.cinema,
  theatre: POSTERS.theatre,
  market: POSTERS.weeklyMarket,
  music: POSTERS.concertStage,
  festival: POSTERS.streetFestival,
  sport: POSTERS.marathon,
  walk: POSTERS.oberbaumBridge,
};

/** The bundled image for an item whose own image is missing or fails to load. */
export function getFallbackPoster(category: string): number {
  return POSTERS_BY_CATEGORY[category] ?? POSTERS.tvTower;
}
