import type { ContentSummary } from '@/features/content/content-summary';

const CATEGORIES_BY_URGENCY = [
  'emergency',
  'health',
  'transport',
  'lost_property',
  'waste',
  'everyday',
];

function getCategoryIndex({ category }: ContentSummary): number {
  const index = CATEGORIES_BY_URGENCY.indexOf(category);
  return index === -1 ? CATEGORIES_BY_URGENCY.length : index;
}

/** The most urgent category first, then by title. */
export function sortEssentials(articles: ContentSummary[]): ContentSummary[] {
  return [...articles].sort(
    (first, second) =>
      getCategoryIndex(first) - getCategoryIndex(second) || first.title.localeCompare(second.title),
  );
}
