import { useState, type ReactNode } from 'react';

import { DateChips } from '@/features/events/date-chips';
import { getFilterRange, isSundayEvening, type DateFilter } from '@/features/events/date-filter';
import { formatDateRange } from '@/features/events/occurrence-text';
import { EventFilterChips } from '@/features/listings/filter-chips';
import { hasFilters, NO_FILTERS } from '@/features/listings/filters';
import { Listing } from '@/features/listings/listing';
import { NextWeekendBanner } from '@/features/weekend/next-weekend-banner';
import { useWeekendGuide } from '@/features/weekend/use-weekend-guide';
import { WeekendSkeleton } from '@/features/weekend/weekend-skeleton';
import { weekendStrings } from '@/features/weekend/weekend.i18n';
import { useLanguage, useStrings } from '@/i18n/i18n';
import { useNow } from '@/lib/clock';
import type { ScreenProps } from '@/navigation/routes';
import { ChipRow } from '@/ui/chip';

const THIS_WEEKEND: DateFilter = { kind: 'thisWeekend' };

export function WeekendScreen({ navigation, route }: ScreenProps<'Weekend'>): ReactNode {
  const t = useStrings(weekendStrings);
  const language = useLanguage();
  const now = useNow();
  const [dateFilter, setDateFilter] = useState(route.params?.dateFilter ?? THIS_WEEKEND);
  const [filters, setFilters] = useState({ ...NO_FILTERS, tags: route.params?.tags ?? [] });
  const { candidates, sections } = useWeekendGuide(dateFilter, filters);
  const isThisWeekend = dateFilter.kind === 'thisWeekend';

  // The chosen date is kept unless it is the only filter.
  function resetFilters(): void {
    if (hasFilters(filters)) setFilters(NO_FILTERS);
    else setDateFilter(THIS_WEEKEND);
  }

  return (
    <Listing
      title={t('title')}
      subtitle={formatDateRange(getFilterRange(dateFilter, now), language)}
      sections={sections}
      isReading={!candidates}
      isNearestFirst={filters.isNearestFirst}
      filterKey={JSON.stringify([dateFilter, filters])}
      skeleton={<WeekendSkeleton />}
      notice={
        isThisWeekend && isSundayEvening(now) ? (
          <NextWeekendBanner onPress={() => setDateFilter({ kind: 'nextWeekend' })} />
        ) : undefined
      }
      onResetFilters={hasFilters(filters) || !isThisWeekend ? resetFilters : undefined}
      onOpen={(id) => navigation.push('PlaceDetail', { id })}
    >
      <ChipRow>
        <DateChips filter={dateFilter} onChange={setDateFilter} />
      </ChipRow>
      <EventFilterChips items={candidates ?? []} filters={filters} onChange={setFilters} />
    </Listing>
  );
}
