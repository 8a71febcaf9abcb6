import type {
  Board,
  DisruptionList,
  JourneyPage,
  Language,
  NearbyStop,
  Product,
  RailNetwork,
  RefreshedJourney,
  Stop,
  Trip,
} from '@/api/types';
import type { Point } from '@/lib/geo';

/** A stop if it has a `stopId`, else a coordinate. */
export type JourneyEnd = Point & { stopId?: string };

export type JourneyQuery = {
  from: JourneyEnd;
  to: JourneyEnd;
  departAt?: string;
  arriveBy?: string;
  /** Absent or empty means all products. */
  products?: Product[];
  stepFree?: boolean;
  cursor?: string;
};

export type RequestContext = { lang: Language; signal: AbortSignal };

/** Every method rejects with a ServiceError. */
export type TransportService = {
  searchStops(query: string, signal: AbortSignal): Promise<Stop[]>;
  findNearbyStops(point: Point, signal: AbortSignal): Promise<NearbyStop[]>;
  /** `limit` is for station cards, which the server serves with a lower priority than boards. */
  getBoard(stopId: string, context: RequestContext & { limit?: number }): Promise<Board>;
  searchJourneys(query: JourneyQuery, context: RequestContext): Promise<JourneyPage>;
  refreshJourney(refreshToken: string, context: RequestContext): Promise<RefreshedJourney>;
  getTrip(tripId: string, context: RequestContext): Promise<Trip>;
  getDisruptions(context: RequestContext): Promise<DisruptionList>;
  getRailNetwork(signal: AbortSignal): Promise<RailNetwork>;
};
