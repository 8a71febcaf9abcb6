import type { Journey, Product } from '@/api/types';
import type { JourneyEnd } from '@/services/transport-service';

/** A named start or destination: a stop if it has a `stopId`, else any point. */
export type Endpoint = JourneyEnd & { name: string };

export const CURRENT_LOCATION = 'currentLocation';

export type PlannerEndpoint = Endpoint | typeof CURRENT_LOCATION;

/** A journey with the search that found it. An end at the user's position has an empty name. */
export type JourneyPlan = {
  from: Endpoint;
  to: Endpoint;
  products: Product[];
  stepFree: boolean;
  journey: Journey;
  sourceName: string;
};

export function getEndpointKey(endpoint: PlannerEndpoint): string {
  if (endpoint === CURRENT_LOCATION) return endpoint;
  return endpoint.stopId ?? `${endpoint.lat},${endpoint.lng}`;
}

/** Drops all other fields of a stop or place, which would otherwise be stored with it. */
export function toEndpoint({ name, lat, lng, stopId }: Endpoint): Endpoint {
  return { name, lat, lng, stopId };
}
