import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/ui/theme';

/** Later rules override earlier ones. Google's points of interest and transit lines are hidden. */
export function createGoogleMapStyle({ colors }: Theme): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.mapPark }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
