import { cleanStopName } from '../../stops/stop-name.ts';
import type { Leg } from '../transport-schemas.ts';
import { mapPolyline } from './map-polyline.ts';
import { mapRemarks } from './map-remarks.ts';
import {
  getStationId,
  isCancelled,
  listCalls,
  mapStopovers,
  mapTimelineEvent,
  type Call,
} from './map-stops.ts';
import { mapVehicle } from './map-vehicle.ts';
import type { VbbEvent, VbbLeg, VbbLocation } from './response-schemas.ts';

/** TRSF is a transfer between two stops. */
const WALKING_LEG_TYPES = new Set(['WALK', 'TRSF']);

function listIntermediateCalls(leg: VbbLeg): Call[] {
  return listCalls(leg.Stops?.Stop.slice(1, -1) ?? [], leg.cancelled);
}

/** The departure, the intermediate stops and the arrival, in that order. */
export function listLegEvents(leg: VbbLeg): VbbEvent[] {
  return [leg.Origin, ...listIntermediateCalls(leg), leg.Destination];
}

/** VBB names a coordinate "52.521000, 13.413000" or after an address; the app has its label. */
function mapLegEnd(location: VbbLocation): { name: string; stopId?: string } {
  const stopId = getStationId(location);
  const isStop = location.type ? location.type === 'ST' : stopId !== undefined;
  return isStop ? { name: cleanStopName(location.name ?? ''), stopId } : { name: '' };
}

/** `plannedInstants` has one element per element of `listLegEvents(leg)`. */
export function mapLeg(leg: VbbLeg, plannedInstants: number[]): Leg {
  const { Origin, Destination } = leg;
  const cancelled =
    leg.cancelled || isCancelled(Origin, 'departure') || isCancelled(Destination, 'arrival');
  const departure = mapTimelineEvent({ ...Origin, cancelled }, plannedInstants[0] ?? NaN);
  const arrival = mapTimelineEvent({ ...Destination, cancelled }, plannedInstants.at(-1) ?? NaN);
  const origin = mapLegEnd(Origin);
  const destination = mapLegEnd(Destination);
  const walking = WALKING_LEG_TYPES.has(leg.type ?? '');
  const vehicle = walking ? undefined : mapVehicle(leg.Product[0], leg);
  const stopovers = mapStopovers(listIntermediateCalls(leg), plannedInstants.slice(1, -1));

  return {
    ...vehicle,
    tripId: vehicle?.tripId || undefined,
    origin: origin.name,
    originStopId: origin.stopId,
    destination: destination.name,
    destinationStopId: destination.stopId,
    departure: departure.when ?? departure.plannedWhen,
    plannedDeparture: departure.plannedWhen,
    delaySeconds: departure.delaySeconds,
    arrival: arrival.when ?? arrival.plannedWhen,
    plannedArrival: arrival.plannedWhen,
    arrivalDelaySeconds: arrival.delaySeconds,
    departurePlatform: departure.platform,
    plannedDeparturePlatform: departure.plannedPlatform,
    arrivalPlatform: arrival.platform,
    walking,
    distanceMeters: leg.dist,
    ...mapPolyline(leg.PolylineGroup ?? leg.GisRoute?.polylineGroup, [Origin, Destination]),
    stopovers,
    cancelled,
    remarks: mapRemarks(leg),
  };
}
