import { existsSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { z } from 'zod';

import { DISTRICTS } from '../../city.ts';
import { LANGUAGES } from '../../lib/languages.ts';
import { EVENT_CATEGORIES, NEWS_CATEGORIES, TAGS } from '../feed/taxonomy.ts';
import {
  createChoiceField,
  createListField,
  createTextField,
  idField,
  latitudeField,
  longitudeField,
  webUrlField,
} from '../publishing/field-schemas.ts';
import {
  createFieldsSchema,
  formatProblem,
  parseYamlFields,
  readTextFile,
  type ReportFileProblem,
} from '../publishing/yaml-fields.ts';

const MAX_SOURCE_COUNT = 200;
const MAX_EXCLUDED_URL_COUNT = 500;

const commonFields = {
  id: idField.optional(),
  name: createTextField(120),
  url: createTextField(2000).refine(
    (url) => /^(https?|file):/i.test(url) && URL.canParse(url),
    'expected an https:, http: or file: URL',
  ),
  lang: createChoiceField(LANGUAGES).default('de'),
  district: createChoiceField(DISTRICTS).optional(),
  excludedUrls: createListField(webUrlField, MAX_EXCLUDED_URL_COUNT).default([]),
};

const eventFields = {
  ...commonFields,
  category: createChoiceField(EVENT_CATEGORIES).optional(),
  homepage: webUrlField.optional(),
};

const sourceSchema = z.discriminatedUnion(
  'format',
  [
    createFieldsSchema({
      format: z.literal('rss'),
      ...commonFields,
      category: createChoiceField(NEWS_CATEGORIES).optional(),
    }),
    createFieldsSchema({
      format: z.literal('ical'),
      ...eventFields,
      venue: createTextField(120).optional(),
      address: createTextField(200).optional(),
      lat: latitudeField.optional(),
      lng: longitudeField.optional(),
      tags: createListField(createChoiceField(TAGS), TAGS.length).default([]),
    }).refine(({ lat, lng }) => !lat === !lng, 'expected both lat and lng'),
    createFieldsSchema({ format: z.literal('berlin_festivals'), ...eventFields }),
  ],
  { error: 'expected a source whose format is rss, ical or berlin_festivals' },
);

const sourceListSchema = createListField(sourceSchema, MAX_SOURCE_COUNT).superRefine(
  (sources, context) => {
    for (const field of ['id', 'name'] as const) {
      const values = sources.map((source) => source[field]);
      values.forEach((value, index) => {
        if (value === undefined || values.indexOf(value) === index) return;
        const message = `expected a unique ${field}, found "${value}" again`;
        context.addIssue({ code: 'custom', path: [index, field], message });
      });
    }
  },
);

export type ListedSource = z.infer<typeof sourceSchema>;
export type Source = ListedSource & { id: string };
export type CalendarSource = Extract<Source, { format: 'ical' }>;

/** Reads sources.yaml. A relative file: URL is resolved against its directory. */
export function loadSources(path: string): ListedSource[] {
  if (!existsSync(path)) throw new Error(`Expected a list of sources at ${path}`);

  const messages: string[] = [];
  const report: ReportFileProblem = (problem) =>
    messages.push(formatProblem({ file: path, ...problem }));
  const text = readTextFile(path, report);
  const sources = text === undefined ? undefined : parseYamlFields(text, sourceListSchema, report);
  if (!sources || messages.length > 0) throw new Error(messages.join('\n'));

  return sources.map((source) => ({
    ...source,
    url: new URL(source.url, pathToFileURL(path)).href,
  }));
}
