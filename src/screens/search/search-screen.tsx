import { useState, type ReactNode } from 'react';

import { ContentRowsSkeleton } from '@/features/content/content-row';
import { EmptyFeedState, OfflineBar } from '@/features/content/feed-states';
import { getContentRoute } from '@/features/content/open-content';
import { ResultList } from '@/features/search/result-list';
import { searchStrings } from '@/features/search/search.i18n';
import { StartingPoints } from '@/features/search/starting-points';
import { useContentSearch } from '@/features/search/use-content-search';
import { useStrings } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { Box } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { StateView } from '@/ui/state-view';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const t = useStrings(searchStrings);
  const [text, setText] = useState('');
  const query = text.trim();
  const results = useContentSearch(query);

  const placeholder = query ? (
    <EmptyFeedState isReading={!results} skeleton={<ContentRowsSkeleton />}>
      <StateView
        icon="magnify"
        title={t('noResultsTitle')}
        message={t('noResultsMessage', { query })}
        action={{
          label: t('StationSearch'),
          icon: 'train',
          onPress: () => navigation.push('StationSearch'),
        }}
      />
    </EmptyFeedState>
  ) : (
    <StartingPoints onSearch={setText} onOpenSection={(name) => navigation.push(name)} />
  );

  return (
    <>
      <ScreenHeader title={t('title')} />
      <Box paddingHorizontal="l" paddingBottom="xs">
        <SearchField placeholder={t('placeholder')} value={text} onChangeText={setText} autoFocus />
      </Box>
      <OfflineBar />
      {results && results.items.length + results.itineraries.length > 0 ? (
        <ResultList
          query={query}
          results={results}
          onOpenItem={(item) => navigation.push(getContentRoute(item), { id: item.id })}
          onOpenItinerary={(id) => navigation.push('ItineraryDetail', { id })}
        />
      ) : (
        <ScreenScrollView>{placeholder}</ScreenScrollView>
      )}
    </>
  );
}
