import type { ReactNode } from 'react';

import { useStrings } from '@/i18n/i18n';
import { IconButton } from '@/ui/button';

import { getSourceId } from './saved-places-store';
import { savedPlacesStrings } from './saved-places.i18n';
import {
  useRemoveSavedPlace,
  useSavedPlaces,
  useSavePlace,
  type SaveTarget,
} from './use-saved-places';

type Props = { target: SaveTarget; name: string; variant?: 'plain' | 'filled' };

export function SaveButton({ target, name, variant = 'plain' }: Props): ReactNode {
  const t = useStrings(savedPlacesStrings);
  const savePlace = useSavePlace();
  const removeSavedPlace = useRemoveSavedPlace();
  const sourceId = typeof target === 'string' ? target : target.placeId;
  const savedPlace = useSavedPlaces()?.find(({ snapshot }) => getSourceId(snapshot) === sourceId);
  const restingColor = variant === 'plain' ? 'textMuted' : 'text';
  return (
    <IconButton
      label={t('save', { name })}
      role="checkbox"
      aria-checked={savedPlace !== undefined}
      icon={savedPlace ? 'bookmark' : 'bookmark-outline'}
      color={savedPlace ? 'accent' : restingColor}
      variant={variant}
      onPress={() => (savedPlace ? removeSavedPlace(savedPlace) : savePlace(target))}
    />
  );
}
