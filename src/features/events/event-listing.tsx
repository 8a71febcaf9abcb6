import { useState, type ReactNode } from 'react';

import { useContentSummaries } from '@/features/content/content-queries';
import { EventFilterChips } from '@/features/listings/filter-chips';
import { applyFilters, hasFilters, NO_FILTERS } from '@/features/listings/filters';
import { Listing } from '@/features/listings/listing';
import { sectionStrings } from '@/features/listings/listings.i18n';
import { useStrings } from '@/i18n/i18n';
import { Chip, ChipRow } from '@/ui/chip';

import { buildAgenda, buildUpcomingAgenda } from './agenda';
import { DateChips } from './date-chips';
import { getFilterRange, getRemainingRange, type DateFilter } from './date-filter';
import { formatDateRange, useTextContext } from './occurrence-text';

export function EventListing({ onOpen }: { onOpen: (id: string) => void }): ReactNode {
  const tSection = useStrings(sectionStrings);
  const context = useTextContext();
  const { now, language, t } = context;
  const events = useContentSummaries('event');
  const [dateFilter, setDateFilter] = useState<DateFilter>();
  const [filters, setFilters] = useState(NO_FILTERS);

  const matchingEvents = applyFilters(events ?? [], filters, now);
  const sections = dateFilter
    ? buildAgenda(matchingEvents, getRemainingRange(dateFilter, now), context)
    : buildUpcomingAgenda(matchingEvents, context);

  function resetFilters(): void {
    setFilters(NO_FILTERS);
    setDateFilter(undefined);
  }

  return (
    <Listing
      title={tSection('events')}
      subtitle={
        dateFilter ? formatDateRange(getFilterRange(dateFilter, now), language) : t('upcoming')
      }
      sections={sections}
      isReading={!events}
      isNearestFirst={filters.isNearestFirst}
      filterKey={JSON.stringify([dateFilter, filters])}
      onResetFilters={dateFilter || hasFilters(filters) ? resetFilters : undefined}
      onOpen={onOpen}
    >
      <ChipRow>
        <Chip
          kind="radio"
          label={t('upcoming')}
          isSelected={!dateFilter}
          onPress={() => setDateFilter(undefined)}
        />
        <DateChips filter={dateFilter} onChange={setDateFilter} />
      </ChipRow>
      <EventFilterChips items={events ?? []} filters={filters} onChange={setFilters} />
    </Listing>
  );
}
