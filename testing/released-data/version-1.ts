// Sample records as release 1.0.0 stores them. Never edit them: phones hold such data.

const STATION = { stopId: '900100003', name: 'Alexanderplatz', lat: 52.5215, lng: 13.4113 };
const ADDRESS = { name: 'Samplestraße 12', lat: 52.5, lng: 13.42 };
const IMAGE = { url: '/images/gate.webp', thumbnailUrl: '/images/gate-small.webp' };
const CREATED_AT = '2027-01-10T09:00:00.000Z';

const VENUE_SUMMARY = {
  id: 'sample-gate',
  type: 'venue',
  lang: 'en',
  title: 'Sample Gate',
  teaser: 'A sample teaser.',
  category: 'historic_place',
  subcategory: 'landmark',
  district: 'mitte',
  tags: ['free'],
  lat: 52.5163,
  lng: 13.3777,
  images: [IMAGE],
  sourceName: 'Sample desk',
  sourceUrl: 'https://example.org/gate',
  publishedAt: CREATED_AT,
  updatedAt: CREATED_AT,
  readingMinutes: 1,
};
const VENUE_DETAIL = { id: 'sample-gate', body: 'A sample body.' };
const NEWS_SUMMARY = {
  ...VENUE_SUMMARY,
  id: 'sample-news',
  type: 'news',
  category: 'city',
  title: 'Sample headline',
};

const PHARMACY = {
  placeId: 'node/1',
  name: 'Sample Pharmacy',
  category: 'pharmacy',
  lat: 52.5,
  lng: 13.4,
};

const ITINERARY = {
  id: 'itinerary-1',
  name: 'Sample Saturday',
  startTime: '10:00',
  date: '2027-01-16',
  stops: [
    {
      id: 'stop-1',
      placeId: 'sample-gate',
      name: 'Sample Gate',
      lat: 52.5163,
      lng: 13.3777,
      note: 'A sample note.',
      stayMinutes: 45,
      image: IMAGE,
    },
    { id: 'stop-2', ...ADDRESS, stayMinutes: 30 },
  ],
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
};

const [DEPARTURE, ARRIVAL] = ['2027-01-16T10:00:00+01:00', '2027-01-16T10:08:00+01:00'];
const JOURNEY_PLAN = {
  from: STATION,
  to: ADDRESS,
  products: [],
  stepFree: false,
  sourceName: 'Sample timetable',
  journey: {
    departure: DEPARTURE,
    arrival: ARRIVAL,
    changes: 0,
    refreshToken: 'sample-token',
    legs: [
      {
        tripId: 'sample-trip',
        lineName: 'U8',
        lineColor: '#224F86',
        product: 'subway',
        direction: 'Hermannstr.',
        origin: STATION.name,
        originStopId: STATION.stopId,
        destination: ADDRESS.name,
        departure: DEPARTURE,
        plannedDeparture: DEPARTURE,
        arrival: ARRIVAL,
        plannedArrival: ARRIVAL,
        departurePlatform: '2',
        walking: false,
        hasGeometry: true,
        polyline: [
          [STATION.lat, STATION.lng],
          [ADDRESS.lat, ADDRESS.lng],
        ],
        stopovers: [],
        cancelled: false,
        remarks: [],
      },
    ],
  },
};

export const VERSION_1 = {
  schemaVersion: 1,
  /** Each row lists its values in the order of the table's columns. Objects are stored as JSON. */
  rowsByTable: {
    content_items: [['en', 'sample-news', 'news', NEWS_SUMMARY]],
    content_details: [['en', 'sample-news', { id: 'sample-news', body: '' }]],
    feed_cursors: [['en', 'sample-feed', CREATED_AT]],
    read_articles: [['sample-news']],
    saved_places: [
      [
        'saved-1',
        'sample-gate',
        null,
        { kind: 'content', item: { ...VENUE_SUMMARY, ...VENUE_DETAIL } },
        0,
        CREATED_AT,
      ],
      ['saved-2', null, 'node/1', { kind: 'place', place: PHARMACY }, 1, CREATED_AT],
    ],
    user_itineraries: [['itinerary-1', ITINERARY, CREATED_AT]],
    favourite_stations: [[STATION.stopId, STATION.name, STATION.lat, STATION.lng, 0, CREATED_AT]],
    shortcuts: [['home', ADDRESS]],
    recent_searches: [['currentLocation 52.5,13.42', { from: 'currentLocation', to: ADDRESS }]],
    recent_journeys: [['journey-1', 'sample-key', JOURNEY_PLAN, CREATED_AT]],
  },
  settings: {
    version: 1,
    state: {
      hasOnboarded: true,
      language: 'de',
      theme: 'dark',
      locationAsked: true,
      productFilters: ['subway'],
      stepFree: true,
      hiddenMapLayers: ['saved'],
      newsDistrict: 'mitte',
      lastFeedSync: 1_799_571_600_000,
    },
  },
};
