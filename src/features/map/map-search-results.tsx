import { useState, type ReactNode } from 'react';

import { ContentRow } from '@/features/content/content-row';
import { EndpointRow } from '@/features/journeys/endpoint-row';
import { useEndpointSearch } from '@/features/journeys/use-endpoint-search';
import { placesStrings } from '@/features/places/places.i18n';
import { useContentSearch } from '@/features/search/use-content-search';
import { SearchResults } from '@/features/stations/search-results';
import { useStrings } from '@/i18n/i18n';
import { Text } from '@/ui/primitives';
import { SectionHeader } from '@/ui/section-header';

import { createContentItems, createMatchItem, type MapItem, type MapItemOf } from './map-items';
import { mapStrings } from './map.i18n';

/** Few enough for the first stops and addresses to show above the keyboard. */
const INITIAL_GUIDE_ROW_COUNT = 2;
const GUIDE_PAGE_SIZE = 20;

type Props = { query: string; onSelect: (item: MapItem) => void };

function GuideResults({
  items,
  onSelect,
}: Pick<Props, 'onSelect'> & { items: MapItemOf<'content'>[] }): ReactNode {
  const t = useStrings(mapStrings);
  const [rowCount, setRowCount] = useState(INITIAL_GUIDE_ROW_COUNT);
  const remainingCount = items.length - rowCount;
  const showMore = {
    label: t('showMore', { count: remainingCount }),
    onPress: () => setRowCount(rowCount + GUIDE_PAGE_SIZE),
  };
  return (
    <>
      <SectionHeader
        title={t('guideResults')}
        paddingHorizontal="l"
        action={remainingCount > 0 ? showMore : undefined}
      />
      {items.slice(0, rowCount).map((item) => (
        <ContentRow key={item.id} item={item.content} onPress={() => onSelect(item)} />
      ))}
    </>
  );
}

/** Guide items, which are found offline too, then stops and addresses from the server. */
export function MapSearchResults({ query, onSelect }: Props): ReactNode {
  const t = useStrings(mapStrings);
  const tPlaces = useStrings(placesStrings);
  const guideItems = createContentItems(useContentSearch(query)?.items ?? []);
  const endpointSearch = useEndpointSearch(query);
  const hasGuideItems = guideItems.length > 0;
  const guideResults = hasGuideItems && (
    <GuideResults key={query} items={guideItems} onSelect={onSelect} />
  );
  if (hasGuideItems && endpointSearch.results?.length === 0) return guideResults;

  return (
    <>
      {guideResults}
      {hasGuideItems && <SectionHeader title={t('remoteResults')} paddingHorizontal="l" />}
      <SearchResults
        search={endpointSearch}
        renderItem={(match, index) => (
          <EndpointRow key={index} match={match} onPress={() => onSelect(createMatchItem(match))} />
        )}
      />
      {endpointSearch.results?.some((match) => match.kind !== 'stop') && (
        <Text variant="caption" padding="l">
          {tPlaces('credit')}
        </Text>
      )}
    </>
  );
}
