import { DAY_MS } from '../../../lib/durations.ts';
import { ApiError } from '../../../lib/errors.ts';
import type { Language } from '../../../lib/languages.ts';
import type { Departure, Disruption, Journey } from '../transport-schemas.ts';
import { VbbRejection, type VbbClient } from './client.ts';
import {
  getSearchParameters,
  JOURNEY_OUTPUT_PARAMETERS,
  POLYLINE_PARAMETERS,
  translateSearchError,
  type JourneySearch,
} from './journey-search.ts';
import type { JourneyToken } from './journey-token.ts';
import { mapDeparture } from './map-departure.ts';
import { DISRUPTION_BOUNDS, mapDisruption } from './map-disruption.ts';
import { mapJourneyPage, mapJourneys, type JourneyResults } from './map-journey-page.ts';
import { mapRecords, removeDuplicates, type ReportProblem } from './map-records.ts';
import { mapTrip, type TripDetails } from './map-trip.ts';
import { departureSchema, journeyDetailSchema, messageSchema } from './response-schemas.ts';
import { formatWallTime } from './wall-clock.ts';

// One function per VBB service: each builds the request, translates errors and maps the response.

export type Vbb = { send: VbbClient; reportProblem: ReportProblem };

function hasVbbCode(error: unknown, pattern: RegExp): boolean {
  return error instanceof VbbRejection && pattern.test(error.vbbCode);
}

/** By live time, else planned time. The instants are all in UTC, so they sort as strings. */
function compareDepartures(first: Departure, second: Departure): number {
  const firstTime = first.when ?? first.plannedWhen;
  const secondTime = second.when ?? second.plannedWhen;
  return Number(firstTime > secondTime) - Number(firstTime < secondTime);
}

export async function fetchDepartures(
  vbb: Vbb,
  stopId: string,
  language: Language,
  quotaPercent?: number,
): Promise<Departure[]> {
  const board = { stopId, language, now: Date.now() };
  const parameters = { id: stopId, duration: '60' };
  const body = await vbb
    .send({ service: 'departureBoard', language, parameters, quotaPercent })
    .catch((error: unknown) => {
      if (!hasVbbCode(error, /^SVC_LOC/)) throw error;
      throw new ApiError('STOP_NOT_FOUND', 'stopId: VBB does not know this stop');
    });
  const departures = mapRecords(
    'Departure',
    body.Departure,
    (record) => mapDeparture(departureSchema.parse(record), board),
    vbb.reportProblem,
  );
  // A ring trip calls at one stop twice, and a tram at two stops of one board.
  return removeDuplicates(departures, (row) =>
    [row.tripId, row.lineName, row.direction, row.stopId, row.plannedWhen].join(),
  ).sort(compareDepartures);
}

export async function fetchJourneys(
  vbb: Vbb,
  search: JourneySearch,
  language: Language,
): Promise<JourneyResults> {
  const reference = search.cursor?.reference ??
    search.time ?? { type: 'departAt', instant: Date.now() };
  const body = await vbb
    .send({ service: 'trip', language, parameters: getSearchParameters(search) })
    .catch((error: unknown) => {
      throw translateSearchError(error, search);
    });
  return mapJourneyPage(body, { reference, stepFree: search.stepFree }, vbb.reportProblem);
}

/** Undefined if VBB refuses for any reason: it does not document `recon`, and a search may work. */
export async function fetchRefreshedJourney(
  vbb: Vbb,
  token: JourneyToken,
  language: Language,
): Promise<Journey | undefined> {
  const parameters = {
    ctx: token.context,
    ...(token.stepFree && { baim: '1' }),
    ...JOURNEY_OUTPUT_PARAMETERS,
  };
  const body = await vbb
    .send({ service: 'recon', language, parameters })
    .catch((error: unknown) => {
      if (error instanceof VbbRejection) return {};
      throw error;
    });
  return mapJourneys(body, token, vbb.reportProblem)[0];
}

/** Undefined if VBB does not know `tripId`, which is valid on its day of operation only. */
export async function fetchTrip(
  vbb: Vbb,
  tripId: string,
  language: Language,
): Promise<TripDetails | undefined> {
  const parameters = { id: tripId, ...POLYLINE_PARAMETERS };
  const body = await vbb
    .send({ service: 'journeyDetail', language, parameters })
    .catch((error: unknown) => {
      if (hasVbbCode(error, /^(SVC_PARAM|SVC_NO_MATCH|SVC_DATATIME.*|API_PARAM)$/)) return {};
      throw error;
    });
  if (Object.keys(body).length === 0) return undefined;
  return mapRecords(
    'JourneyDetail',
    [body],
    (record) => mapTrip(journeyDetailSchema.parse(record), tripId, Date.now()),
    vbb.reportProblem,
  )[0];
}

/** The messages for today and tomorrow, so that a poll stays complete past midnight. */
export async function fetchDisruptions(vbb: Vbb, language: Language): Promise<Disruption[]> {
  const now = Date.now();
  const body = await vbb.send({
    service: 'himsearch',
    language,
    parameters: {
      dateB: formatWallTime(now).date,
      dateE: formatWallTime(now + DAY_MS).date,
      llLat: DISRUPTION_BOUNDS.south.toFixed(3),
      llLon: DISRUPTION_BOUNDS.west.toFixed(3),
      urLat: DISRUPTION_BOUNDS.north.toFixed(3),
      urLon: DISRUPTION_BOUNDS.east.toFixed(3),
    },
    // Retries during a short outage would use up this service's small hourly quota.
    retryDelaysMs: [],
  });
  const disruptions = mapRecords(
    'Message',
    body.Message,
    (record) => mapDisruption(messageSchema.parse(record), now),
    vbb.reportProblem,
  );
  return removeDuplicates(disruptions, ({ id }) => id);
}
