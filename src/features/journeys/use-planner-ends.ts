import { useState } from 'react';

import { useLocation } from '@/features/location/use-location';
import { useFavourites } from '@/features/stations/favourites';
import { getDistanceMeters, type Point } from '@/lib/geo';

import { CURRENT_LOCATION, getEndpointKey, type Endpoint, type PlannerEndpoint } from './endpoint';

/** A shorter move keeps the list that the user is reading. */
const MIN_MOVE_METERS = 200;

type Ends<End> = { from?: End; to?: End };

type PlannerEnds = Ends<PlannerEndpoint> & {
  /** An end is missing here while it is the current location and that is unknown. */
  resolved: Ends<Endpoint>;
  isLocating: boolean;
};

function useSettledPosition(position: Point | undefined): Point | undefined {
  const [settledPosition, setSettledPosition] = useState(position);
  if (
    position &&
    (!settledPosition || getDistanceMeters(settledPosition, position) > MIN_MOVE_METERS)
  ) {
    setSettledPosition(position);
  }
  return position && settledPosition;
}

/**
 * The start defaults to the user's position or, if location is not in use, to the first favourite.
 * The city-centre fallback is never used as a position.
 */
export function usePlannerEnds({ from: chosenFrom, to }: Ends<PlannerEndpoint>): PlannerEnds {
  const { status, position: latestPosition } = useLocation();
  const position = useSettledPosition(latestPosition);
  const favourites = useFavourites();
  const isLocating = status === 'locating';

  const usesLocation = status === 'located' || isLocating || status === 'noSignal';
  const defaultFrom = usesLocation ? CURRENT_LOCATION : favourites?.[0];
  const isDefaultUsable =
    defaultFrom && (!to || getEndpointKey(to) !== getEndpointKey(defaultFrom));
  const from = chosenFrom ?? (isDefaultUsable ? defaultFrom : undefined);
  const resolveEnd = (end: PlannerEndpoint | undefined): Endpoint | undefined =>
    end === CURRENT_LOCATION ? position && { ...position, name: '' } : end;

  return { from, to, resolved: { from: resolveEnd(from), to: resolveEnd(to) }, isLocating };
}
