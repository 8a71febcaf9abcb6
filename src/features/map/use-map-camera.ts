import { useState } from 'react';

import { usePinnedPosition } from '@/features/location/use-pinned-position';
import { CITY_CENTRE } from '@/lib/city';
import { getBoundsAround, getPointOnCircle, type Bounds, type Point } from '@/lib/geo';
import type { MapViewport } from '@/services/map-view';

const OVERVIEW_RADIUS_METERS = 2400;
const USER_RADIUS_METERS = 1100;
const ITEM_RADIUS_METERS = 350;
/** The camera centres this far south of an item, which keeps the item above its card. */
const ITEM_OFFSET_METERS = 260;
const SOUTH_TURN_FRACTION = 0.5;
/** A card and the buttons above it leave this upper fraction of the viewport free. */
const UNCOVERED_FRACTION = 0.35;

type CameraState = { bounds?: Bounds; revision: number; viewport?: MapViewport };

type MapCamera = {
  bounds: Bounds;
  revision: number;
  viewport: MapViewport | undefined;
  setViewport: (viewport: MapViewport) => void;
  /** Zooms in on the point. */
  showPoint: (point: Point) => void;
  /** Pans, at the same zoom, if a card could cover the point. */
  revealPoint: (point: Point) => void;
  /** Shows the city centre if the user's position is unknown. */
  showUser: () => void;
};

function moveCamera(state: CameraState, bounds: Bounds | undefined): CameraState {
  return { ...state, bounds, revision: state.revision + 1 };
}

function panAboveCard(state: CameraState, point: Point): CameraState {
  if (!state.viewport) return state;
  const { south, west, north, east } = state.viewport.bounds;
  const latShift = point.lat - (north - (north - south) * UNCOVERED_FRACTION);
  return latShift < 0
    ? moveCamera(state, { south: south + latShift, west, north: north + latShift, east })
    : state;
}

function getItemBounds(point: Point): Bounds {
  const centre = getPointOnCircle(point, ITEM_OFFSET_METERS, SOUTH_TURN_FRACTION);
  return getBoundsAround(centre, ITEM_RADIUS_METERS);
}

export function useMapCamera(): MapCamera {
  const { position, updatePosition } = usePinnedPosition();
  const [{ bounds, revision, viewport }, setState] = useState<CameraState>({ revision: 0 });
  const defaultBounds = position
    ? getBoundsAround(position, USER_RADIUS_METERS)
    : getBoundsAround(CITY_CENTRE, OVERVIEW_RADIUS_METERS);

  return {
    bounds: bounds ?? defaultBounds,
    revision,
    viewport,
    setViewport: (nextViewport) => setState((state) => ({ ...state, viewport: nextViewport })),
    showPoint: (point) => setState((state) => moveCamera(state, getItemBounds(point))),
    // Every pin holds this function. If it changed with the viewport, each pan would re-cluster.
    revealPoint: (point) => setState((state) => panAboveCard(state, point)),
    showUser: () => {
      updatePosition();
      setState((state) => moveCamera(state, undefined));
    },
  };
}
