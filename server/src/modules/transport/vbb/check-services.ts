import { CITY_CENTRE, PRODUCTS } from '../../../city.ts';
import { ApiError } from '../../../lib/errors.ts';
import type { Journey } from '../transport-schemas.ts';
import type { VbbClient } from './client.ts';
import {
  fetchDepartures,
  fetchDisruptions,
  fetchJourneys,
  fetchRefreshedJourney,
  fetchTrip,
  type Vbb,
} from './gateway.ts';
import { decodeToken } from './journey-token.ts';
import type { VbbService } from './quota.ts';

const ALEXANDERPLATZ_STOP_ID = '900100003';
const ZOOLOGISCHER_GARTEN_STOP_ID = '900023201';

type CheckResult = { service: VbbService; summary?: string; problems: string[] };

/** Resolves to a summary of the response, and reports what is missing from it. */
type Check = (vbb: Vbb) => Promise<string | undefined>;

async function runCheck(
  client: VbbClient,
  service: VbbService,
  check: Check,
): Promise<CheckResult> {
  const problems = new Set<string>();
  function reportError(error: unknown): undefined {
    if (!(error instanceof ApiError)) throw error;
    problems.add(error.message);
  }
  const summary = await check({
    // Reported here as well, because the gateway replaces VBB's error code with our own.
    send: (request) =>
      client({ ...request, retryDelaysMs: [] }).catch((error: unknown) => {
        reportError(error);
        throw error;
      }),
    reportProblem: (problem) => problems.add(problem),
  }).catch(reportError);
  return { service, summary, problems: [...problems] };
}

function reportMissing(vbb: Vbb, expectation: string): undefined {
  vbb.reportProblem(`expected ${expectation}`);
}

function describeJourney(vbb: Vbb, journey: Journey | undefined): string | undefined {
  if (!journey) return reportMissing(vbb, 'a journey');
  const rides = journey.legs.filter((leg) => !leg.walking);
  if (!rides.every((leg) => leg.lineName && leg.hasGeometry)) {
    reportMissing(vbb, 'a line and a polyline on every ride');
  }
  const lineNames = rides.map((leg) => leg.lineName).join(', ');
  return `${lineNames} from ${journey.departure} to ${journey.arrival}`;
}

/** Calls each service that the server uses once, through the production schemas and mappers. */
export async function checkServices(client: VbbClient): Promise<CheckResult[]> {
  let tripId: string | undefined;
  let refreshToken: string | undefined;

  return [
    await runCheck(client, 'departureBoard', async (vbb) => {
      const departures = await fetchDepartures(vbb, ALEXANDERPLATZ_STOP_ID, 'en');
      if (departures.length === 0) return reportMissing(vbb, 'departures at Alexanderplatz');
      tripId = departures[0]?.tripId;
      const liveCount = departures.filter(({ when }) => when).length;
      return `${departures.length} departures, ${liveCount} with a live time`;
    }),

    await runCheck(client, 'journeyDetail', async (vbb) => {
      if (!tripId) return reportMissing(vbb, 'a trip id from departureBoard; not called');
      const trip = await fetchTrip(vbb, tripId, 'en');
      if (!trip) return reportMissing(vbb, 'a trip');
      return `${trip.lineName} with ${trip.stopovers.length} stops`;
    }),

    await runCheck(client, 'trip', async (vbb) => {
      const ends = { from: CITY_CENTRE, to: ZOOLOGISCHER_GARTEN_STOP_ID };
      const page = await fetchJourneys(vbb, { ...ends, products: PRODUCTS, stepFree: false }, 'en');
      refreshToken = page.journeys[0]?.refreshToken;
      return describeJourney(vbb, page.journeys[0]);
    }),

    await runCheck(client, 'recon', async (vbb) => {
      const token = refreshToken && decodeToken(refreshToken);
      if (!token) return reportMissing(vbb, 'a ctxRecon from trip; not called');
      return describeJourney(vbb, await fetchRefreshedJourney(vbb, token, 'en'));
    }),

    await runCheck(client, 'himsearch', async (vbb) => {
      const disruptions = await fetchDisruptions(vbb, 'en');
      if (disruptions.length === 0) return reportMissing(vbb, 'at least one message for Berlin');
      const acuteCount = disruptions.filter(({ kind }) => kind === 'acute').length;
      return `${disruptions.length} disruptions, ${acuteCount} acute`;
    }),
  ];
}
