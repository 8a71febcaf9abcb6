import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { LANGUAGES } from '../../lib/languages.ts';
import { findImageProblem, MAX_IMAGE_BYTES } from '../images/image-conversion.ts';
import type { Content, ContentProblem, References } from './content-types.ts';
import {
  IMAGES_DIRECTORY_NAME,
  isDirectory,
  listEntries,
  listImagePaths,
  readEntry,
  type EntryDraft,
  type EntryLocation,
} from './read-entries.ts';
import { formatProblem } from './yaml-fields.ts';

/** The instant until which the entry stays out of the feed, if that is in the future. */
export function getHoldBackDate({
  facts: { publishedAt },
}: {
  facts: References;
}): Date | undefined {
  return publishedAt && publishedAt.getTime() > Date.now() ? publishedAt : undefined;
}

function getFactsPath({ type, id }: EntryLocation): string {
  return `${type}/${id}/item.yaml`;
}

function findDuplicateIds(locations: EntryLocation[]): ContentProblem[] {
  const typesById = new Map(locations.map(({ id, type }) => [id, type]));
  return locations
    .filter(({ id, type }) => typesById.get(id) !== type)
    .map(({ id, type }) => ({
      file: `${type}/${id}`,
      message: `expected a unique id, but ${typesById.get(id)}/${id} has the same`,
    }));
}

function listPlaceReferences({
  linkedPlaceIds = [],
  stops = [],
}: References): { field: string; placeId: string }[] {
  return [
    ...linkedPlaceIds.map((placeId) => ({ field: 'linkedPlaceIds', placeId })),
    ...stops.flatMap((stop, index) =>
      'placeId' in stop && stop.placeId
        ? [{ field: `stops.${index + 1}.placeId`, placeId: stop.placeId }]
        : [],
    ),
  ];
}

function findPlaceProblems(entries: EntryDraft[]): ContentProblem[] {
  const venueIds = new Set(entries.filter(({ type }) => type === 'venue').map(({ id }) => id));
  const holdBackDates = new Map(entries.map((entry) => [entry.id, getHoldBackDate(entry)]));
  const problems: ContentProblem[] = [];
  for (const entry of entries) {
    const file = getFactsPath(entry);
    for (const { field, placeId } of listPlaceReferences(entry.facts)) {
      const placeDate = holdBackDates.get(placeId);
      if (!venueIds.has(placeId)) {
        problems.push({ file, field, message: `expected the id of a venue, found "${placeId}"` });
      } else if (placeDate && placeDate > (getHoldBackDate(entry) ?? new Date())) {
        const message = `expected a published venue, but "${placeId}" has a later publishedAt`;
        problems.push({ file, field, message });
      }
    }
  }
  return problems;
}

function findStopNoteProblems(entry: EntryDraft): ContentProblem[] {
  if (!entry.facts.stops) return [];

  const stopCount = entry.facts.stops.length;
  return LANGUAGES.flatMap((language) => {
    const noteCount = entry.translations[language]?.stopNotes?.length ?? stopCount;
    if (noteCount === stopCount) return [];
    const message = `expected ${stopCount} notes, one for each stop, found ${noteCount}`;
    return [{ file: `${entry.type}/${entry.id}/${language}.md`, field: 'stopNotes', message }];
  });
}

async function findImageProblems(
  entries: EntryDraft[],
  imagesDirectory: string,
): Promise<ContentProblem[]> {
  const pathsByFileName = listImagePaths(imagesDirectory);
  const usedFileNames = new Set<string>();
  const problems: ContentProblem[] = [];
  for (const entry of entries) {
    for (const { file } of entry.facts.images) {
      if (pathsByFileName.has(file)) {
        usedFileNames.add(file);
      } else {
        const message = `expected the name of a file in ${IMAGES_DIRECTORY_NAME}/, found "${file}"`;
        problems.push({ file: getFactsPath(entry), field: 'images', message });
      }
    }
  }
  for (const [fileName, path] of pathsByFileName) {
    if (!usedFileNames.has(fileName)) continue;
    const { size } = await stat(path);
    const message =
      size > MAX_IMAGE_BYTES
        ? `expected at most ${MAX_IMAGE_BYTES / 1e6} MB, found ${size} bytes`
        : await findImageProblem(await readFile(path));
    if (message) problems.push({ file: `${IMAGES_DIRECTORY_NAME}/${fileName}`, message });
  }
  return problems;
}

/** Reads and validates a content directory. Throws one error that lists every problem. */
export async function loadContent(directory: string): Promise<Content> {
  if (!isDirectory(directory)) throw new Error(`Expected a content directory at ${directory}`);

  const fileProblems: ContentProblem[] = [];
  const drafts = listEntries(directory, fileProblems).map((entryDirectory) =>
    readEntry(directory, entryDirectory, fileProblems),
  );
  const imagesDirectory = join(directory, IMAGES_DIRECTORY_NAME);
  const problems = [
    ...fileProblems,
    ...findDuplicateIds(drafts),
    ...findPlaceProblems(drafts),
    ...drafts.flatMap(findStopNoteProblems),
    ...(await findImageProblems(drafts, imagesDirectory)),
  ];
  if (problems.length === 0) {
    return { entries: drafts.flatMap(({ validEntry }) => validEntry ?? []), imagesDirectory };
  }

  const summary = `${problems.length} problem(s) in ${directory}`;
  throw new Error([...problems.map(formatProblem), summary].join('\n'));
}
