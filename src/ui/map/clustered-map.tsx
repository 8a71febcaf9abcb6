import { useState, type ComponentProps, type ReactNode } from 'react';

import { defineStrings, useStrings } from '@/i18n/i18n';
import { getBoundsOf, type Bounds } from '@/lib/geo';
import type { MapMarker, MapViewport } from '@/services/map-view';

import { CityMap } from './city-map';
import {
  createPinIndex,
  getClusterPositions,
  getVisibleGroups,
  type PinGroup,
} from './pin-clusters';

const clusterStrings = defineStrings('clusters', {
  cluster: { en: '{{count}} places, zoom in', de: '{{count}} Orte, vergrößern' },
});

/** Tight enough to pass the zoom level at which clustering ends. */
const CLUSTER_MIN_RADIUS_METERS = 40;

type Props = ComponentProps<typeof CityMap> & {
  /** Clustered. `markers`, such as the user or the selected pin, are always drawn, on top. */
  pins: MapMarker[];
};

export function ClusteredMap({ pins, markers = [], ...props }: Props): ReactNode {
  const t = useStrings(clusterStrings);
  const [viewport, setViewport] = useState<MapViewport>();
  const [clusterZoom, setClusterZoom] = useState<{ cameraKey: string; bounds: Bounds }>();
  const [zoomCount, setZoomCount] = useState(0);
  const index = createPinIndex(pins);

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

  const groups = viewport ? getVisibleGroups(index, viewport) : [];
  return (
    <CityMap
      {...props}
      bounds={clusterZoom?.bounds ?? props.bounds}
      cameraRevision={(props.cameraRevision ?? 0) + zoomCount}
      markers={[...groups.map(toMarker), ...markers]}
      onViewportChange={(nextViewport) => {
        setViewport(nextViewport);
        props.onViewportChange?.(nextViewport);
      }}
    />
  );
}
