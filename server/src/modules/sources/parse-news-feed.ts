import { parseFeed } from 'feedsmith';

import { convertHtmlToText } from '../../lib/html-to-text.ts';
import { isWebUrl } from '../publishing/field-schemas.ts';
import { classifyNews, findDistrictByName, findDistrictInTitle } from './classification.ts';
import { parseFeedDate } from './feed-date.ts';
import {
  MAX_FIELD_LENGTH,
  parseEntries,
  type ImportedItem,
  type ParsedSource,
} from './imported-item.ts';
import type { Source } from './source-list.ts';

type FeedText = { value?: string; type?: string };

type FeedEntry = {
  guid?: string;
  title?: FeedText;
  summary?: FeedText;
  link?: string;
  date?: string;
  categories: (string | undefined)[];
};

/** The parser accepts a document that is cut off between two elements. */
const CLOSING_ROOT_TAG = /<\/(\w+:)?(rss|feed|RDF)\s*>/i;
const PRESS_RELEASE_NUMBER = /pressemitteilung\.(\d+)\.php/;

function readFeedEntries(xml: string): FeedEntry[] {
  if (!CLOSING_ROOT_TAG.test(xml)) throw new Error('expected a complete RSS or Atom document');

  const { format, feed } = parseFeed(xml);
  if (format === 'atom') {
    return (feed.entries ?? []).map((entry) => ({
      guid: entry.id,
      title: { type: 'text', ...entry.title },
      summary: { type: 'text', ...(entry.summary ?? entry.content) },
      link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      date: entry.published ?? entry.updated,
      categories: entry.categories?.map(({ label, term }) => label ?? term) ?? [],
    }));
  }
  if (format !== 'rss') throw new Error(`expected RSS 2.0 or Atom, received ${format}`);
  return (feed.items ?? []).map((item) => ({
    guid: item.guid?.value,
    title: { value: item.title },
    summary: { value: item.description ?? item.content?.encoded },
    link: item.link ?? (isWebUrl(item.guid?.value ?? '') ? item.guid?.value : undefined),
    date: item.pubDate ?? item.dc?.dates?.[0],
    categories: item.categories?.map(({ name }) => name) ?? [],
  }));
}

function readText({ value = '', type }: FeedText = {}): string {
  const text = value.slice(0, MAX_FIELD_LENGTH);
  return type === 'text' ? text : convertHtmlToText(text);
}

export function getLinkIdentity(link: URL, guid?: string): string {
  const pressReleaseNumber = PRESS_RELEASE_NUMBER.exec(link.pathname)?.[1];
  const query = [...link.searchParams].filter(([name]) => !name.startsWith('utm_'));
  const pathAndQuery = `${link.pathname}?${new URLSearchParams(query)}${link.hash}`;
  return `${link.hostname.replace(/^www\./, '')} ${pressReleaseNumber ?? guid ?? pathAndQuery}`;
}

function parseEntry(entry: FeedEntry, source: Source): ImportedItem {
  const title = readText(entry.title);
  const teaser = readText(entry.summary);
  const link = entry.link ? URL.parse(entry.link, source.url) : null;
  const publishedAt = parseFeedDate(entry.date ?? '');
  if (!title) throw new Error('expected a title');
  if (!link || !isWebUrl(link.href)) throw new Error('expected an http(s) link');
  if (!publishedAt) throw new Error(`expected a publication date, found "${entry.date ?? ''}"`);

  const district =
    source.district ??
    entry.categories.map((name = '') => findDistrictByName(name)).find(Boolean) ??
    findDistrictInTitle(title);
  return {
    identity: getLinkIdentity(link, entry.guid),
    type: 'news',
    title,
    teaser,
    body: '',
    facts: {
      category: source.category ?? classifyNews(title, teaser),
      district,
      tags: [],
      sourceUrl: link.href,
      publishedAt,
    },
  };
}

export function parseNewsFeed(xml: string, source: Source): ParsedSource {
  return parseEntries(readFeedEntries(xml), (entry) => [parseEntry(entry, source)]);
}
