import { renewFeedId } from '../modules/feed/feed-service.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  await renewFeedId(database);
  console.log('Every phone downloads the whole feed at its next sync.');
});
