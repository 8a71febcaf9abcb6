import type { ReactNode } from 'react';

import { useTaxonomyLabel } from '@/features/content/content-labels';
import { DistrictChip } from '@/features/content/district-chip';
import { commonStrings } from '@/i18n/common.i18n';
import { useStrings } from '@/i18n/i18n';
import { Chip, ChipRow } from '@/ui/chip';

import { NEWS_TOPICS, type NewsFilter } from './news-rules';

type Props = { filter: NewsFilter; onChange: (filter: NewsFilter) => void };

export function NewsFilters({ filter, onChange }: Props): ReactNode {
  const tCommon = useStrings(commonStrings);
  const getLabel = useTaxonomyLabel();
  return (
    <ChipRow>
      <DistrictChip
        district={filter.district}
        onChange={(district) => onChange({ ...filter, district })}
      />
      {[undefined, ...NEWS_TOPICS].map((topic) => (
        <Chip
          key={topic ?? 'all'}
          kind="radio"
          label={topic ? getLabel(topic) : tCommon('all')}
          isSelected={topic === filter.topic}
          onPress={() => onChange({ ...filter, topic })}
        />
      ))}
    </ChipRow>
  );
}
