import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { DISTRICT_NAMES } from '@/lib/city';
import { SelectChip } from '@/ui/select-chip';

import { contentStrings } from './content.i18n';

const DISTRICT_OPTIONS = Object.entries(DISTRICT_NAMES).map(([value, label]) => ({ value, label }));

type Props = { district: string | undefined; onChange: (district: string | undefined) => void };

export function DistrictChip({ district, onChange }: Props): ReactNode {
  const t = useStrings(contentStrings);
  return (
    <SelectChip
      title={t('district')}
      placeholder={t('allDistricts')}
      allLabel={t('allDistricts')}
      options={DISTRICT_OPTIONS}
      value={district}
      onChange={onChange}
    />
  );
}
