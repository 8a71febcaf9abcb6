import type { Polyline } from '@/api/types';
import type { MapLine } from '@/services/map-view';
import { lightTheme } from '@/ui/theme';

const ROUTE_WIDTH = 5;
const CASING_WIDTH = 8;

/** A route in its line's colour, above a casing that separates it from the map. */
export function createRouteLines(id: string, polyline: Polyline, color: string): MapLine[] {
  return [
    { id: `${id} casing`, polyline, color: lightTheme.colors.white, width: CASING_WIDTH },
    { id, polyline, color, width: ROUTE_WIDTH },
  ];
}
