import type { ReactNode } from 'react';

import type { StopLocation } from '@/api/types';
import { useStrings } from '@/i18n/i18n';
import { IconButton } from '@/ui/button';

import { useFavouriteActions, useFavourites } from './favourites';
import { isSameStation } from './station';
import { stationStrings } from './stations.i18n';

export function FavouriteStar({ station }: { station: StopLocation }): ReactNode {
  const t = useStrings(stationStrings);
  const favourites = useFavourites() ?? [];
  const { add, remove } = useFavouriteActions();
  const favourite = favourites.find((candidate) => isSameStation(candidate, station));
  return (
    <IconButton
      label={t('favourite')}
      role="checkbox"
      aria-checked={favourite !== undefined}
      icon={favourite ? 'star' : 'star-outline'}
      color={favourite ? 'accent' : 'text'}
      onPress={() => (favourite ? remove(favourite, favourites.indexOf(favourite)) : add(station))}
    />
  );
}
