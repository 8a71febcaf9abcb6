import { splitWords } from '@/lib/normalize-text';

import { createVocabulary, type Vocabulary } from './vocabulary';

export const SEARCH_FIELDS = ['title', 'summary', 'body'] as const;

export type SearchField = (typeof SEARCH_FIELDS)[number];

export type SearchDocument = Record<SearchField, string>;

/** For each field, the indices of the documents that contain a word there. */
type Postings = Partial<Record<SearchField, number[]>>;

export type InvertedIndex = { postingsByWord: Map<string, Postings>; vocabulary: Vocabulary };

type InvertedIndexBuilder = {
  /** Documents are numbered from 0, in the order of the calls. */
  addDocument: (document: SearchDocument) => void;
  getIndex: () => InvertedIndex;
};

export function createInvertedIndexBuilder(): InvertedIndexBuilder {
  const postingsByWord = new Map<string, Postings>();
  // Normalising is the slowest step, so it runs once for each distinct token, such as "Straße,".
  const postingsByToken = new Map<string, Postings[]>();
  let documentCount = 0;

  function getWordPostings(word: string): Postings {
    const postings = postingsByWord.get(word) ?? {};
    postingsByWord.set(word, postings);
    return postings;
  }

  function addToken(token: string): Postings[] {
    const tokenPostings = splitWords(token).map(getWordPostings);
    postingsByToken.set(token, tokenPostings);
    return tokenPostings;
  }

  return {
    addDocument(document) {
      const documentIndex = documentCount++;
      for (const field of SEARCH_FIELDS) {
        document[field].split(' ').forEach((token) => {
          (postingsByToken.get(token) ?? addToken(token)).forEach((postings) => {
            (postings[field] ??= []).push(documentIndex);
          });
        });
      }
    },
    getIndex: () => ({ postingsByWord, vocabulary: createVocabulary(postingsByWord.keys()) }),
  };
}
