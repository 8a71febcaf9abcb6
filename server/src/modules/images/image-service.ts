import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { images } from '../../db/schema/images.ts';
import { convertToWebp } from './image-conversion.ts';

export type ImageUrls = { url: string; thumbnailUrl: string };

const FULL_WIDTH = 1200;
const THUMBNAIL_WIDTH = 480;

/** The name is the hash of the original and the width, so a stored image is not converted again. */
async function storeRendition(database: Database, source: Buffer, width: number): Promise<string> {
  const hash = createHash('sha256').update(`${width}:`).update(source).digest('hex');
  const name = `${hash.slice(0, 32)}.webp`;
  if ((await database.$count(images, eq(images.name, name))) === 0) {
    const bytes = await convertToWebp(source, width);
    await database.insert(images).values({ name, bytes }).onConflictDoNothing();
  }
  return `/images/${name}`;
}

export async function storeImage(database: Database, path: string): Promise<ImageUrls> {
  const source = await readFile(path);
  const [url, thumbnailUrl] = await Promise.all([
    storeRendition(database, source, FULL_WIDTH),
    storeRendition(database, source, THUMBNAIL_WIDTH),
  ]);
  return { url, thumbnailUrl };
}

export async function findImage(database: Database, name: string): Promise<Buffer | undefined> {
  const [image] = await database.select().from(images).where(eq(images.name, name));
  return image?.bytes;
}
