import type { PlaceDetails } from '../../../db/schema/places.ts';
import type { PlaceCategory } from '../places-schemas.ts';
import type { Tags } from './read-elements.ts';

const MAX_TEXT_LENGTH = 255;
const RESTRICTED_ACCESS = ['private', 'no', 'permit', 'employees'];
const WHEELCHAIR_VALUES = new Map<string | undefined, PlaceDetails['wheelchair']>([
  ['yes', 'yes'],
  ['designated', 'yes'],
  ['limited', 'limited'],
  ['no', 'no'],
]);

const CATEGORY_TAGS: { category: PlaceCategory; key: string; value: string }[] = [
  { category: 'restaurant', key: 'amenity', value: 'restaurant' },
  { category: 'cafe', key: 'amenity', value: 'cafe' },
  { category: 'supermarket', key: 'shop', value: 'supermarket' },
  { category: 'pharmacy', key: 'amenity', value: 'pharmacy' },
  { category: 'atm', key: 'amenity', value: 'atm' },
  { category: 'toilet', key: 'amenity', value: 'toilets' },
  { category: 'petrol_station', key: 'amenity', value: 'fuel' },
];

const STREET_HIGHWAYS = [
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'pedestrian',
  'service',
  'track',
  'footway',
  'cycleway',
  'path',
];

type PlaceTags = { category: PlaceCategory; name: string; details: PlaceDetails };
export type AddressTags = { street: string; houseNumber: string; postcode: string | undefined };

/** The first usable value of `keys`, on one line and without control characters. */
function getText(tags: Tags, ...keys: string[]): string | undefined {
  return keys
    .map((key) => tags[key]?.replace(/[\p{Cc}\s]+/gu, ' ').trim())
    .find((text) => text && text.length <= MAX_TEXT_LENGTH);
}

/** OpenStreetMap separates several values of a tag with semicolons. */
function getValues(tags: Tags, ...keys: string[]): string[] {
  return getText(tags, ...keys)?.split(/ ?; ?/) ?? [];
}

function getWebsite(tags: Tags): string | undefined {
  const [value = ''] = getValues(tags, 'website', 'contact:website');
  const isBareHost = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(\/|$)/u.test(value);
  const url = URL.parse(isBareHost ? `https://${value}` : value);
  return url && ['http:', 'https:'].includes(url.protocol) ? url.href : undefined;
}

function getPhone(tags: Tags): string | undefined {
  const values = getValues(tags, 'phone', 'contact:phone').flatMap((value) => value.split(/ ?, ?/));
  return values.find((value) => /^[+(\d][\d ()/-]{4,}$/.test(value));
}

export function getAddress(tags: Tags): AddressTags | undefined {
  if (!tags['addr:housenumber']) return undefined;
  const street = getText(tags, 'addr:street', 'addr:place');
  const houseNumber = getText(tags, 'addr:housenumber');
  const postcode = getText(tags, 'addr:postcode');
  return street && houseNumber ? { street, houseNumber, postcode } : undefined;
}

/** The locality or town that the element lies in or stands for. */
export function getArea(tags: Tags): string | undefined {
  if (['suburb', 'town', 'village'].includes(tags.place ?? '')) return getText(tags, 'name');
  const area = getText(tags, 'addr:suburb', 'addr:city');
  return area === 'Berlin' ? undefined : area;
}

export function getStreetName(tags: Tags): string | undefined {
  const isStreet = STREET_HIGHWAYS.includes(tags.highway ?? '') || tags.place === 'square';
  return isStreet ? getText(tags, 'name') : undefined;
}

function getDetails(tags: Tags): PlaceDetails {
  const address = getAddress(tags);
  const town = [address?.postcode, getText(tags, 'addr:city')].filter(Boolean).join(' ');
  return {
    openingHours: getText(tags, 'opening_hours'),
    address:
      address && [`${address.street} ${address.houseNumber}`, town].filter(Boolean).join(', '),
    phone: getPhone(tags),
    website: getWebsite(tags),
    wheelchair: WHEELCHAIR_VALUES.get(tags.wheelchair),
  };
}

function isAvailable(tags: Tags): boolean {
  return (
    !RESTRICTED_ACCESS.includes(tags.access ?? '') &&
    tags.disused !== 'yes' &&
    tags.abandoned !== 'yes'
  );
}

function isPublicToilet(tags: Tags): boolean {
  const access = tags['toilets:access'] ?? tags.access ?? '';
  return access !== 'customers' && !RESTRICTED_ACCESS.includes(access);
}

/** One element can be several places, such as a petrol station with an ATM. */
export function getPlaces(tags: Tags): PlaceTags[] {
  if (!(tags.amenity || tags.shop || tags.atm) || !isAvailable(tags)) return [];

  const name = getText(tags, 'name', 'brand') ?? '';
  const atmName = getText(tags, 'atm:operator', 'name', 'brand', 'operator') ?? '';
  const places = CATEGORY_TAGS.filter(({ key, value }) => getValues(tags, key).includes(value))
    .filter(({ category }) => category !== 'toilet' || isPublicToilet(tags))
    .map(({ category }) => ({
      category,
      name: category === 'atm' ? atmName : name,
      details: getDetails(tags),
    }));
  if (tags.atm !== 'yes' || places.some(({ category }) => category === 'atm')) return places;

  // The hours of a bank's counter say nothing about its ATM.
  const details = { ...getDetails(tags), openingHours: getText(tags, 'opening_hours:atm') };
  return [...places, { category: 'atm', name: atmName, details }];
}
