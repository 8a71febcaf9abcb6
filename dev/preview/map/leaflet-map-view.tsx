import 'leaflet/dist/leaflet.css';

import type { MapMarker, MapViewProps } from '@/services/map-view';
import { MarkerView } from '@/ui/map/marker-view';
import { useTheme } from '@/ui/theme';
import { divIcon } from 'leaflet';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { MapContainer, Marker, Pane, Polyline, useMapEvents } from 'react-leaflet';

import { LeafletBaseLayer } from './leaflet-base-layer';

function LeafletMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  const [icon] = useState(() =>
    divIcon({ className: 'map-marker', iconSize: [0, 0], html: element }),
  );
  return (
    <>
      <Marker
        position={marker.position}
        icon={icon}
        keyboard={false}
        zIndexOffset={zIndex * 1000}
        eventHandlers={{ click: () => marker.onPress?.() }}
      />
      {createPortal(
        <div role={marker.onPress ? 'button' : 'img'} aria-label={marker.label}>
          <MarkerView appearance={marker.appearance} />
        </div>,
        element,
      )}
    </>
  );
}

function Camera({
  bounds,
  padding,
  cameraRevision,
  onViewportChange,
  onPress,
}: MapViewProps): null {
  const { south, west, north, east } = bounds;
  const { top, right, bottom, left } = padding;
  const map = useMapEvents({
    click: () => onPress?.(),
    moveend: () => {
      const visible = map.getBounds();
      onViewportChange?.({
        bounds: {
          south: visible.getSouth(),
          west: visible.getWest(),
          north: visible.getNorth(),
          east: visible.getEast(),
        },
        zoom: map.getZoom(),
      });
    },
  });

  useEffect(() => {
    map.invalidateSize();
    map.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { paddingTopLeft: [left, top], paddingBottomRight: [right, bottom], animate: false },
    );
  }, [map, cameraRevision, south, west, north, east, top, right, bottom, left]);
  return null;
}

/** The preview's stand-in for Google Maps. */
export function LeafletMapView(props: MapViewProps): ReactNode {
  const { colors } = useTheme();
  const pointerEvents = props.isInteractive ? 'auto' : 'none';
  return (
    <div
      role="group"
      aria-label={props.label}
      style={{
        position: 'absolute',
        inset: 0,
        zIndex: 0,
        background: colors.mapLand,
        pointerEvents,
      }}
    >
      <MapContainer
        center={[0, 0]}
        zoom={9}
        minZoom={8}
        maxZoom={18}
        zoomSnap={0}
        zoomControl={false}
        attributionControl={false}
        keyboard={false}
        style={{ height: '100%', background: 'none' }}
      >
        <LeafletBaseLayer />
        {props.lines.map((line, index) => (
          <Pane
            key={`${line.id} ${index}`}
            name={`${line.id} ${index}`.replace(/\W/g, '-')}
            style={{ zIndex: 400 + index }}
          >
            <Polyline
              positions={line.polyline}
              interactive={false}
              pathOptions={{
                color: line.color,
                weight: line.width,
                dashArray: line.isDashed ? '6 6' : undefined,
                lineCap: line.isDashed ? 'butt' : 'round',
              }}
            />
          </Pane>
        ))}
        {props.markers.map((marker, index) => (
          <LeafletMarker key={marker.id} marker={marker} zIndex={index} />
        ))}
        <Camera {...props} />
      </MapContainer>
    </div>
  );
}
