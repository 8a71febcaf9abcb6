import { openLocalDatabase } from '@/database/local-database';
import { MIGRATIONS } from '@/database/migrations';
import { createItinerary } from '@/features/itineraries/itinerary-store';

import { createConnection } from './sqlite';

const METERS_PER_DEGREE = 111_195;

/** A stop that lies `offsetMeters` north of the first one. Its id is its name. */
export function createStop(name, offsetMeters = 0, overrides = {}) {
  const lat = 52.4 + offsetMeters / METERS_PER_DEGREE;
  return { id: name, name, lat, lng: 13.4, stayMinutes: 30, ...overrides };
}

/** "Stop 1", "Stop 2", …, each `gapMeters` from the previous one. */
export function createStops(stopCount, gapMeters = 800) {
  return Array.from({ length: stopCount }, (_, index) =>
    createStop(`Stop ${index + 1}`, index * gapMeters),
  );
}

/** A database that holds the itinerary "My Saturday", which starts at 10:00. */
export async function storeItinerary(stops, overrides = {}) {
  const connection = await createConnection();
  const database = await openLocalDatabase(connection, MIGRATIONS);
  const fields = { name: 'My Saturday', startTime: '10:00', stops, ...overrides };
  const { itinerary } = await createItinerary(database, fields);
  return { connection, database, id: itinerary.id };
}

/** Makes every later statement of the kind `operation` on `table` fail inside SQLite. */
export function failWrites(connection, operation, table) {
  return connection.execAsync(
    `CREATE TRIGGER fail_write AFTER ${operation} ON ${table}
     BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`,
  );
}
