import type { ReactNode } from 'react';

import { defineStrings, useStrings } from '@/i18n/i18n';

import { Box } from './primitives';
import { SegmentedControl } from './segmented-control';

const viewToggleStrings = defineStrings('viewToggle', {
  view: { en: 'View', de: 'Ansicht' },
  list: { en: 'List', de: 'Liste' },
  map: { en: 'Map', de: 'Karte' },
});

export type ViewMode = 'list' | 'map';

type Props = { value: ViewMode; onChange: (viewMode: ViewMode) => void };

/** The list or map switch in a ScreenHeader, where it counts as two actions. */
export function ViewToggle({ value, onChange }: Props): ReactNode {
  const t = useStrings(viewToggleStrings);
  return (
    <Box marginRight="s">
      <SegmentedControl<ViewMode>
        label={t('view')}
        segments={[
          { value: 'list', label: t('list'), icon: 'format-list-bulleted' },
          { value: 'map', label: t('map'), icon: 'map-outline' },
        ]}
        value={value}
        onChange={onChange}
      />
    </Box>
  );
}
