import { LRUCache } from 'lru-cache';

import { convertHtmlToText } from '../../../lib/html-to-text.ts';
import type { VbbRemarkSource } from './response-schemas.ts';

/**
 * HAFAS note types for real-time messages, delay reasons, cancellations, diversions and platform
 * changes. The others are amenities (A), internal data (I) and hints (H).
 */
const WARNING_NOTE_TYPES = new Set(['D', 'G', 'M', 'N', 'O', 'P', 'R', 'X', 'Y', 'Z']);

/** A board repeats one message on every row of the affected line. */
const textsByHtml = new LRUCache<string, string>({
  max: 500,
  memoMethod: (html) => convertHtmlToText(html),
});

export function mapMessageTexts(message: { head?: string; text?: string }): {
  title: string;
  text: string;
} {
  return {
    title: textsByHtml.memo(message.head ?? '').replace(/[.:]$/, ''),
    text: textsByHtml.memo(message.text ?? ''),
  };
}

export function mapRemarks({ Messages, Notes }: VbbRemarkSource): string[] {
  const messageTexts = (Messages?.Message ?? [])
    .filter((message) => message.act !== false)
    .map(mapMessageTexts)
    .map(({ title, text }) =>
      text.startsWith(title) ? text : [title, text].filter(Boolean).join(': '),
    );
  const noteTexts = (Notes?.Note ?? [])
    .filter((note) => WARNING_NOTE_TYPES.has(note.type ?? ''))
    .map((note) => textsByHtml.memo(note.txtN ?? note.value ?? ''));
  return [...new Set([...messageTexts, ...noteTexts])].filter(Boolean);
}
