import 'leaflet/dist/leaflet.css';

import { divIcon } from 'leaflet';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { MapContainer, Marker, Pane, Polyline, useMapEvents } from 'react-leaflet';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapMarker, type MapViewProps } from '@/services/map-view';
import { getMarkerZIndex, MarkerView } from '@/ui/map/marker-view';
import { useTheme } from '@/ui/theme';

import { LeafletBaseLayer } from './leaflet-base-layer';

function LeafletMarker({ marker }: { marker: MapMarker }): ReactNode {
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
        zIndexOffset={getMarkerZIndex(marker.appearance) * 10_000}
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
      const { x: width, y: height } = map.getSize();
      const { lat: north, lng: west } = map.containerPointToLatLng([0, top]);
      const { lat: south, lng: east } = map.containerPointToLatLng([width, height - bottom]);
      onViewportChange?.({ bounds: { south, west, north, east }, zoom: map.getZoom() });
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
        minZoom={MIN_MAP_ZOOM}
        maxZoom={MAX_MAP_ZOOM}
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
              smoothFactor={0.3}
              pathOptions={{
                color: line.color,
                weight: line.width,
                dashArray: line.isDashed ? '6 6' : undefined,
                lineCap: line.isDashed ? 'butt' : 'round',
              }}
            />
          </Pane>
        ))}
        {props.markers.map((marker) => (
          <LeafletMarker key={marker.id} marker={marker} />
        ))}
        <Camera {...props} />
      </MapContainer>
    </div>
  );
}
