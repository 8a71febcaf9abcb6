const INLINE_MARKUP = /[\\`*_[\]<>#|~&]/g;
const BULLET_OR_RULE = /^[-+=]/;
const NUMBERED_LIST_MARKER = /^(\d+)([.)])/;

/** Removes control characters, which PostgreSQL's JSON operators reject, and collapses spaces. */
function cleanLine(text: string): string {
  return text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

/** Cuts at a word boundary and appends an ellipsis. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const start = text.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '');
  const wordEnd = start.lastIndexOf(' ');
  return `${wordEnd > maxLength / 2 ? start.slice(0, wordEnd) : start}…`;
}

export function toSingleLine(text: string, maxLength: number): string {
  return truncateText(cleanLine(text), maxLength);
}

/** Makes each line of `text` a paragraph that Markdown displays literally. */
export function toLiteralMarkdown(text: string, maxLength: number): string {
  return truncateText(text, maxLength)
    .split('\n')
    .map(cleanLine)
    .filter(Boolean)
    .map((line) =>
      line
        .replace(INLINE_MARKUP, '\\$&')
        .replace(BULLET_OR_RULE, '\\$&')
        .replace(NUMBERED_LIST_MARKER, '$1\\$2'),
    )
    .join('\n\n');
}
