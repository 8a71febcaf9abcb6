import type { Database } from '../../src/db/client.ts';
import { places } from '../../src/db/schema/places.ts';
import type { Point } from '../../src/lib/geo.ts';
import { buildDataset } from '../../src/modules/places/import/build-dataset.ts';
import type { Tags } from '../../src/modules/places/import/read-elements.ts';
import type { Feature } from '../../src/modules/places/import/read-features.ts';
import { replaceDataset } from '../../src/modules/places/import/replace-dataset.ts';
import { SAMPLE_PROFILES } from './sample-profiles.ts';
import { SAMPLE_STREETS } from './sample-streets.ts';

type Street = (typeof SAMPLE_STREETS)[number];

/** Multiples of the golden ratio spread evenly over a street without forming a pattern. */
const GOLDEN_RATIO = 1.618_033_988_75;
/** About 20 m: odd and even numbers lie on opposite sides of the street. */
const SIDE_OFFSET_DEGREES = 0.0002;
const WHEELCHAIR_VALUES = ['yes', 'limited', 'yes', 'no', ''];

function getCyclicItem(items: string[], index: number): string | undefined {
  return items[index % items.length] || undefined;
}

function getStreetPoint([, , , lastHouseNumber, from, to]: Street, houseNumber: number): Point {
  const fraction = houseNumber / lastHouseNumber;
  return {
    lat: from[0] + (to[0] - from[0]) * fraction,
    lng: from[1] + (to[1] - from[1]) * fraction,
  };
}

function createAddress(street: Street, houseNumber: number): Omit<Feature, 'id'> {
  const [name, area, postcode] = street;
  const { lat, lng } = getStreetPoint(street, houseNumber);
  const offset = houseNumber % 2 === 0 ? SIDE_OFFSET_DEGREES : -SIDE_OFFSET_DEGREES;
  return {
    points: [{ lat: lat + offset, lng: lng + offset }],
    tags: {
      'addr:street': name,
      'addr:housenumber': String(houseNumber),
      'addr:postcode': postcode,
      'addr:suburb': `${area} (Sample)`,
      'addr:city': 'Berlin',
    },
  };
}

function createStreetFeatures(street: Street): Omit<Feature, 'id'>[] {
  const [name, , , lastHouseNumber] = street;
  const houseNumbers = Array.from({ length: lastHouseNumber }, (_, index) => index + 1);
  const points = houseNumbers.map((houseNumber) => getStreetPoint(street, houseNumber));
  return [
    { tags: { highway: 'residential', name }, points },
    ...houseNumbers.map((houseNumber) => createAddress(street, houseNumber)),
  ];
}

/** The Bundesnetzagentur reserves 030 23125 000 to 999 for fiction. */
function createContactTags(index: number): Tags {
  return {
    phone: index % 4 === 3 ? undefined : `+49 30 23125${String(index % 1000).padStart(3, '0')}`,
    website: index % 3 === 2 ? undefined : `https://example.org/places/${index}`,
  };
}

function createPlaceFeatures(street: Street, streetIndex: number): Omit<Feature, 'id'>[] {
  const [, , , lastHouseNumber] = street;
  return Object.values(SAMPLE_PROFILES)
    .flatMap(({ tags, countPerStreet, names, hours }) =>
      Array.from({ length: countPerStreet }, (_, offset): Tags => {
        const index = streetIndex * countPerStreet + offset;
        const name = getCyclicItem(names, index);
        return {
          ...tags,
          ...(name ? { name: `${name} (Sample)`, ...createContactTags(index) } : {}),
          opening_hours: getCyclicItem(hours, index),
          wheelchair: getCyclicItem(WHEELCHAIR_VALUES, index + streetIndex),
        };
      }),
    )
    .map((tags, index) => {
      const fraction = ((streetIndex + index) * GOLDEN_RATIO) % 1;
      const address = createAddress(street, 1 + Math.floor(fraction * lastHouseNumber));
      return { points: address.points, tags: { ...address.tags, ...tags } };
    });
}

/** Loads the sample places and addresses, unless the database has places already. */
export async function seedPlaces(database: Database): Promise<void> {
  if ((await database.$count(places)) > 0) return;

  const features = [
    ...SAMPLE_STREETS.flatMap(createPlaceFeatures),
    ...SAMPLE_STREETS.flatMap(createStreetFeatures),
  ].map((feature, index) => ({ id: `sample/${index}`, ...feature }));
  await replaceDataset(database, await buildDataset(features));
}
