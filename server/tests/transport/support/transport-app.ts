import { afterEach, beforeAll, beforeEach, vi } from 'vitest';

import { stops } from '../../../src/db/schema/stops.ts';
import {
  disruptionPollFailures,
  disruptionPolls,
  vbbRequestCounts,
} from '../../../src/db/schema/transport.ts';
import { createTestApp } from '../../support/test-app.ts';
import { useTestDatabase } from '../../support/test-database.ts';
import { ALEXANDERPLATZ, STATIONS, ZOO } from './vbb-fixtures.ts';

const NOW = '2027-01-11T12:00:00+01:00';
export const BOARD_PATH = `/transport/stops/${ALEXANDERPLATZ}/departures`;
export const JOURNEYS_PATH = `/transport/journeys?from=${ALEXANDERPLATZ}&to=${ZOO}`;

/** A JSON body, or a function that returns a body or a Response. */
type VbbAnswer = object | ((url: URL) => object | Promise<object>);

export function advanceClock(seconds: number) {
  vi.setSystemTime(Date.now() + seconds * 1000);
}

export function createVbbError(errorCode: string, status = 400) {
  return () => Response.json({ errorCode, errorText: 'refused' }, { status });
}

/** Gives each test three known stops, an unused quota and a clock that stands at NOW. */
export function useTransportApp() {
  const { database, databaseUrl } = useTestDatabase();

  beforeAll(async () => {
    await database.insert(stops).values(
      Object.entries(STATIONS).map(([stopId, { name, lat, lon }]) => ({
        stopId,
        name,
        searchName: name,
        lat,
        lng: lon,
        weight: 1,
        lines: [],
      })),
    );
  });
  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(NOW) });
    await database.delete(vbbRequestCounts);
    await database.delete(disruptionPolls);
    await database.delete(disruptionPollFailures);
  });
  afterEach(() => vi.useRealTimers());

  function createTransportApp(answer: VbbAnswer = {}, environment = {}) {
    const vbbUrls: URL[] = [];
    const testApp = createTestApp(database, {
      environment,
      fetch: async (input) => {
        const url = new URL(String(input));
        vbbUrls.push(url);
        const result = typeof answer === 'function' ? await answer(url) : answer;
        return result instanceof Response ? result : Response.json(result);
      },
    });
    return {
      ...testApp,
      vbbUrls,
      getLastParameters: () => Object.fromEntries(vbbUrls.at(-1).searchParams),
      refreshJourney: (refreshToken: string) =>
        testApp.getJson('/transport/journeys/refresh', {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ refreshToken }),
        }),
    };
  }

  async function getDepartures(...Departure: unknown[]) {
    return (await createTransportApp({ Departure }).getJson(BOARD_PATH)).body.departures;
  }

  async function getJourneys(Trip: unknown[], query = '') {
    return (await createTransportApp({ Trip }).getJson(JOURNEYS_PATH + query)).body.journeys;
  }

  return { database, databaseUrl, createTransportApp, getDepartures, getJourneys };
}
