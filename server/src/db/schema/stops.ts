import { doublePrecision, index, jsonb, pgTable, real, text } from 'drizzle-orm/pg-core';

import type { Line } from '../../modules/stops/stops-schemas.ts';

export const stops = pgTable(
  'stops',
  {
    stopId: text().primaryKey(),
    /** Set on the tram and bus stops that belong to an interchange. */
    parentStopId: text(),
    name: text().notNull(),
    searchName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    weight: real().notNull(),
    lines: jsonb().$type<Line[]>().notNull(),
  },
  (table) => [index('stops_position_index').on(table.lat, table.lng)],
);
