import type { ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { MapLine } from '../map-view';

const DASH_PATTERN_POINTS = [6, 6];

/** Google Maps measures dashes in metres on iOS, and in physical pixels on Android. */
function getDashPattern(metersPerPoint: number): number[] {
  const unitsPerPoint = Platform.OS === 'ios' ? metersPerPoint : PixelRatio.get();
  return DASH_PATTERN_POINTS.map((length) => length * unitsPerPoint);
}

type Props = { line: MapLine; zIndex: number; metersPerPoint: number };

/** Neither platform clears a dash pattern, so a change of `isDashed` needs a new `key`. */
export function NativeMapLine({ line, zIndex, metersPerPoint }: Props): ReactNode {
  return (
    <Polyline
      coordinates={line.polyline.map(([latitude, longitude]) => ({ latitude, longitude }))}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineDashPattern={line.isDashed ? getDashPattern(metersPerPoint) : undefined}
      // With round caps, Android replaces each dash with a dot.
      lineCap={line.isDashed ? 'butt' : 'round'}
      lineJoin="round"
      zIndex={zIndex}
    />
  );
}
