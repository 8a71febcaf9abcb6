import { readFileSync, statSync } from 'node:fs';

import { decodeBuffer } from 'encoding-sniffer';
import { FAILSAFE_SCHEMA, load, Type, YAMLException } from 'js-yaml';
import { z } from 'zod';

import type { ContentProblem } from './content-types.ts';
import { createTruncationListener } from './truncated-text.ts';

export type ReportFileProblem = (problem: Omit<ContentProblem, 'file'>) => void;

const MAX_TEXT_FILE_BYTES = 100_000;

/** Reads every scalar but null as a string, so that "18:30" and "1989" stay text. */
const TEXT_SCHEMA = FAILSAFE_SCHEMA.extend({
  implicit: [
    new Type('tag:yaml.org,2002:null', {
      kind: 'scalar',
      resolve: (text) => text === 'null' || text === '~',
      construct: () => null,
    }),
  ],
});

export function formatProblem({ file, field, message }: ContentProblem): string {
  return [file, field, message].filter(Boolean).join(': ');
}

export function createFieldsSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape, z.core.$strict> {
  const fieldNames = Object.keys(shape).join(', ');
  return z.strictObject(shape, {
    error: ({ code }) =>
      code === 'unrecognized_keys'
        ? `unknown field, expected one of ${fieldNames}`
        : `expected "field: value" lines with the fields ${fieldNames}`,
  });
}

/** Returns the text with LF line ends and composed umlauts. */
export function readTextFile(path: string, report: ReportFileProblem): string | undefined {
  const { size } = statSync(path);
  if (size > MAX_TEXT_FILE_BYTES) {
    report({ message: `expected at most ${MAX_TEXT_FILE_BYTES / 1000} kB, found ${size} bytes` });
    return undefined;
  }
  const text = decodeBuffer(readFileSync(path), { defaultEncoding: 'utf-8', maxBytes: 3 });
  if (text.includes('\uFFFD') || text.includes('\0')) {
    report({ message: 'expected UTF-8 text: save the file again with the encoding UTF-8' });
    return undefined;
  }
  return text.replace(/\r\n?/g, '\n').normalize();
}

function reportIssue(issue: z.core.$ZodIssue, report: ReportFileProblem): void {
  const path = issue.path.map((key) => (typeof key === 'number' ? key + 1 : String(key)));
  const fieldPaths =
    issue.code === 'unrecognized_keys' ? issue.keys.map((key) => [...path, key]) : [path];
  for (const fieldPath of fieldPaths)
    report({ field: fieldPath.join('.'), message: issue.message });
}

function describeSyntaxError(error: unknown): string {
  const cause =
    error instanceof YAMLException && error.mark
      ? `${error.reason} in line ${error.mark.line + 1}`
      : String(error);
  return `expected valid YAML (${cause}). Put a value in quotes if it contains ": " or "#", or starts with a symbol`;
}

/** An empty field counts as absent. `visited` is needed because YAML aliases can form cycles. */
function unsetEmptyValues(node: unknown, visited = new Set<unknown>()): void {
  if (typeof node !== 'object' || node === null || visited.has(node)) return;
  visited.add(node);
  for (const [key, value] of Object.entries(node)) {
    if (value === null || value === '') Reflect.set(node, key, undefined);
    else unsetEmptyValues(value, visited);
  }
}

/** Returns the unvalidated document, or undefined after a syntax error. */
export function parseYaml(
  text: string,
  report: ReportFileProblem,
): { fields: unknown } | undefined {
  const truncatedFields = new Set<string>();
  let fields: unknown;
  try {
    // Text pasted from a web page has no-break spaces, which YAML does not accept as separators.
    fields = load(text.replaceAll('\u00A0', ' '), {
      schema: TEXT_SCHEMA,
      listener: createTruncationListener(truncatedFields),
    });
  } catch (error) {
    report({ message: describeSyntaxError(error) });
    return undefined;
  }
  for (const field of truncatedFields) {
    const message = 'expected quotes around a value with "#", or two spaces before a "# comment"';
    report({ field, message });
  }
  unsetEmptyValues(fields);
  return { fields };
}

export function validateFields<T>(
  fields: unknown,
  schema: z.ZodType<T>,
  report: ReportFileProblem,
): T | undefined {
  const result = schema.safeParse(fields);
  for (const issue of result.error?.issues ?? []) reportIssue(issue, report);
  return result.data;
}

export function parseYamlFields<T>(
  text: string,
  schema: z.ZodType<T>,
  report: ReportFileProblem,
): T | undefined {
  const document = parseYaml(text, report);
  return document && validateFields(document.fields, schema, report);
}
