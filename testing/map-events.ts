import { fireEvent, screen } from '@testing-library/react-native';

import { getBoundsAround, type Point } from '@/lib/geo';
import { toRegion } from '@/services/native/native-map-viewport';

import { fitToCoordinates } from './react-native-maps-mock';

/** Ends a gesture with the square around `centre` in view. */
export function moveMap(centre: Point, radiusMeters: number) {
  const region = toRegion(getBoundsAround(centre, radiusMeters));
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
}

export function getMarkerLabels(): string[] {
  return screen.queryAllByTestId('map-marker').map((marker) => marker.props.accessibilityLabel);
}

export function getMarker(label: string) {
  const marker = screen
    .getAllByTestId('map-marker')
    .find(({ props }) => props.accessibilityLabel === label);
  if (!marker) throw new Error(`No marker has the label "${label}"; found: ${getMarkerLabels()}`);
  return marker;
}

/** The centre of the area that the camera was last fitted to. */
export function getCameraCentre(): Point {
  const [[southWest, northEast]] = fitToCoordinates.mock.lastCall;
  return {
    lat: (southWest.latitude + northEast.latitude) / 2,
    lng: (southWest.longitude + northEast.longitude) / 2,
  };
}
