/** The schema version is the number of applied entries. Append only: never edit a released one. */
export const MIGRATIONS = [
  `
  -- feed_lang is the requested language; an untranslated item has another lang in its summary.
  CREATE TABLE content_items (
    feed_lang TEXT NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    summary_json TEXT NOT NULL,
    PRIMARY KEY (feed_lang, id)
  );
  CREATE INDEX content_items_by_type ON content_items (feed_lang, type);
  CREATE TABLE content_details (
    feed_lang TEXT NOT NULL,
    id TEXT NOT NULL,
    detail_json TEXT NOT NULL,
    PRIMARY KEY (feed_lang, id)
  );
  CREATE TABLE curated_itineraries (
    feed_lang TEXT NOT NULL,
    id TEXT NOT NULL,
    itinerary_json TEXT NOT NULL,
    PRIMARY KEY (feed_lang, id)
  );
  CREATE TABLE feed_cursors (
    feed_lang TEXT PRIMARY KEY,
    feed_id TEXT NOT NULL,
    cursor TEXT NOT NULL
  );
  CREATE TABLE read_articles (id TEXT PRIMARY KEY);

  CREATE TABLE saved_places (
    id TEXT PRIMARY KEY,
    content_id TEXT UNIQUE,
    place_id TEXT UNIQUE,
    snapshot_json TEXT NOT NULL,
    is_listed INTEGER NOT NULL DEFAULT 1,
    saved_at TEXT NOT NULL
  );

  CREATE TABLE user_itineraries (
    id TEXT PRIMARY KEY,
    itinerary_json TEXT NOT NULL,
    created_at TEXT NOT NULL
  );

  CREATE TABLE favourite_stations (
    stop_id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    position INTEGER NOT NULL,
    added_at TEXT NOT NULL
  );
  CREATE TABLE shortcuts (kind TEXT PRIMARY KEY, endpoint_json TEXT NOT NULL);
  CREATE TABLE recent_searches (route_key TEXT PRIMARY KEY, route_json TEXT NOT NULL);
  CREATE TABLE recent_journeys (
    id TEXT PRIMARY KEY,
    plan_key TEXT NOT NULL UNIQUE,
    plan_json TEXT NOT NULL,
    saved_at TEXT NOT NULL
  );
  `,
];
