import { useStrings } from '@/i18n/i18n';
import type { MapMarker } from '@/services/map-view';

import { locationStrings } from './location.i18n';
import { useLocation } from './use-location';

/** The marker of the user's position, or none if it is unknown. */
export function useUserMarkers(): MapMarker[] {
  const t = useStrings(locationStrings);
  const { position } = useLocation();
  return position
    ? [{ id: 'user', position, appearance: { kind: 'user' }, label: t('yourLocation') }]
    : [];
}
