import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { Chip, ChipRow } from '@/ui/chip';

import type { Era } from './eras';
import { eraStrings } from './eras.i18n';

type Props = {
  eras: Era[];
  selectedEra: Era | undefined;
  onSelect: (era: Era) => void;
  /** A chip before the eras. */
  children?: ReactNode;
};

export function EraChips({ eras, selectedEra, onSelect, children }: Props): ReactNode {
  const t = useStrings(eraStrings);
  return (
    <ChipRow>
      {children}
      {eras.map((era) => (
        <Chip
          key={era}
          kind="radio"
          label={t(`${era}_short`)}
          isSelected={era === selectedEra}
          onPress={() => onSelect(era)}
        />
      ))}
    </ChipRow>
  );
}
