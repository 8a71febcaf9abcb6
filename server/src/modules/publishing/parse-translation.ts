import type { z } from 'zod';

import type { Translation } from './content-types.ts';
import { MAX_BODY_LENGTH } from './field-schemas.ts';
import { parseYamlFields, type ReportFileProblem } from './yaml-fields.ts';

const FRONT_MATTER = /^(\s*---[ \t]*\n(?:.*?\n)??)[ \t]*---[ \t]*(?:\n|$)(.*)/s;

/** The destination of an inline link, a link definition or an autolink. */
const LINK_DESTINATION =
  /(?<!\\)\]\(\s*<?([^\s)>]*)|^ {0,3}\[[^[\]\n]+\]: *<?([^\s>]+)>?(?: +["'(].*)?$|(?<!\\)<([a-z][\w+.-]+:[^\s<>]*)>/gim;
const ALLOWED_LINK = /^(https?:\/\/|tel:|mailto:)\S/i;

function findBodyProblems(body: string): string[] {
  if (body.length > MAX_BODY_LENGTH) {
    return [`expected at most ${MAX_BODY_LENGTH} characters, found ${body.length}`];
  }
  const problems = [...body.matchAll(LINK_DESTINATION)]
    .map(([, inline, definition, autolink]) => inline ?? definition ?? autolink ?? '')
    .filter((link) => !ALLOWED_LINK.test(link))
    .map(
      (link) =>
        `expected a link that starts with https://, http://, tel: or mailto:, found "${link}"`,
    );
  if (/(?<!\\)!\[/.test(body)) problems.push('expected no image: list images in item.yaml');
  if (/(?<!\\)<(\/?[a-z][a-z0-9]*(\s[^<>]*)?\/?>|!--)/i.test(body)) {
    problems.push('expected Markdown, found HTML');
  }
  if (/[^\P{Cc}\n\t]/u.test(body)) problems.push('expected text without control characters');
  return problems;
}

/** Parses the text of en.md or de.md: YAML front matter, then the Markdown body. */
export function parseTranslation(
  text: string,
  frontMatterSchema: z.ZodType<Omit<Translation, 'body'>>,
  report: ReportFileProblem,
): Translation | undefined {
  const match = FRONT_MATTER.exec(text);
  if (!match) {
    report({ message: 'expected title and teaser between two "---" lines at the top' });
    return undefined;
  }
  const [, frontMatter = '', markdown = ''] = match;
  const fields = parseYamlFields(frontMatter, frontMatterSchema, report);
  const body = markdown.trim();
  for (const message of findBodyProblems(body)) report({ field: 'body', message });
  return fields && { ...fields, body };
}
