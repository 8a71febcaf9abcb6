import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSubstringSearch } from '../../src/modules/stops/bigram-index.ts';

const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', ' '), maxLength: 6 });

test('the bigram index finds the same texts as a full scan', () => {
  fc.assert(
    fc.property(fc.array(textArbitrary), textArbitrary, (texts, substring) => {
      const findContaining = createSubstringSearch(texts, (text) => text);

      expect(findContaining(substring)).toEqual(texts.filter((text) => text.includes(substring)));
    }),
    { seed: 1 },
  );
});
