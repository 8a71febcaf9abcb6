import type { ReactNode } from 'react';

import { useUserMarkers } from '@/features/location/use-user-markers';
import { useStrings } from '@/i18n/i18n';
import { scaleBounds, type Bounds } from '@/lib/geo';
import type { MapMarker, MapViewport } from '@/services/map-view';
import { ClusteredMap } from '@/ui/map/clustered-map';
import type { MarkerAppearance } from '@/ui/map/marker-view';

import { getItemsInView, type MapItem } from './map-items';
import { mapStrings } from './map.i18n';
import type { MapLayers } from './use-map-layers';

const MIN_STATION_ZOOM = 13.3;
const MIN_STATION_CAPTION_ZOOM = 14.3;
/** Leaves most of the marker limit to the pins. */
const MAX_STATION_COUNT = 60;
/** Also mounts the stations beneath the toolbar. */
const STATION_OVERSCAN_FACTOR = 1.4;

function getVisibleStations(stations: MapItem[], viewport: MapViewport | undefined): MapItem[] {
  if (!viewport || viewport.zoom < MIN_STATION_ZOOM) return [];
  const bounds = scaleBounds(viewport.bounds, STATION_OVERSCAN_FACTOR);
  return getItemsInView(stations, bounds).slice(0, MAX_STATION_COUNT);
}

type Props = {
  layers: MapLayers;
  selectedItem: MapItem | undefined;
  bounds: Bounds;
  cameraRevision: number;
  topPadding: number;
  viewport: MapViewport | undefined;
  onViewportChange: (viewport: MapViewport) => void;
  onSelect: (item: MapItem) => void;
  onDeselect: () => void;
};

/** The Map tab's lines, pins and station dots. */
export function LayeredMap({
  layers,
  selectedItem,
  topPadding,
  viewport,
  onSelect,
  onDeselect,
  ...cameraProps
}: Props): ReactNode {
  const { pinItems, stationItems, railLines } = layers;
  const t = useStrings(mapStrings);
  const userMarkers = useUserMarkers();

  function toMarker(item: MapItem, appearance: MarkerAppearance): MapMarker {
    const { id, kind, name, lat, lng } = item;
    const label = kind === 'disruption' ? t('disruptionAt', { name }) : name;
    return { id, position: { lat, lng }, appearance, label, onPress: () => onSelect(item) };
  }

  const pins = pinItems.map((item) => toMarker(item, { kind: 'pin', ...item.pinStyle }));
  const hasCaptions = viewport !== undefined && viewport.zoom >= MIN_STATION_CAPTION_ZOOM;
  const stationMarkers = getVisibleStations(stationItems, viewport)
    .filter((item) => item.id !== selectedItem?.id)
    .map((item) =>
      toMarker(item, {
        kind: 'station',
        caption: hasCaptions ? item.name : undefined,
        captionSide: 'below',
      }),
    );
  // A station or a search result has a pin only while it is selected.
  const temporaryPins =
    selectedItem && !pinItems.includes(selectedItem)
      ? [toMarker(selectedItem, { kind: 'pin', ...selectedItem.pinStyle, isSelected: true })]
      : [];

  return (
    <ClusteredMap
      {...cameraProps}
      label={t('map')}
      padding={{ top: topPadding, right: 0, bottom: 0, left: 0 }}
      lines={railLines}
      pins={pins}
      selectedPinId={selectedItem?.id}
      markers={[...stationMarkers, ...userMarkers, ...temporaryPins]}
      onPress={onDeselect}
    />
  );
}
