/** A sample venue in Mitte; override `type` and `category` for other content. */
export function createContentItem(overrides = {}) {
  return {
    id: 'sample-item',
    type: 'venue',
    lang: 'en',
    title: 'Sample item',
    teaser: 'A sample teaser.',
    body: 'A sample body.',
    category: 'historic_place',
    district: 'mitte',
    lat: 52.5163,
    lng: 13.3777,
    tags: [],
    imageUrls: [],
    images: [],
    sourceName: 'Sample desk',
    sourceUrl: 'https://example.org/source',
    publishedAt: '2027-01-10T09:00:00Z',
    updatedAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}

export function createFeedPage(overrides = {}) {
  return {
    items: [],
    itineraries: [],
    removedIds: [],
    feedId: 'sample-feed',
    cursor: '2027-01-10T09:00:00.000Z',
    hasMore: false,
    ...overrides,
  };
}
