import { useContentSummaries } from './content-queries';
import type { ContentSummary } from './content-summary';

/** The items that can be saved or visited, by id; undefined while reading. */
export function useVisitableItems(): Map<string, ContentSummary> | undefined {
  const venues = useContentSummaries('venue');
  const events = useContentSummaries('event');
  const picks = useContentSummaries('weekend_pick');
  const stories = useContentSummaries('history_story');
  if (!venues || !events || !picks || !stories) return undefined;
  return new Map([...venues, ...events, ...picks, ...stories].map((item) => [item.id, item]));
}
