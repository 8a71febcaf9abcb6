import type { ContentSummary } from '@/features/content/content-summary';
import { groupBy } from '@/lib/collections';
import { getDistanceMeters, hasPosition, type Point } from '@/lib/geo';

import { ERAS, getStoryEra, type Era } from './eras';

const NEARBY_STORY_COUNT = 5;

export type TimelineEntry =
  { kind: 'era'; era: Era } | { kind: 'feature' | 'story'; era: Era; story: ContentSummary };

/** By era, then year: 1918, 1933, 1945 and 1989 each belong to two eras. */
function sortChronologically(stories: ContentSummary[]): ContentSummary[] {
  const getEraIndex = (story: ContentSummary): number => ERAS.indexOf(getStoryEra(story));
  return [...stories].sort(
    (first, second) =>
      getEraIndex(first) - getEraIndex(second) ||
      (first.year ?? 0) - (second.year ?? 0) ||
      (first.id < second.id ? -1 : 1),
  );
}

/** A heading for each era that has stories, followed by them. The first one is featured. */
export function createTimeline(stories: ContentSummary[]): TimelineEntry[] {
  return [...groupBy(sortChronologically(stories), getStoryEra)].flatMap(
    ([era, eraStories]): TimelineEntry[] => [
      { kind: 'era', era },
      ...eraStories.map((story, index): TimelineEntry => ({
        kind: index === 0 ? 'feature' : 'story',
        era,
        story,
      })),
    ],
  );
}

export function findAdjacentStories(
  stories: ContentSummary[],
  id: string,
): { previous?: ContentSummary; next?: ContentSummary } {
  const timeline = sortChronologically(stories);
  const index = timeline.findIndex((story) => story.id === id);
  return index === -1 ? {} : { previous: timeline[index - 1], next: timeline[index + 1] };
}

export function findNearestStories(stories: ContentSummary[], position?: Point): ContentSummary[] {
  if (!position) return [];
  return stories
    .filter(hasPosition)
    .sort(
      (first, second) => getDistanceMeters(position, first) - getDistanceMeters(position, second),
    )
    .slice(0, NEARBY_STORY_COUNT);
}
