import { doublePrecision, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { NearbyPlace, PlaceCategory } from '../../modules/places/places-schemas.ts';

export type PlaceDetails = Pick<
  NearbyPlace,
  'openingHours' | 'address' | 'phone' | 'website' | 'wheelchair'
>;

const pointColumns = { lat: doublePrecision().notNull(), lng: doublePrecision().notNull() };

// An import replaces these four tables together, so they need no foreign keys.

export const places = pgTable(
  'places',
  {
    placeId: text().primaryKey(),
    name: text().notNull(),
    category: text().$type<PlaceCategory>().notNull(),
    area: text(),
    details: jsonb().$type<PlaceDetails>().notNull(),
    ...pointColumns,
  },
  (table) => [index('places_position_index').on(table.category, table.lat, table.lng)],
);

export const streets = pgTable(
  'streets',
  {
    streetId: integer().primaryKey(),
    name: text().notNull(),
    searchKey: text().notNull(),
    area: text(),
    postcodes: text().array().notNull(),
    /** The distance from the street's point to its farthest end. */
    radiusMeters: integer().notNull(),
    ...pointColumns,
  },
  (table) => [index('streets_search_key_index').on(table.searchKey)],
);

/** One row per number: the house number "18-19" has the keys "18" and "19". */
export const addresses = pgTable(
  'addresses',
  {
    streetId: integer().notNull(),
    numberKey: text().notNull(),
    houseNumber: text().notNull(),
    postcode: text(),
    area: text(),
    ...pointColumns,
  },
  (table) => [index('addresses_number_index').on(table.streetId, table.numberKey)],
);

/** The prefix index over street and place names. Each row has a `streetId` or a `placeId`. */
export const searchTerms = pgTable(
  'search_terms',
  {
    term: text().notNull(),
    /** Matches are listed in ascending order of rank. */
    rank: integer().notNull(),
    streetId: integer(),
    placeId: text(),
  },
  (table) => [index('search_terms_term_index').on(table.term.op('text_pattern_ops'))],
);
