import type { ContentSummary } from '@/features/content/content-summary';
import { getBerlinDay, toEpochMs, type CalendarDay } from '@/lib/berlin-time';
import { groupBy } from '@/lib/collections';

export const NEWS_TOPICS = ['development', 'politics', 'public_safety', 'city', 'community'];

const MAX_RELATED_COUNT = 3;

export type NewsFilter = { district?: string; topic?: string };

export type NewsListEntry =
  | { kind: 'day'; day: CalendarDay }
  | { kind: 'lead' | 'article'; article: ContentSummary; hasDivider: boolean };

function sortNewestFirst(articles: ContentSummary[]): ContentSummary[] {
  return articles
    .map((article) => ({ article, time: toEpochMs(article.publishedAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ article }) => article);
}

/** Newest first. City-wide news has no district, and appears under every district. */
export function filterNews(articles: ContentSummary[], filter: NewsFilter): ContentSummary[] {
  return sortNewestFirst(
    articles.filter(
      ({ district, category }) =>
        (!filter.district || !district || district === filter.district) &&
        (!filter.topic || category === filter.topic),
    ),
  );
}

/** The first article as the lead, then the others under a heading for each day. */
export function createNewsEntries([lead, ...articles]: ContentSummary[]): NewsListEntry[] {
  if (!lead) return [];
  const articlesByDay = groupBy(articles, (article) => getBerlinDay(article.publishedAt));
  return [
    { kind: 'lead', article: lead, hasDivider: false },
    ...[...articlesByDay].flatMap(([day, dayArticles]): NewsListEntry[] => [
      { kind: 'day', day },
      ...dayArticles.map((article, index): NewsListEntry => ({
        kind: 'article',
        article,
        hasDivider: index > 0,
      })),
    ]),
  ];
}

/** The latest other news from the article's district, or other city-wide news if it has none. */
export function findRelatedNews(
  article: ContentSummary,
  articles: ContentSummary[],
): ContentSummary[] {
  return sortNewestFirst(
    articles.filter((other) => other.id !== article.id && other.district === article.district),
  ).slice(0, MAX_RELATED_COUNT);
}
