import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import type { z } from 'zod';

import { LANGUAGES } from '../../lib/languages.ts';
import { CONTENT_TYPES } from '../feed/taxonomy.ts';
import {
  ITEM_SCHEMAS,
  itemFrontMatterSchema,
  itineraryFrontMatterSchema,
  itinerarySchema,
} from './content-schemas.ts';
import type { ContentEntry, ContentProblem, Translations } from './content-types.ts';
import { idField } from './field-schemas.ts';
import { parseTranslation } from './parse-translation.ts';
import { parseYamlFields, readTextFile, type ReportProblem } from './yaml-fields.ts';

export type EntryLocation = Pick<ContentEntry, 'type' | 'id'>;

export const IMAGES_DIRECTORY_NAME = 'images';
const ENTRY_TYPES = [...CONTENT_TYPES, 'itinerary'] as const;
const FACTS_FILE_NAME = 'item.yaml';
const ENTRY_FILE_NAMES = [FACTS_FILE_NAME, ...LANGUAGES.map((language) => `${language}.md`)];

/** Files that operating systems and text editors leave behind. */
const IGNORED_NAME = /^(\.|~\$|Thumbs\.db$|desktop\.ini$|__MACOSX$|Icon\r$)|(~|\.bak)$/i;

export function listFileNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => !IGNORED_NAME.test(name))
    .sort();
}

export function isDirectory(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

export function listEntries(directory: string, problems: ContentProblem[]): EntryLocation[] {
  const locations: EntryLocation[] = [];
  for (const name of listFileNames(directory)) {
    if (name === IMAGES_DIRECTORY_NAME || /^readme\b/i.test(name)) continue;

    const type = ENTRY_TYPES.find((entryType) => entryType === name);
    if (!type || !isDirectory(join(directory, type))) {
      const message = `expected a directory named ${ENTRY_TYPES.join(', ')} or ${IMAGES_DIRECTORY_NAME}`;
      problems.push({ file: name, message });
      continue;
    }
    for (const id of listFileNames(join(directory, type))) {
      const message = isDirectory(join(directory, type, id))
        ? idField.safeParse(id).error?.issues[0]?.message
        : `expected a directory with ${ENTRY_FILE_NAMES.join(', ')}`;
      if (message) problems.push({ file: `${type}/${id}`, message });
      else locations.push({ type, id });
    }
  }
  return locations;
}

/**
 * Returns undefined if item.yaml is invalid. Reads synchronously, which for thousands of small
 * files is several times faster than the thread pool.
 */
export function readEntry(
  directory: string,
  { type, id }: EntryLocation,
  problems: ContentProblem[],
): ContentEntry | undefined {
  const entryPath = `${type}/${id}`;
  const fileNames = listFileNames(join(directory, entryPath));
  if (fileNames.length === 0) return undefined;

  function parseFile<T>(
    name: string,
    parse: (text: string, report: ReportProblem) => T | undefined,
  ): T | undefined {
    if (!fileNames.includes(name)) return undefined;
    const file = `${entryPath}/${name}`;
    const report: ReportProblem = (problem) => problems.push({ file, ...problem });
    const text = readTextFile(join(directory, file), report);
    return text === undefined ? undefined : parse(text, report);
  }

  function parseFacts<T>(schema: z.ZodType<T>): T | undefined {
    return parseFile(FACTS_FILE_NAME, (text, report) => parseYamlFields(text, schema, report));
  }

  problems.push(...findFileNameProblems(entryPath, fileNames));
  const frontMatterSchema =
    type === 'itinerary' ? itineraryFrontMatterSchema : itemFrontMatterSchema;
  const translations: Translations = {};
  for (const language of LANGUAGES) {
    translations[language] = parseFile(`${language}.md`, (text, report) =>
      parseTranslation(text, frontMatterSchema, report),
    );
  }
  if (type === 'itinerary') {
    const facts = parseFacts(itinerarySchema);
    return facts && { id, type, facts, translations };
  }
  const facts = parseFacts(ITEM_SCHEMAS[type]);
  return facts && { id, type, facts, translations };
}

function findFileNameProblems(entryPath: string, fileNames: string[]): ContentProblem[] {
  const problems = fileNames
    .filter((name) => !ENTRY_FILE_NAMES.includes(name))
    .map((name) => ({
      file: `${entryPath}/${name}`,
      message: `unknown file, expected one of ${ENTRY_FILE_NAMES.join(', ')}`,
    }));
  if (!fileNames.includes(FACTS_FILE_NAME)) {
    problems.push({ file: entryPath, message: `expected the file ${FACTS_FILE_NAME}` });
  }
  if (!LANGUAGES.some((language) => fileNames.includes(`${language}.md`))) {
    problems.push({ file: entryPath, message: 'expected the file en.md, de.md or both' });
  }
  return problems;
}
