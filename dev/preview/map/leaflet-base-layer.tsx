import { divIcon } from 'leaflet';
import { useState, type ReactNode } from 'react';
import { Marker, Pane, Polygon, Polyline, useMap, useMapEvent } from 'react-leaflet';

import type { Polyline as PolylineData } from '@/api/types';
import { useTheme } from '@/ui/theme';

import { NEIGHBOURHOODS, PARKS, WATERWAYS } from './landscape';
import { streets } from './streets.json';

const BERLIN_METERS_PER_PIXEL_AT_ZOOM_0 = 95_250;
const MAX_ROAD_WIDTH = 12;
const MIN_LABEL_ZOOM = 11.5;

/** Replaces the tile server: bus routes as streets, with a few waterways, parks and names. */
export function LeafletBaseLayer(): ReactNode {
  const { colors } = useTheme();
  const [zoom, setZoom] = useState(0);
  const map = useMap();
  useMapEvent('moveend', () => setZoom(map.getZoom()));
  const toPixels = (meters: number): number =>
    Math.max(1, (meters * 2 ** zoom) / BERLIN_METERS_PER_PIXEL_AT_ZOOM_0);

  return (
    <Pane name="base" style={{ zIndex: 300, pointerEvents: 'none' }}>
      <Polygon
        positions={PARKS.map((park) => [park])}
        pathOptions={{ stroke: false, fillColor: colors.mapPark, fillOpacity: 1 }}
      />
      {WATERWAYS.map(({ polyline, widthMeters }) => (
        <Polyline
          key={widthMeters}
          positions={polyline}
          pathOptions={{ color: colors.mapWater, weight: toPixels(widthMeters) }}
        />
      ))}
      <Polyline
        positions={streets as PolylineData[]}
        pathOptions={{ color: colors.mapRoad, weight: Math.min(toPixels(28), MAX_ROAD_WIDTH) }}
      />
      {zoom >= MIN_LABEL_ZOOM &&
        Object.entries(NEIGHBOURHOODS).map(([name, position]) => (
          <Marker
            key={name}
            position={position}
            pane="shadowPane"
            interactive={false}
            keyboard={false}
            icon={divIcon({
              className: 'map-marker',
              iconSize: [0, 0],
              html: `<span class="map-label" aria-hidden="true" style="color: ${colors.textMuted}; -webkit-text-stroke: 3px ${colors.mapLand}">${name}</span>`,
            })}
          />
        ))}
    </Pane>
  );
}
