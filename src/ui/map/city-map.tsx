import type { ReactNode } from 'react';

import type { MapPadding, MapViewProps } from '@/services/map-view';
import { useServices } from '@/services/services';

const DEFAULT_PADDING: MapPadding = { top: 32, right: 32, bottom: 32, left: 32 };

type Props = Pick<MapViewProps, 'label' | 'bounds'> &
  Partial<Omit<MapViewProps, 'padding'>> & { padding?: Partial<MapPadding> };

/** The platform's map view, filling its parent. */
export function CityMap({
  lines = [],
  markers = [],
  isInteractive = true,
  padding,
  ...props
}: Props): ReactNode {
  const { MapView } = useServices();
  return (
    <MapView
      lines={lines}
      markers={markers}
      isInteractive={isInteractive}
      padding={{ ...DEFAULT_PADDING, ...padding }}
      {...props}
    />
  );
}
