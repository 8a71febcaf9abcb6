import { runTransaction, type Database, type Transaction } from '../../db/client.ts';
import { writeRecords, type FeedChanges } from '../feed/feed-writer.ts';
import {
  deleteUnreferencedImages,
  lockImages,
  storeImage,
  type ImageUrls,
} from '../images/image-service.ts';
import { loadNearestStationFinder } from '../stops/nearby-stops.ts';
import { buildRecords } from './build-records.ts';
import type { Content } from './content-types.ts';
import { getHoldBackDate } from './load-content.ts';
import { listImagePaths } from './read-entries.ts';

export const MASS_REMOVAL_FLAG = 'allow-mass-removal';

const EDITORS_ORIGIN = 'editors';
const MAX_REMOVED_COUNT = 5;
const MAX_REMOVED_SHARE = 1 / 5;

type PublishOptions = { origin?: string; allowMassRemoval?: boolean };
type PublishResult = FeedChanges & { heldBackIds: string[] };

async function storeImages(
  transaction: Transaction,
  { entries, imagesDirectory }: Content,
): Promise<Map<string, ImageUrls>> {
  const fileNames = new Set(entries.flatMap(({ facts }) => facts.images.map(({ file }) => file)));
  const urlsByFileName = new Map<string, ImageUrls>();
  for (const [fileName, path] of listImagePaths(imagesDirectory)) {
    if (fileNames.has(fileName)) urlsByFileName.set(fileName, await storeImage(transaction, path));
  }
  return urlsByFileName;
}

function rejectMassRemoval({
  removedIds: { length: removedCount },
  previousCount,
}: FeedChanges): void {
  if (removedCount <= Math.max(MAX_REMOVED_COUNT, previousCount * MAX_REMOVED_SHARE)) return;
  throw new Error(
    `Nothing was published: this directory would remove ${removedCount} of ${previousCount} items. ` +
      `Check the path, or pass --${MASS_REMOVAL_FLAG} if that is intended.`,
  );
}

/** Makes the origin's part of the feed equal to `content`, in one transaction. */
export async function publishContent(
  database: Database,
  content: Content,
  { origin = EDITORS_ORIGIN, allowMassRemoval = false }: PublishOptions = {},
): Promise<PublishResult> {
  const heldBackIds = new Set(content.entries.filter(getHoldBackDate).map(({ id }) => id));
  const entries = content.entries.filter(({ id }) => !heldBackIds.has(id));
  const findStations = await loadNearestStationFinder(database);

  return runTransaction(database, async (transaction) => {
    await lockImages(transaction);
    // The slow conversion precedes writeRecords, whose lock would also block sources:import.
    const urlsByFileName = await storeImages(transaction, { ...content, entries });
    const records = buildRecords(entries, findStations, urlsByFileName);
    const changes = await writeRecords(transaction, origin, records, { removeAbsent: true });
    if (changes.conflictingIds.length > 0) {
      const ids = changes.conflictingIds.join(', ');
      throw new Error(`Nothing was published: imported items already use the ids ${ids}.`);
    }
    if (!allowMassRemoval) rejectMassRemoval(changes);
    await deleteUnreferencedImages(transaction);
    return { ...changes, heldBackIds: [...heldBackIds] };
  });
}
