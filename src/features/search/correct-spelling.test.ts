import fc from 'fast-check';

import { findCorrections } from './correct-spelling';
import { createVocabulary } from './vocabulary';

const letters = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');

const TYPOS = {
  wrong: (word, index, letter) => word.slice(0, index) + letter + word.slice(index + 1),
  extra: (word, index, letter) => word.slice(0, index) + letter + word.slice(index),
  missing: (word, index) => word.slice(0, index) + word.slice(index + 1),
  swapped: (word, index) =>
    word.slice(0, index) + word.charAt(index + 1) + word[index] + word.slice(index + 2),
};

it('does not correct a word to one that only ends alike', () => {
  expect(findCorrections('xylophon', createVocabulary(['saxophone']))).toEqual([]);
});

it.each([
  ['wrong', 4],
  ['extra', 4],
  ['missing', 5],
  ['swapped', 6],
])('corrects a %s letter anywhere in a word of %i letters or more', (typo, minLength) => {
  const words = fc.string({ unit: letters, minLength, maxLength: 16 });

  fc.assert(
    fc.property(words, fc.nat(), letters, (word, number, letter) => {
      const term = TYPOS[typo](word, number % word.length, letter);

      expect(findCorrections(term, createVocabulary([word]))).toEqual([word]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
