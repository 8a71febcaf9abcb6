import type { ReactNode } from 'react';

import { PreviewMap } from '@/features/content/preview-map';
import { useStrings } from '@/i18n/i18n';
import { Icon } from '@/ui/icon';

import type { SavedEntry } from './saved-entries';
import { SavedEntryRow } from './saved-entry-row';
import { savedPlacesStrings } from './saved-places.i18n';

type Props = { entries: SavedEntry[]; onOpen: (entry: SavedEntry) => void };

export function SavedPlacesMap({ entries, onOpen }: Props): ReactNode {
  const t = useStrings(savedPlacesStrings);
  const pins = entries.flatMap(({ position, ...entry }) =>
    position ? [{ ...entry, position }] : [],
  );
  return (
    <PreviewMap
      label={t('map')}
      pins={pins}
      renderPreview={(entry) => (
        <SavedEntryRow
          entry={entry}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => onOpen(entry)}
        />
      )}
    />
  );
}
