import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '../../lib/languages.ts';
import { CONTENT_TYPES } from '../feed/taxonomy.ts';
import {
  ITEM_SCHEMAS,
  itemFrontMatterSchema,
  itineraryFrontMatterSchema,
  itinerarySchema,
  referencesSchema,
} from './content-schemas.ts';
import type { ContentEntry, ContentProblem, References, Translations } from './content-types.ts';
import { idField } from './field-schemas.ts';
import { parseTranslation } from './parse-translation.ts';
import { parseYaml, readTextFile, validateFields, type ReportFileProblem } from './yaml-fields.ts';

export type EntryLocation = Pick<ContentEntry, 'type' | 'id'>;
type EntryDirectory = EntryLocation & { fileNames: string[] };

/** What could be read of an entry. `validEntry` is undefined if item.yaml is invalid. */
export type EntryDraft = EntryLocation & {
  facts: References;
  translations: Translations;
  validEntry?: ContentEntry;
};

export const IMAGES_DIRECTORY_NAME = 'images';
const ENTRY_TYPES = [...CONTENT_TYPES, 'itinerary'] as const;
const FACTS_FILE_NAME = 'item.yaml';
const ENTRY_FILE_NAMES = [FACTS_FILE_NAME, ...LANGUAGES.map((language) => `${language}.md`)];

/** Files that operating systems and text editors leave behind. */
const IGNORED_NAME = /^(\.|~\$|Thumbs\.db$|desktop\.ini$|__MACOSX$|Icon\r$)|(~|\.bak)$/i;

function listFileNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => !IGNORED_NAME.test(name))
    .sort();
}

export function isDirectory(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

/** Keyed by the NFC file name, as item.yaml is read. macOS may store a name in NFD. */
export function listImagePaths(imagesDirectory: string): Map<string, string> {
  const fileNames = isDirectory(imagesDirectory) ? listFileNames(imagesDirectory) : [];
  return new Map(fileNames.map((name) => [name.normalize(), join(imagesDirectory, name)]));
}

export function listEntries(directory: string, problems: ContentProblem[]): EntryDirectory[] {
  const entryDirectories: EntryDirectory[] = [];
  for (const name of listFileNames(directory)) {
    if (name === IMAGES_DIRECTORY_NAME || /^readme\b/i.test(name)) continue;

    const type = ENTRY_TYPES.find((entryType) => entryType === name);
    if (!type || !isDirectory(join(directory, type))) {
      const message = `expected a directory named ${ENTRY_TYPES.join(', ')} or ${IMAGES_DIRECTORY_NAME}`;
      problems.push({ file: name, message });
      continue;
    }
    for (const id of listFileNames(join(directory, type))) {
      const path = join(directory, type, id);
      if (!isDirectory(path)) {
        const message = `expected a directory with ${ENTRY_FILE_NAMES.join(', ')}`;
        problems.push({ file: `${type}/${id}`, message });
        continue;
      }
      const fileNames = listFileNames(path);
      // Git leaves the directory of a deleted item behind if it holds an ignored file.
      if (fileNames.length === 0) continue;

      const message = idField.safeParse(id).error?.issues[0]?.message;
      if (message) problems.push({ file: `${type}/${id}`, message });
      else entryDirectories.push({ type, id, fileNames });
    }
  }
  return entryDirectories;
}

/** Reads synchronously: for thousands of small files, the thread pool is several times slower. */
export function readEntry(
  directory: string,
  { type, id, fileNames }: EntryDirectory,
  problems: ContentProblem[],
): EntryDraft {
  const entryPath = `${type}/${id}`;

  function parseFile<T>(
    name: string,
    parse: (text: string, report: ReportFileProblem) => T | undefined,
  ): T | undefined {
    if (!fileNames.includes(name)) return undefined;
    const file = `${entryPath}/${name}`;
    const report: ReportFileProblem = (problem) => problems.push({ file, ...problem });
    const text = readTextFile(join(directory, file), report);
    return text === undefined ? undefined : parse(text, report);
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

  function validateEntry(fields: unknown, report: ReportFileProblem): ContentEntry | undefined {
    if (type === 'itinerary') {
      const facts = validateFields(fields, itinerarySchema, report);
      return facts && { id, type, facts, translations };
    }
    const facts = validateFields(fields, ITEM_SCHEMAS[type], report);
    return facts && { id, type, facts, translations };
  }

  const { fields, validEntry } =
    parseFile(FACTS_FILE_NAME, (text, report) => {
      const document = parseYaml(text, report);
      return document && { ...document, validEntry: validateEntry(document.fields, report) };
    }) ?? {};
  const facts = validEntry?.facts ?? referencesSchema.safeParse(fields).data ?? { images: [] };
  return { id, type, facts, translations, validEntry };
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
