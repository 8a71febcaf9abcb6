import { useLocalQuery } from '@/database/local-queries';
import { useTaxonomyLabel } from '@/features/content/content-labels';
import { CONTENT_KEY } from '@/features/content/content-queries';
import { useLanguage } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';

import { searchContent, type SearchResults } from './search-content';
import { loadSearchIndex } from './search-store';

/** Ranked matches from the cached feed, without expired events; undefined while indexing. */
export function useContentSearch(query: string): SearchResults | undefined {
  const language = useLanguage();
  const getLabel = useTaxonomyLabel();
  const now = useNow();
  const { data: index } = useLocalQuery(
    [CONTENT_KEY, language, 'search-index'],
    (database) => loadSearchIndex(database, language, getLabel),
    // Comparing a new index with the previous one would block the thread.
    { structuralSharing: false },
  );
  return index && searchContent(index, query, now);
}
