import { useState, type ReactElement, type ReactNode } from 'react';

import { ContentMap } from '@/features/content/content-map';
import { ContentRowsSkeleton } from '@/features/content/content-row';
import { EmptyFeedState, OfflineBar } from '@/features/content/feed-states';
import { useFeedSync } from '@/features/content/use-feed-sync';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { Box } from '@/ui/primitives';
import { ScreenHeader, ScreenScrollView } from '@/ui/screen';
import { StateView } from '@/ui/state-view';
import { ViewToggle, type ViewMode } from '@/ui/view-toggle';

import { getListedItems, type ListingSection } from './listing-sections';
import { listingsStrings } from './listings.i18n';
import { SectionList } from './section-list';

function EmptyListing({ onResetFilters }: { onResetFilters?: () => void }): ReactNode {
  const t = useStrings(listingsStrings);
  const tCommon = useStrings(commonStrings);
  const { refresh, isSyncing } = useFeedSync();
  return onResetFilters ? (
    <StateView
      icon="filter-variant-remove"
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{ label: tCommon('resetFilters'), onPress: onResetFilters }}
    />
  ) : (
    <StateView
      icon="compass-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{
        label: t('refresh'),
        icon: 'refresh',
        isBusy: isSyncing,
        onPress: () => void refresh(),
      }}
    />
  );
}

type Props = {
  title: string;
  subtitle?: string;
  sections: ListingSection[];
  isReading: boolean;
  isNearestFirst: boolean;
  /** The list starts at the top again whenever this changes. */
  filterKey: string;
  /** Shown above the rows, and above the empty state. */
  notice?: ReactElement;
  skeleton?: ReactNode;
  /** Present while a filter is set. */
  onResetFilters?: () => void;
  onOpen: (id: string) => void;
  /** The rows of filter chips. */
  children: ReactNode;
};

/** A whole screen of content: header, chips, and the items as a list or on a map. */
export function Listing(props: Props): ReactNode {
  const { title, subtitle, sections, isReading, isNearestFirst, filterKey, notice } = props;
  const { skeleton = <ContentRowsSkeleton />, onResetFilters, onOpen, children } = props;
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const items = getListedItems(sections);

  function renderBody(): ReactNode {
    if (isReading || items.length === 0) {
      return (
        <ScreenScrollView>
          <EmptyFeedState isReading={isReading} skeleton={skeleton}>
            {notice}
            <EmptyListing onResetFilters={onResetFilters} />
          </EmptyFeedState>
        </ScreenScrollView>
      );
    }
    if (viewMode === 'map') return <ContentMap items={items} onOpen={({ id }) => onOpen(id)} />;
    return (
      <SectionList
        key={filterKey}
        sections={sections}
        isNearestFirst={isNearestFirst}
        header={notice}
        onOpen={onOpen}
      />
    );
  }

  return (
    <Box flex={1}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        actions={<ViewToggle value={viewMode} onChange={setViewMode} />}
        actionCount={2}
      />
      {children}
      <OfflineBar />
      <Box flex={1} marginTop="xs">
        {renderBody()}
      </Box>
    </Box>
  );
}
