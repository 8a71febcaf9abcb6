import type { Polyline } from '@/api/types';
import type { Bounds, Point } from '@/lib/geo';
import type { MarkerAppearance } from '@/ui/map/marker-view';

export const MIN_MAP_ZOOM = 8;
export const MAX_MAP_ZOOM = 19;

export type MapLine = {
  id: string;
  polyline: Polyline;
  color: string;
  width: number;
  isDashed?: boolean;
};

export type MapMarker = {
  id: string;
  position: Point;
  appearance: MarkerAppearance;
  /** Spoken by screen readers. */
  label: string;
  onPress?: () => void;
};

export type MapPadding = { top: number; right: number; bottom: number; left: number };

/**
 * The area between the top and bottom padding.
 * At `zoom`, the world is 256 × 2^zoom points wide.
 */
export type MapViewport = { bounds: Bounds; zoom: number };

/** The map fills its parent. */
export type MapViewProps = {
  label: string;
  /** The camera moves whenever these values, `padding` or `cameraRevision` change. */
  bounds: Bounds;
  /** Increment it to return to unchanged `bounds` after the user has panned. */
  cameraRevision?: number;
  /** The margins that controls and sheets cover. The provider's logo sits above `bottom`. */
  padding: MapPadding;
  /** Later lines are drawn above earlier ones. */
  lines: MapLine[];
  /** Drawn above the lines, in the order of `getMarkerZIndex`. */
  markers: MapMarker[];
  isInteractive: boolean;
  onViewportChange?: (viewport: MapViewport) => void;
  /** A press on the map itself, not on a marker. */
  onPress?: () => void;
};
