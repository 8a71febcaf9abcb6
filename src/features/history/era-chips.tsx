import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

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

/** Keeps the selected era's chip at the centre of the row. */
export function EraChips({ eras, selectedEra, onSelect, children }: Props): ReactNode {
  const t = useStrings(eraStrings);
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const rowRef = useRef<ScrollView>(null);
  const [chipCentres, setChipCentres] = useState<Partial<Record<Era, number>>>({});
  const selectedCentre = (selectedEra && chipCentres[selectedEra]) ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedCentre - windowWidth / 2);
    rowRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCentre, windowWidth, isMotionReduced]);

  return (
    <ChipRow ref={rowRef}>
      {children}
      {eras.map((era) => (
        <Chip
          key={era}
          kind="radio"
          label={t(`${era}_short`)}
          isSelected={era === selectedEra}
          onPress={() => onSelect(era)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCentres((centres) => ({ ...centres, [era]: layout.x + layout.width / 2 }))
          }
        />
      ))}
    </ChipRow>
  );
}
