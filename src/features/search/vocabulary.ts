/**
 * Distinct words in one string, each between two spaces. `indexOf` searches it in native code,
 * about ten times as fast as a loop over an array of words in an interpreter.
 */
export type Vocabulary = string;

export function createVocabulary(words: Iterable<string>): Vocabulary {
  return ` ${[...words].join(' ')} `;
}

function findWords(vocabulary: Vocabulary, pattern: string): string[] {
  const words: string[] = [];
  let matchIndex = vocabulary.indexOf(pattern);
  while (matchIndex >= 0) {
    const start = vocabulary.lastIndexOf(' ', matchIndex) + 1;
    const end = vocabulary.indexOf(' ', start);
    words.push(vocabulary.slice(start, end));
    matchIndex = vocabulary.indexOf(pattern, end);
  }
  return words;
}

export function findWordsByPrefix(vocabulary: Vocabulary, prefix: string): string[] {
  return findWords(vocabulary, ` ${prefix}`);
}

export function findWordsByInfix(vocabulary: Vocabulary, infix: string): string[] {
  return findWords(vocabulary, infix);
}
