import type { Database } from '../../../db/client.ts';
import { buildDataset } from './build-dataset.ts';
import { readFeatures } from './read-features.ts';
import { replaceDataset } from './replace-dataset.ts';

const PROGRESS_STEP_PERCENT = 10;

/** Replaces the place data with that of the .osm.pbf file at `path`, or throws and keeps it. */
export async function importPlaces(
  database: Database,
  path: string,
  log: (message: string) => void,
): Promise<void> {
  let loggedPercent = 0;
  const logProgress = (fraction: number): void => {
    const percent = Math.floor(fraction * 100);
    if (percent < loggedPercent + PROGRESS_STEP_PERCENT) return;
    loggedPercent = percent;
    log(`Reading the extract: ${percent}%`);
  };

  const dataset = await buildDataset(readFeatures(path, logProgress));
  const { places, streets, addresses, streetSectionCount } = dataset;
  // The format has no end marker, but streets follow all nodes: a file cut before them has none.
  if (places.length === 0 || streetSectionCount === 0) {
    const missingData = places.length === 0 ? 'places' : 'streets';
    throw new Error(
      `${path} contains no ${missingData} in Berlin or Brandenburg: it is truncated, filtered or of another region.`,
    );
  }

  log('Writing to the database');
  await replaceDataset(database, dataset);
  log(
    `Imported ${places.length} places, ${streets.length} streets and ${addresses.length} house numbers.`,
  );
}
