import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { updateSettings } from '@/features/settings/settings-store';
import { CITY_CENTRE, CITY_RADIUS_METERS } from '@/lib/city';
import { useHasPassed } from '@/lib/clock';
import { getDistanceMeters, roundPoint, type Point } from '@/lib/geo';
import type { LocationFix, LocationPermission, LocationService } from '@/services/location-service';
import { useServices } from '@/services/services';

const PERMISSION_KEY = ['location', 'permission'];
const POSITION_KEY = ['location', 'position'];
const POSITION_REFRESH_MS = 60_000;
/** A position outlives a few failed refreshes, which are normal indoors and underground. */
const MAX_POSITION_AGE_MS = 5 * POSITION_REFRESH_MS;
const POSITION_TIMEOUT_MS = 10_000;
const MAX_ACCURACY_METERS = 500;

type Measurement = { position: Point; isApproximate: boolean };

export type UserLocation = {
  status: 'locating' | 'located' | 'noPermission' | 'noSignal' | 'approximate' | 'outsideCity';
  /** The user's own position; present only while `status` is "located". */
  position?: Point;
  /** Where "nearby" is measured from: `position`, else the city centre. */
  origin: Point;
};

export function useLocationPermission(): LocationPermission | undefined {
  const { location } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission(),
    networkMode: 'always',
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
  }).data;
}

/** Shows the system prompt, or the system settings if a prompt cannot change the permission. */
export function useEnableLocation(): () => Promise<void> {
  const { location, openSystemSettings } = useServices();
  const queryClient = useQueryClient();
  const permission = useLocationPermission();
  return async () => {
    if (permission === 'blocked' || permission === 'granted') return openSystemSettings();
    updateSettings({ locationAsked: true });
    queryClient.setQueryData(PERMISSION_KEY, await location.requestPermission());
  };
}

/** Rejects after a timeout, since underground a request can stay open indefinitely. */
function findPosition(location: LocationService): Promise<LocationFix> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    location
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** An approximate fix counts as a failed refresh while a precise one is still valid. */
async function measurePosition(
  location: LocationService,
  queryClient: QueryClient,
): Promise<Measurement> {
  const { accuracyMeters = 0, ...position } = await findPosition(location);
  const isApproximate = accuracyMeters > MAX_ACCURACY_METERS;
  const previous = queryClient.getQueryState<Measurement>(POSITION_KEY);
  const hasPrecisePosition =
    previous?.data?.isApproximate === false &&
    Date.now() < previous.dataUpdatedAt + MAX_POSITION_AGE_MS;
  if (isApproximate && hasPrecisePosition) {
    throw new Error(`accuracyMeters is ${accuracyMeters}, above ${MAX_ACCURACY_METERS}`);
  }
  return { position: roundPoint(position), isApproximate };
}

/** Called on return from the background, during which the user may have crossed the city. */
export function discardOldPosition(queryClient: QueryClient): void {
  const updatedAt = queryClient.getQueryState(POSITION_KEY)?.dataUpdatedAt ?? 0;
  if (Date.now() - updatedAt > POSITION_REFRESH_MS)
    void queryClient.resetQueries({ queryKey: POSITION_KEY });
}

export function useLocation(): UserLocation {
  const { location } = useServices();
  const permission = useLocationPermission();
  const {
    data: measurement,
    dataUpdatedAt,
    errorUpdatedAt,
  } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: ({ client }) => measurePosition(location, client),
    enabled: permission === 'granted',
    networkMode: 'always',
    staleTime: POSITION_REFRESH_MS,
    refetchInterval: POSITION_REFRESH_MS,
    refetchOnWindowFocus: 'always',
  });
  const isExpired = useHasPassed(dataUpdatedAt + MAX_POSITION_AGE_MS);

  if (permission && permission !== 'granted') {
    return { status: 'noPermission', origin: CITY_CENTRE };
  }
  if (!measurement || isExpired) {
    return {
      status: errorUpdatedAt > dataUpdatedAt ? 'noSignal' : 'locating',
      origin: CITY_CENTRE,
    };
  }
  const { position, isApproximate } = measurement;
  if (getDistanceMeters(position, CITY_CENTRE) > CITY_RADIUS_METERS) {
    return { status: 'outsideCity', origin: CITY_CENTRE };
  }
  if (isApproximate) return { status: 'approximate', origin: CITY_CENTRE };
  return { status: 'located', position, origin: position };
}

export function useRetryLocation(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.resetQueries({ queryKey: POSITION_KEY });
}
