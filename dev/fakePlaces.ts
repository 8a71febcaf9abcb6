import type { NearbyPlace, PlaceCategory, PlaceMatch } from '@/api/types';
import { getPointOnCircle } from '@/lib/geo';
import { normalizeText } from '@/lib/normalize-text';
import type { PlacesService } from '@/services/places-service';

/** Toilets and ATMs are unnamed, as they usually are in OpenStreetMap. */
const SAMPLE_NAMES: Record<PlaceCategory, string> = {
  restaurant: 'Sample restaurant',
  cafe: 'Sample café',
  supermarket: 'Sample supermarket',
  pharmacy: 'Sample pharmacy',
  atm: '',
  toilet: '',
  petrol_station: 'Sample petrol station',
};

/** Nearest first. They surround whichever centre is searched, so that the fake works anywhere. */
const SAMPLE_PLACES: (Partial<NearbyPlace> & { distanceMeters: number })[] = [
  {
    distanceMeters: 160,
    openNow: true,
    openingHours: '24/7',
    address: 'Musterstraße 1, 10178 Berlin',
    phone: '+49 30 23125 000',
    website: 'https://example.org/',
    wheelchair: 'yes',
  },
  { distanceMeters: 320, openNow: false, openingHours: 'Mo-Fr 08:00-09:00', wheelchair: 'no' },
  { distanceMeters: 450 },
  { distanceMeters: 800, openNow: true, openingHours: '24/7', wheelchair: 'limited' },
  { distanceMeters: 1600, openNow: true, openingHours: '24/7' },
];

const SAMPLE_MATCHES: PlaceMatch[] = [
  { kind: 'address', name: 'Musterstraße 1', area: 'Mitte', lat: 52.5214, lng: 13.405 },
  { kind: 'street', name: 'Musterstraße', area: 'Neukölln', lat: 52.4811, lng: 13.4353 },
  {
    kind: 'place',
    name: 'Sample café',
    category: 'cafe',
    area: 'Kreuzberg',
    lat: 52.4993,
    lng: 13.4183,
  },
];

/** Fixed sample places and addresses; no server is needed. */
export const fakePlaces: PlacesService = {
  async findNearbyPlaces({ centre, radiusMeters, category, openNow }) {
    const name = SAMPLE_NAMES[category];
    return SAMPLE_PLACES.map((details, index): NearbyPlace => ({
      placeId: `sample-${category}-${index + 1}`,
      name: name && `${name} ${index + 1}`,
      category,
      ...getPointOnCircle(centre, details.distanceMeters, index / SAMPLE_PLACES.length),
      ...details,
    })).filter((place) => place.distanceMeters <= radiusMeters && (place.openNow || !openNow));
  },

  async searchPlaces(query) {
    return SAMPLE_MATCHES.filter(({ name }) => normalizeText(name).includes(normalizeText(query)));
  },
};
