import type { ReactNode } from 'react';

import type { Departure } from '@/api/types';
import { compareLines, getLineKey, getVehicleLine } from '@/features/lines/line';
import { lineStrings } from '@/features/lines/lines.i18n';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { PRODUCTS } from '@/lib/city';
import { toggleItem, uniqueBy } from '@/lib/collections';
import { Chip, ChipRow } from '@/ui/chip';
import { SelectChip } from '@/ui/select-chip';

import { NO_FILTER, type BoardFilter } from './departure-rules';
import { departureStrings } from './departures.i18n';

type Props = {
  departures: Departure[];
  filter: BoardFilter;
  onChange: (filter: BoardFilter) => void;
};

/** Choosing a line clears the products, and the reverse, since together they rarely match. */
export function BoardFilterChips({ departures, filter, onChange }: Props): ReactNode {
  const t = useStrings(departureStrings);
  const tLine = useStrings(lineStrings);
  const tCommon = useStrings(commonStrings);
  const lines = uniqueBy(departures.map(getVehicleLine), getLineKey).sort(compareLines);

  return (
    <ChipRow>
      <Chip
        kind="checkbox"
        label={tCommon('all')}
        isSelected={filter.products.length === 0 && !filter.lineKey}
        onPress={() => onChange(NO_FILTER)}
      />
      <SelectChip
        title={t('line')}
        placeholder={t('line')}
        allLabel={t('allLines')}
        options={lines.map((line) => ({ value: getLineKey(line), label: line.name }))}
        value={filter.lineKey}
        onChange={(lineKey) => onChange({ products: [], lineKey })}
      />
      {PRODUCTS.map((product) => (
        <Chip
          key={product}
          kind="checkbox"
          label={tLine(product)}
          isSelected={filter.products.includes(product)}
          onPress={() => onChange({ products: toggleItem(filter.products, product) })}
        />
      ))}
    </ChipRow>
  );
}
