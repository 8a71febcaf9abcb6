import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { eq, inArray, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/client.ts';
import { feedRecords } from '../../db/schema/feed.ts';
import { images } from '../../db/schema/images.ts';
import { CONVERSION_SETTINGS, convertToWebp } from './image-conversion.ts';

export type ImageUrls = { url: string; thumbnailUrl: string };
type Rendition = { name: string; width: number };

const FULL_WIDTH = 1200;
const THUMBNAIL_WIDTH = 480;
const URL_PREFIX = '/images/';

/** The name hashes every input of the conversion, so a stored image is not converted again. */
function describeRendition(source: Buffer, width: number): Rendition {
  const settings = JSON.stringify({ width, ...CONVERSION_SETTINGS });
  const hash = createHash('sha256').update(settings).update(source).digest('hex');
  return { name: `${hash.slice(0, 32)}.webp`, width };
}

/**
 * Serialises the transactions that store and delete images: otherwise one could delete an image
 * that another is about to refer to. Readers are not blocked.
 */
export async function lockImages(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`LOCK TABLE ${images} IN EXCLUSIVE MODE`);
}

export async function storeImage(transaction: Transaction, path: string): Promise<ImageUrls> {
  const source = await readFile(path);
  const full = describeRendition(source, FULL_WIDTH);
  const thumbnail = describeRendition(source, THUMBNAIL_WIDTH);
  const storedRows = await transaction
    .select({ name: images.name })
    .from(images)
    .where(inArray(images.name, [full.name, thumbnail.name]));
  const newRows = await Promise.all(
    [full, thumbnail]
      .filter(({ name }) => !storedRows.some((row) => row.name === name))
      .map(async ({ name, width }) => ({ name, bytes: await convertToWebp(source, width) })),
  );
  if (newRows.length > 0) await transaction.insert(images).values(newRows);
  return { url: URL_PREFIX + full.name, thumbnailUrl: URL_PREFIX + thumbnail.name };
}

/** Considers the records of every origin. Both languages of a record have the same images. */
export async function deleteUnreferencedImages(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM ${images} WHERE ${URL_PREFIX} || name NOT IN (
      SELECT DISTINCT unnest(ARRAY[image ->> 'url', image ->> 'thumbnailUrl'])
      FROM ${feedRecords}, json_array_elements(coalesce(en, de) -> 'images') AS image
    )`);
}

export async function findImage(database: Database, name: string): Promise<Buffer | undefined> {
  const [image] = await database.select().from(images).where(eq(images.name, name));
  return image?.bytes;
}
