import { readFileSync } from 'node:fs';

import type { DateTime } from 'luxon';
import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import { z } from 'zod';

import { toBerlinTime } from '../../src/lib/berlin-time.ts';
import { ITEM_SCHEMAS } from '../../src/modules/publishing/content-schemas.ts';
import type { ItemEntry } from '../../src/modules/publishing/content-types.ts';

/** Seeding twice within this period changes nothing. */
const CLOCK_RESOLUTION_MS = 10 * 60_000;
const RELATIVE_DATE = /^(today|friday)([+-]\d+)( \d\d:\d\d)?$/;

const translationSchema = z.object({
  title: z.string(),
  teaser: z.string(),
  priceNote: z.string().optional(),
  body: z.string().default(''),
});

const sampleSchema = z.object({
  id: z.string(),
  ageMinutes: z.coerce.number().default(24 * 60),
  start: z.string().regex(RELATIVE_DATE).optional(),
  end: z.string().regex(RELATIVE_DATE).optional(),
  facts: z.looseObject({}),
  en: translationSchema.optional(),
  de: translationSchema.optional(),
});

function resolveRelativeDate(relativeDate: string, now: DateTime): string {
  const [, anchor, days, time = ''] = RELATIVE_DATE.exec(relativeDate) ?? [];
  const anchorDate = anchor === 'friday' ? now.set({ weekday: 5 }) : now;
  return `${anchorDate.plus({ days: Number(days) }).toISODate()}${time}`;
}

function readSamples(type: 'news' | 'event', fileName: string, now: DateTime): ItemEntry[] {
  const text = readFileSync(new URL(fileName, import.meta.url), 'utf8');
  const samples = z.array(sampleSchema).parse(load(text, { schema: FAILSAFE_SCHEMA }));
  return samples.map(({ id, ageMinutes, start, end, facts, en, de }) => ({
    id: `sample-${id}`,
    type,
    facts: ITEM_SCHEMAS[type].parse({
      ...facts,
      ...(start && { startsAt: resolveRelativeDate(start, now) }),
      ...(end && { endsAt: resolveRelativeDate(end, now) }),
      sourceName: 'Sample desk',
      sourceUrl: `https://example.org/samples/${id}`,
      publishedAt: now.minus({ minutes: ageMinutes }).toISO(),
    }),
    translations: {
      en: en && { ...en, title: `Sample: ${en.title}` },
      de: de && { ...de, title: `Beispiel: ${de.title}` },
    },
  }));
}

/** The sample news and events, dated relative to the current time. */
export function createSampleEntries(): ItemEntry[] {
  const now = toBerlinTime(new Date(Date.now() - (Date.now() % CLOCK_RESOLUTION_MS)));
  return [...readSamples('news', 'news.yaml', now), ...readSamples('event', 'events.yaml', now)];
}
