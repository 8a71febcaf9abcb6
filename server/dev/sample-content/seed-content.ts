import { DEFAULT_CONTENT_DIRECTORY } from '../../src/cli/path-argument.ts';
import type { Database } from '../../src/db/client.ts';
import { loadContent } from '../../src/modules/publishing/load-content.ts';
import { publishContent } from '../../src/modules/publishing/publishing-service.ts';
import { createSampleEntries } from './sample-entries.ts';

/** The samples have their own origin, so that `content:publish` does not remove them. */
export async function seedContent(database: Database): Promise<void> {
  const content = await loadContent(DEFAULT_CONTENT_DIRECTORY);
  await publishContent(database, content);
  await publishContent(
    database,
    { ...content, entries: createSampleEntries() },
    { origin: 'samples', allowMassRemoval: true },
  );
}
