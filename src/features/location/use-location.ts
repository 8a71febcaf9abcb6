import { useQuery, useQueryClient } from '@tanstack/react-query';

import { updateSettings } from '@/features/settings/settings-store';
import { CITY_CENTRE, CITY_RADIUS_METERS } from '@/lib/city';
import { getDistanceMeters, roundPoint, type Point } from '@/lib/geo';
import type { LocationPermission, LocationService } from '@/services/location-service';
import { useServices } from '@/services/services';

const PERMISSION_KEY = ['location', 'permission'];
const POSITION_KEY = ['location', 'position'];
const POSITION_REFRESH_MS = 60_000;
const POSITION_TIMEOUT_MS = 10_000;

export type UserLocation = {
  status: 'locating' | 'located' | 'noPermission' | 'noSignal' | 'outsideCity';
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

/** Resolves to null without a signal, since underground a request can stay open indefinitely. */
function findPosition(location: LocationService): Promise<Point | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    location
      .getPosition()
      .then((position) => resolve(roundPoint(position)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function useLocation(): UserLocation {
  const { location } = useServices();
  const permission = useLocationPermission();
  const { data: position } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => findPosition(location),
    enabled: permission === 'granted',
    networkMode: 'always',
    staleTime: POSITION_REFRESH_MS,
    refetchInterval: POSITION_REFRESH_MS,
    refetchOnWindowFocus: 'always',
  });

  if (permission && permission !== 'granted')
    return { status: 'noPermission', origin: CITY_CENTRE };
  if (position === undefined) return { status: 'locating', origin: CITY_CENTRE };
  if (position === null) return { status: 'noSignal', origin: CITY_CENTRE };
  if (getDistanceMeters(position, CITY_CENTRE) > CITY_RADIUS_METERS) {
    return { status: 'outsideCity', origin: CITY_CENTRE };
  }
  return { status: 'located', position, origin: position };
}

export function useRetryLocation(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.resetQueries({ queryKey: POSITION_KEY });
}
