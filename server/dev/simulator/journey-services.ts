import { PRODUCTS } from '../../src/city.ts';
import { getDistanceMeters } from '../../src/lib/geo.ts';
import { formatJourney } from './format-journey.ts';
import {
  SEARCH_MODES,
  searchJourneys,
  type Endpoint,
  type JourneyQuery,
  type SearchTime,
} from './journey-search.ts';
import { stationsById } from './network.ts';
import { isProductRequested, readRequestedMinute, ServiceError } from './request.ts';

const DEFAULT_JOURNEY_COUNT = 5;
const QUERY_PARAMETER = /^(origin|dest|products$|mobilityProfile$)/;

function readEndpoint(parameters: URLSearchParams, prefix: 'origin' | 'dest'): Endpoint {
  const station = stationsById.get(parameters.get(`${prefix}Id`) ?? '');
  if (station) return station;

  const lat = Number(parameters.get(`${prefix}CoordLat`) ?? NaN);
  const lng = Number(parameters.get(`${prefix}CoordLong`) ?? NaN);
  if (Number.isFinite(lat) && Number.isFinite(lng)) return { lat, lng };
  const code = prefix === 'origin' ? 'SVC_LOC_DEP' : 'SVC_LOC_ARR';
  throw new ServiceError(code, `${prefix}Id or the coordinates are missing or invalid`);
}

function readQuery(parameters: URLSearchParams): JourneyQuery {
  const origin = readEndpoint(parameters, 'origin');
  const destination = readEndpoint(parameters, 'dest');
  if (getDistanceMeters(origin, destination) < 1) {
    throw new ServiceError('SVC_LOC_EQUAL', 'origin and destination are equal');
  }
  return {
    origin,
    destination,
    products: PRODUCTS.filter((product) => isProductRequested(parameters, product)),
    isStepFree: parameters.get('mobilityProfile') === 'completeBarrierfree',
  };
}

function formatContext({ mode, minute }: SearchTime): string {
  return `${mode}|${minute}`;
}

function parseContext(context: string | null): SearchTime | undefined {
  const [, modeName, minute] = /^(\w+)\|(\d{1,9})$/.exec(context ?? '') ?? [];
  const mode = SEARCH_MODES.find((candidate) => candidate === modeName);
  return mode && { mode, minute: Number(minute) };
}

/** Like VBB, ignores an invalid `context`. */
function readSearchTime(parameters: URLSearchParams): SearchTime {
  const mode = parameters.get('searchForArrival') === '1' ? 'arriveBy' : 'departAt';
  return (
    parseContext(parameters.get('context')) ?? { mode, minute: readRequestedMinute(parameters) }
  );
}

/** The search is deterministic, so its parameters and the departure time identify a journey. */
function formatReconContext(parameters: URLSearchParams, minute: number): string {
  const queryEntries = [...parameters].filter(([name]) => QUERY_PARAMETER.test(name));
  const context = formatContext({ mode: 'departAt', minute });
  return new URLSearchParams([...queryEntries, ['context', context]]).toString();
}

function findTrips(search: URLSearchParams, output: URLSearchParams, count: number): object {
  const query = readQuery(search);
  const journeys = searchJourneys(query, readSearchTime(search), count);
  if (journeys.length === 0) throw new ServiceError('SVC_NO_RESULT', 'no journey found');

  const departureMinutes = journeys.map((journey) => journey.departureMinute);
  return {
    Trip: journeys.map((journey) => ({
      ...formatJourney(journey, query, output),
      ctxRecon: formatReconContext(search, journey.departureMinute),
    })),
    scrB: formatContext({ mode: 'departBefore', minute: Math.min(...departureMinutes) }),
    scrF: formatContext({ mode: 'departAt', minute: Math.max(...departureMinutes) + 1 }),
  };
}

export function searchTrips(parameters: URLSearchParams): object {
  return findTrips(parameters, parameters, Number(parameters.get('numF') ?? DEFAULT_JOURNEY_COUNT));
}

export function reconstructTrip(parameters: URLSearchParams): object {
  const search = new URLSearchParams(parameters.get('ctx') ?? '');
  if (!parseContext(search.get('context'))) throw new ServiceError('SVC_PARAM', 'ctx is invalid');
  return findTrips(search, parameters, 1);
}
