import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { Chip, ChipRow } from '@/ui/chip';
import { Box, Row } from '@/ui/primitives';
import { SegmentedControl } from '@/ui/segmented-control';
import { useIsLargeText } from '@/ui/use-is-large-text';

import { formatRadius, RADII_METERS, type NearbyFilters } from './nearby-filters';
import { nearbyStrings } from './nearby.i18n';
import { getPlacePinStyle, PLACE_CATEGORIES, usePlaceCategoryLabel } from './place-labels';

type Props = { filters: NearbyFilters; onChange: (changes: Partial<NearbyFilters>) => void };

export function CategoryChips({ filters, onChange }: Props): ReactNode {
  const getCategoryLabel = usePlaceCategoryLabel();
  return (
    <ChipRow>
      {PLACE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          kind="radio"
          label={getCategoryLabel(category)}
          icon={getPlacePinStyle(category).icon}
          isSelected={category === filters.category}
          onPress={() => onChange({ category })}
        />
      ))}
    </ChipRow>
  );
}

export function RadiusAndHoursControls({ filters, onChange }: Props): ReactNode {
  const t = useStrings(nearbyStrings);
  const isLargeText = useIsLargeText();
  return (
    <Row gap="s" flexWrap="wrap" paddingHorizontal="l" paddingBottom="xs">
      <Box flexGrow={1} flexBasis={isLargeText ? '100%' : 170}>
        <SegmentedControl
          label={t('radius')}
          segments={RADII_METERS.map((value) => ({ value, label: formatRadius(value) }))}
          value={filters.radiusMeters}
          onChange={(radiusMeters) => onChange({ radiusMeters })}
        />
      </Box>
      <Chip
        kind="checkbox"
        label={t('openNow')}
        isSelected={filters.openNow}
        onPress={() => onChange({ openNow: !filters.openNow })}
      />
    </Row>
  );
}
