import { useState, type ReactNode } from 'react';

import { useContentSummaries } from '@/features/content/content-queries';
import type { ContentSection } from '@/features/content/content-sections';
import { getOpeningState } from '@/features/content/schedule';
import { VenueFilterChips } from '@/features/listings/filter-chips';
import { applyFilters, hasFilters, NO_FILTERS } from '@/features/listings/filters';
import { Listing } from '@/features/listings/listing';
import { listingsStrings, sectionStrings } from '@/features/listings/listings.i18n';
import { useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import { IconText } from '@/ui/icon-text';
import { Box } from '@/ui/primitives';

type Props = { category: Exclude<ContentSection, 'events'>; onOpen: (id: string) => void };

export function VenueListing({ category, onOpen }: Props): ReactNode {
  const t = useStrings(listingsStrings);
  const tSection = useStrings(sectionStrings);
  const now = useNow();
  const allVenues = useContentSummaries('venue');
  const [filters, setFilters] = useState(NO_FILTERS);

  const venues = allVenues?.filter((venue) => venue.category === category) ?? [];
  const rows = applyFilters(venues, filters, now).map((item) => ({ item }));
  const unknownHoursCount = filters.isOpenNow
    ? applyFilters(venues, { ...filters, isOpenNow: false }, now).filter(
        (venue) => getOpeningState(venue, now).kind === 'unknown',
      ).length
    : 0;

  return (
    <Listing
      title={tSection(category)}
      subtitle={venues.length > 0 ? t('placeCount', { count: rows.length }) : undefined}
      sections={[{ key: category, rows }]}
      isReading={!allVenues}
      isNearestFirst={filters.isNearestFirst}
      filterKey={JSON.stringify(filters)}
      notice={
        unknownHoursCount > 0 ? (
          <Box paddingHorizontal="l" paddingVertical="xs">
            <IconText
              icon="clock-alert-outline"
              text={t('unknownHours', { count: unknownHoursCount })}
            />
          </Box>
        ) : undefined
      }
      onResetFilters={hasFilters(filters) ? () => setFilters(NO_FILTERS) : undefined}
      onOpen={onOpen}
    >
      {venues.length > 0 && (
        <VenueFilterChips items={venues} filters={filters} onChange={setFilters} />
      )}
    </Listing>
  );
}
