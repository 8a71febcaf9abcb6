import type { ReactNode } from 'react';

import { UnavailableState } from '@/features/live-data/live-states';
import type { RemoteList } from '@/features/live-data/remote-search';
import { useStrings } from '@/i18n/i18n';
import { StateView } from '@/ui/state-view';

import { StationRowsSkeleton } from './station-row';
import { stationStrings } from './stations.i18n';

type Props<Item> = {
  search: RemoteList<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
};

/** The rows of a search on the server, or its loading, empty or failed state. */
export function SearchResults<Item>({ search, renderItem }: Props<Item>): ReactNode {
  const t = useStrings(stationStrings);
  if (search.failure) return <UnavailableState query={search} isCompact />;
  if (!search.results) return <StationRowsSkeleton />;
  if (search.results.length === 0) {
    return <StateView icon="magnify" title={t('noMatchTitle')} message={t('noMatchMessage')} />;
  }
  return search.results.map(renderItem);
}
