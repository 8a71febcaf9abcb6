import type { EventType, State } from 'js-yaml';

/** In other fields "#" is never part of the value, so any comment is allowed. */
const FREE_TEXT_FIELDS = new Set([
  'title',
  'teaser',
  'priceNote',
  'stopNotes',
  'address',
  'sourceName',
  'name',
  'venue',
  'credit',
  'alt',
  'en',
  'de',
]);

/** These match what follows a key or a value. "  # note" counts as a real comment. */
const TRUNCATION_PATTERNS = [
  /^ #/, // "Platform # 17"
  /^:?(\n *-)? +#\S/, // "Hof  #2", or "#2" at the start of a value or list entry
  /^:?\n +#\d/, // "#17" at the start of a continuation line
];

/** A js-yaml listener that collects the free-text fields of which YAML reads a part as a comment. */
export function createTruncationListener(
  truncatedFields: Set<string>,
): (event: EventType, state: State) => void {
  let field = '';
  return (event, { input, position, result }) => {
    if (event !== 'close' || typeof result !== 'string') return;

    if (input[position] === ':') field = result;
    if (!FREE_TEXT_FIELDS.has(field)) return;

    const endIndex = input.slice(0, position).trimEnd().length;
    const isUnquoted = input[endIndex - 1] === result.at(-1);
    const followingText = input.slice(endIndex);
    if (isUnquoted && TRUNCATION_PATTERNS.some((pattern) => pattern.test(followingText))) {
      truncatedFields.add(field);
    }
  };
}
