import { useState, type ComponentProps, type ReactNode } from 'react';

import { defineStrings, useStrings } from '@/i18n/i18n';
import { getBoundsOf, type Bounds } from '@/lib/geo';
import type { MapMarker, MapViewport } from '@/services/map-view';

import { CityMap } from './city-map';
import {
  createPinIndex,
  getClusterPositions,
  getVisibleGroups,
  spreadPins,
  type PinGroup,
  type PinIndex,
} from './pin-clusters';

const clusterStrings = defineStrings('clusters', {
  cluster: { en: '{{count}} places, zoom in', de: '{{count}} Orte, vergrößern' },
});

/** Every marker is a native view, so their number is limited. */
const MAX_MARKER_COUNT = 150;
/** Tight enough to pass the zoom level at which clustering ends. */
const CLUSTER_MIN_RADIUS_METERS = 40;

type Props = ComponentProps<typeof CityMap> & {
  /** Clustered, whereas `markers` are always drawn. */
  pins: MapMarker[];
  /** This pin is enlarged, and drawn even if it belongs to a cluster. */
  selectedPinId?: string;
};

function toSelectedPin(pin: MapMarker): MapMarker {
  const { appearance } = pin;
  return appearance.kind === 'pin'
    ? { ...pin, appearance: { ...appearance, isSelected: true } }
    : pin;
}

function IndexedMap({
  pins,
  index,
  selectedPinId,
  markers = [],
  ...props
}: Props & { index: PinIndex }): ReactNode {
  const t = useStrings(clusterStrings);
  const [viewport, setViewport] = useState<MapViewport>();
  const [clusterZoom, setClusterZoom] = useState<{ cameraKey: string; bounds: Bounds }>();
  const [zoomCount, setZoomCount] = useState(0);

  // The zoom into a cluster holds until the owner moves the camera itself.
  const cameraKey = JSON.stringify([props.bounds, props.cameraRevision]);
  if (clusterZoom && clusterZoom.cameraKey !== cameraKey) setClusterZoom(undefined);

  function toMarker(group: PinGroup): MapMarker {
    if (group.kind === 'pin') return group.pin;
    return {
      id: `cluster ${group.id}`,
      position: group.position,
      appearance: { kind: 'number', value: group.pinCount },
      label: t('cluster', { count: group.pinCount }),
      onPress: () => {
        const bounds = getBoundsOf(getClusterPositions(index, group.id), CLUSTER_MIN_RADIUS_METERS);
        setClusterZoom({ cameraKey, bounds });
        setZoomCount(zoomCount + 1);
      },
    };
  }

  const selectedPins = pins.filter((pin) => pin.id === selectedPinId).map(toSelectedPin);
  const fixedMarkers = [...markers, ...selectedPins];
  const groups = viewport
    ? getVisibleGroups(index, viewport, MAX_MARKER_COUNT - fixedMarkers.length)
    : [];
  const groupMarkers = groups.map(toMarker).filter((marker) => marker.id !== selectedPinId);
  return (
    <CityMap
      {...props}
      bounds={clusterZoom?.bounds ?? props.bounds}
      cameraRevision={(props.cameraRevision ?? 0) + zoomCount}
      markers={[...groupMarkers, ...fixedMarkers]}
      onViewportChange={(nextViewport) => {
        setViewport(nextViewport);
        props.onViewportChange?.(nextViewport);
      }}
    />
  );
}

/** Separate from IndexedMap, so that the compiler rebuilds the index only when `pins` changes. */
export function ClusteredMap({ pins, ...props }: Props): ReactNode {
  const separatePins = spreadPins(pins);
  const index = createPinIndex(separatePins);
  return <IndexedMap {...props} pins={separatePins} index={index} />;
}
