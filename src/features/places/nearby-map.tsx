import { useState, type ReactNode } from 'react';

import type { NearbyPlace, Polyline } from '@/api/types';
import { LocateButton } from '@/features/location/locate-button';
import { useUserMarkers } from '@/features/location/use-user-markers';
import { useStrings } from '@/i18n/i18n';
import {
  getBoundsAround,
  getBoundsCentre,
  getBoundsOf,
  getDistanceMeters,
  getPointOnCircle,
  scaleBounds,
  type Point,
} from '@/lib/geo';
import type { MapMarker } from '@/services/map-view';
import { Button } from '@/ui/button';
import { ClusteredMap } from '@/ui/map/clustered-map';
import { Box } from '@/ui/primitives';
import { FLOATING_SHADOW, useTheme } from '@/ui/theme';

import { nearbyStrings } from './nearby.i18n';
import { getPlacePinStyle, usePlaceName } from './place-labels';

const CIRCLE_SEGMENT_COUNT = 72;
/** These leave room for the pins on the edge of the framed area. */
const CIRCLE_MARGIN_FACTOR = 1.12;
const FOCUS_MARGIN_FACTOR = 1.5;
const MIN_FOCUS_RADIUS_METERS = 200;
/** "Search this area" appears once the map is this fraction of the radius off the search. */
const NEW_AREA_FRACTION = 0.3;

function createCircle(centre: Point, radiusMeters: number): Polyline {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const { lat, lng } = getPointOnCircle(centre, radiusMeters, index / CIRCLE_SEGMENT_COUNT);
    return [lat, lng];
  });
}

type Props = {
  centre: Point;
  /** False if the user's own marker already stands at `centre`. */
  isCentreMarked: boolean;
  radiusMeters: number;
  places: NearbyPlace[] | undefined;
  selectedId: string | undefined;
  /** The camera frames the way from `centre` to this point instead of the whole circle. */
  focus: Point | undefined;
  cameraRevision: number;
  sheetHeight: number;
  onSelect: (placeId: string | undefined) => void;
  onSearchArea: (centre: Point) => void;
  onLocate: () => void;
};

/** The search circle and its results, above the sheet. */
export function NearbyMap(props: Props): ReactNode {
  const { centre, radiusMeters, places, selectedId, focus, sheetHeight, onSelect } = props;
  const t = useStrings(nearbyStrings);
  const { colors } = useTheme();
  const getPlaceName = usePlaceName();
  const userMarkers = useUserMarkers();
  const [movedCentre, setMovedCentre] = useState<Point>();

  const pins = (places ?? []).map((place): MapMarker => ({
    id: place.placeId,
    position: { lat: place.lat, lng: place.lng },
    appearance: { kind: 'pin', ...getPlacePinStyle(place.category) },
    label: getPlaceName(place),
    onPress: () => onSelect(place.placeId),
  }));
  const centreMarker: MapMarker = {
    id: 'search centre',
    position: centre,
    appearance: { kind: 'station', isEmphasised: true },
    label: t('searchCentre'),
  };
  const bounds = focus
    ? getBoundsOf([centre, focus], MIN_FOCUS_RADIUS_METERS)
    : getBoundsAround(centre, radiusMeters);
  const polyline = createCircle(centre, radiusMeters);
  const isOffCentre = (point: Point): boolean =>
    getDistanceMeters(point, centre) > radiusMeters * NEW_AREA_FRACTION;

  return (
    <>
      <ClusteredMap
        label={t('map')}
        bounds={scaleBounds(bounds, focus ? FOCUS_MARGIN_FACTOR : CIRCLE_MARGIN_FACTOR)}
        cameraRevision={props.cameraRevision}
        padding={{ top: 0, right: 0, bottom: sheetHeight, left: 0 }}
        lines={[{ id: 'radius', polyline, color: colors.accent, width: 1.5, isDashed: true }]}
        pins={pins}
        selectedPinId={selectedId}
        markers={props.isCentreMarked ? [centreMarker, ...userMarkers] : userMarkers}
        onViewportChange={(viewport) => {
          const mapCentre = getBoundsCentre(viewport.bounds);
          setMovedCentre(isOffCentre(mapCentre) ? mapCentre : undefined);
        }}
        onPress={() => onSelect(undefined)}
      />
      {movedCentre && isOffCentre(movedCentre) && !selectedId && (
        <Box
          position="absolute"
          top={12}
          left={12}
          right={12}
          alignItems="center"
          pointerEvents="box-none"
        >
          <Button
            label={t('searchArea')}
            icon="magnify"
            size="small"
            borderRadius="full"
            style={FLOATING_SHADOW}
            onPress={() => props.onSearchArea(movedCentre)}
          />
        </Box>
      )}
      <Box position="absolute" right={12} bottom={sheetHeight + 12}>
        <LocateButton onPress={props.onLocate} />
      </Box>
    </>
  );
}
