import { formatWallClock } from './clock.ts';
import {
  formatOccupancy,
  formatPassList,
  formatPlatform,
  formatPolyline,
  formatProduct,
  formatStopEvent,
} from './format-vehicle.ts';
import { formatRideMessages } from './messages.ts';
import { stationsById } from './network.ts';
import { getRunStatus, MAX_DELAY_MINUTES } from './realtime.ts';
import { isProductRequested, readLanguage, readRequestedMinute, ServiceError } from './request.ts';
import {
  formatRunReference,
  getPlannedMinute,
  listDepartures,
  parseRunReference,
  type Departure,
} from './timetable.ts';

/** A departure carries the notices about its own stop and the next few. */
const MESSAGE_STOP_COUNT = 5;

function getLiveMinute(departure: Departure): number {
  return getPlannedMinute(departure, departure.stop) + (getRunStatus(departure).delayMinutes ?? 0);
}

function formatDeparture(departure: Departure, parameters: URLSearchParams): object {
  const { route, stop } = departure;
  const { name, extId, ...platform } = formatPlatform(stop);
  const nextStops = route.stops.slice(stop.index, stop.index + MESSAGE_STOP_COUNT);
  return {
    name: route.name,
    type: 'ST',
    stop: name,
    stopExtId: extId,
    ...platform,
    ...formatStopEvent(departure, stop),
    direction: route.direction,
    JourneyDetailRef: { ref: formatRunReference(departure) },
    ProductAtStop: formatProduct(route),
    Occupancy: formatOccupancy(departure),
    Messages: formatRideMessages(route, nextStops, [stop], readLanguage(parameters)),
  };
}

export function getDepartureBoard(parameters: URLSearchParams): object {
  const stopId = parameters.get('id') ?? '';
  if (!stationsById.has(stopId)) throw new ServiceError('SVC_LOC', 'id is not a known stop');
  const fromMinute = readRequestedMinute(parameters);
  const toMinute = fromMinute + Number(parameters.get('duration') ?? 60) + 1;

  const departures = listDepartures(stopId, fromMinute - MAX_DELAY_MINUTES, toMinute)
    .filter((departure) => isProductRequested(parameters, departure.route.product))
    .filter((departure) => getLiveMinute(departure) >= fromMinute)
    .map((departure) => formatDeparture(departure, parameters));
  return departures.length > 0 ? { Departure: departures } : {};
}

export function getJourneyDetail(parameters: URLSearchParams): object {
  const run = parseRunReference(parameters.get('id') ?? '');
  if (!run) throw new ServiceError('SVC_PARAM', 'id is not a valid journey reference');
  const { route } = run;
  return {
    ref: formatRunReference(run),
    dayOfOperation: formatWallClock(run.startMinute).date,
    cancelled: getRunStatus(run).isCancelled,
    Directions: {
      Direction: [{ value: route.direction, routeIdxFrom: 0, routeIdxTo: route.stops.length - 1 }],
    },
    Product: [formatProduct(route)],
    Stops: formatPassList(run, route.stops),
    PolylineGroup: formatPolyline(route.stops, parameters),
    Messages: formatRideMessages(route, route.stops, route.stops, readLanguage(parameters)),
  };
}
