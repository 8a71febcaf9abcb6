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

type MessageTexts = { title: string; text: string };

export function mapMessageTexts(message: { head?: string; text?: string }): MessageTexts {
  return {
    title: textsByHtml.memo(message.head ?? '').replace(/[.:]$/, ''),
    text: textsByHtml.memo(message.text ?? ''),
  };
}

function listRemarks(
  { Messages, Notes }: VbbRemarkSource,
  formatMessage: (texts: MessageTexts) => string,
): string[] {
  const messageTexts = (Messages?.Message ?? [])
    .filter((message) => message.act !== false)
    .map(mapMessageTexts)
    .map(formatMessage);
  const noteTexts = (Notes?.Note ?? [])
    .filter((note) => WARNING_NOTE_TYPES.has(note.type ?? ''))
    .map((note) => textsByHtml.memo(note.txtN ?? note.value ?? ''));
  return [...new Set([...messageTexts, ...noteTexts])].filter(Boolean);
}

export function mapRemarks(source: VbbRemarkSource): string[] {
  return listRemarks(source, ({ title, text }) =>
    text.startsWith(title) ? text : [title, text].filter(Boolean).join(': '),
  );
}

/** A board's rows are narrow, so a message with a headline is reduced to it. */
export function mapBoardRemarks(source: VbbRemarkSource): string[] {
  return listRemarks(source, ({ title, text }) => title || text);
}
