import type { ReactNode } from 'react';

import { useTaxonomyLabel } from '@/features/content/content-labels';
import { getItemType, type ContentSummary } from '@/features/content/content-summary';
import { DistrictChip } from '@/features/content/district-chip';
import { useLocation } from '@/features/location/use-location';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { toggleItem, uniqueBy } from '@/lib/collections';
import { Chip, ChipRow } from '@/ui/chip';
import type { Option } from '@/ui/option-sheet';
import { SelectChip } from '@/ui/select-chip';

import type { Filters } from './filters';
import { listingsStrings } from './listings.i18n';

const FILTER_TAGS = ['free', 'indoor', 'family'];

type ChipProps = { filters: Filters; onChange: (filters: Filters) => void };

type Props = ChipProps & {
  /** The unfiltered items, whose types are offered. */
  items: ContentSummary[];
};

function useTypeOptions(items: ContentSummary[]): Option<string>[] {
  const getLabel = useTaxonomyLabel();
  const options = [...new Set(items.map(getItemType))].map((value) => ({
    value,
    label: getLabel(value),
  }));
  return uniqueBy(options, (option) => option.label).sort((first, second) =>
    first.label.localeCompare(second.label),
  );
}

function LocationChips({ filters, onChange }: ChipProps): ReactNode {
  const t = useStrings(listingsStrings);
  const { position } = useLocation();
  return (
    <>
      <DistrictChip
        district={filters.district}
        onChange={(district) => onChange({ ...filters, district })}
      />
      {position && (
        <Chip
          kind="checkbox"
          label={t('nearestFirst')}
          isSelected={filters.isNearestFirst}
          onPress={() => onChange({ ...filters, isNearestFirst: !filters.isNearestFirst })}
        />
      )}
    </>
  );
}

export function EventFilterChips({ items, filters, onChange }: Props): ReactNode {
  const t = useStrings(listingsStrings);
  const getLabel = useTaxonomyLabel();
  const typeOptions = useTypeOptions(items);
  return (
    <ChipRow>
      {FILTER_TAGS.map((tag) => (
        <Chip
          key={tag}
          kind="checkbox"
          label={getLabel(tag)}
          isSelected={filters.tags.includes(tag)}
          onPress={() => onChange({ ...filters, tags: toggleItem(filters.tags, tag) })}
        />
      ))}
      <SelectChip
        title={t('type')}
        placeholder={t('type')}
        allLabel={t('allTypes')}
        options={typeOptions}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      <LocationChips filters={filters} onChange={onChange} />
    </ChipRow>
  );
}

export function VenueFilterChips({ items, filters, onChange }: Props): ReactNode {
  const t = useStrings(listingsStrings);
  const tCommon = useStrings(commonStrings);
  const typeOptions = useTypeOptions(items);
  return (
    <>
      <ChipRow>
        {[{ value: undefined, label: tCommon('all') }, ...typeOptions].map(({ value, label }) => (
          <Chip
            key={label}
            kind="radio"
            label={label}
            isSelected={filters.type === value}
            onPress={() => onChange({ ...filters, type: value })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {items.some((item) => item.openingIntervals) && (
          <Chip
            kind="checkbox"
            label={t('openNow')}
            isSelected={filters.isOpenNow}
            onPress={() => onChange({ ...filters, isOpenNow: !filters.isOpenNow })}
          />
        )}
        <LocationChips filters={filters} onChange={onChange} />
      </ChipRow>
    </>
  );
}
