import type { Database } from '../src/db/client.ts';
import { importStops } from '../src/modules/stops/import-stops.ts';
import { seedPlaces } from './places/seed-places.ts';
import { seedContent } from './sample-content/seed-content.ts';

/** Loads the stops and the editors' content, with sample news, events and places. */
export async function seedDatabase(database: Database): Promise<void> {
  await importStops(database);
  await seedPlaces(database);
  await seedContent(database);
}
