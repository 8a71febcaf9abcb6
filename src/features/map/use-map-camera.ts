import { useState } from 'react';

import { usePinnedPosition } from '@/features/location/use-pinned-position';
import { CITY_CENTRE } from '@/lib/city';
import { getBoundsAround, getPointOnCircle, type Bounds, type Point } from '@/lib/geo';

const OVERVIEW_RADIUS_METERS = 2400;
const USER_RADIUS_METERS = 1100;
const ITEM_RADIUS_METERS = 350;
/** The camera centres this far south of an item, which keeps the item above its card. */
const ITEM_OFFSET_METERS = 260;
const SOUTH_TURN_FRACTION = 0.5;

type MapCamera = {
  bounds: Bounds;
  revision: number;
  showPoint: (point: Point) => void;
  /** Shows the city centre if the user's position is unknown. */
  showUser: () => void;
};

export function useMapCamera(): MapCamera {
  const { position, updatePosition } = usePinnedPosition();
  const [{ target, revision }, setCamera] = useState<{ target?: Point; revision: number }>({
    revision: 0,
  });

  function getBounds(): Bounds {
    if (target) {
      return getBoundsAround(
        getPointOnCircle(target, ITEM_OFFSET_METERS, SOUTH_TURN_FRACTION),
        ITEM_RADIUS_METERS,
      );
    }
    return position
      ? getBoundsAround(position, USER_RADIUS_METERS)
      : getBoundsAround(CITY_CENTRE, OVERVIEW_RADIUS_METERS);
  }

  return {
    bounds: getBounds(),
    revision,
    showPoint: (point) => setCamera({ target: point, revision: revision + 1 }),
    showUser: () => {
      updatePosition();
      setCamera({ revision: revision + 1 });
    },
  };
}
