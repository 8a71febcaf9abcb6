import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createSimulatorFetch } from '../../dev/simulator/simulator.ts';
import { importStops } from '../../src/modules/stops/import-stops.ts';
import { createTestApp } from '../support/test-app.ts';
import { useTestDatabase } from '../support/test-database.ts';

const ALEXANDERPLATZ = '900100003';
const ZOO = '900023201';
const OSTKREUZ = '900120003';
const HERMANNPLATZ = '900078101';
const HAUPTBAHNHOF = '900003201';
const KOTTBUSSER_TOR = '900013102';
const NOW = Date.parse('2027-01-12T08:00:40+01:00');
const MINUTE_MS = 60_000;

const { database } = useTestDatabase();

beforeAll(() => importStops(database));
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'], now: NOW });
});
afterEach(() => {
  vi.useRealTimers();
});

/** Goes through the production client. Each call has a new app, and so an empty cache. */
async function requestJson(path: string, init?: RequestInit) {
  const environment = { VBB_QUOTA_MULTIPLIER: '1000' };
  const { getJson } = createTestApp(database, { environment, fetch: createSimulatorFetch() });
  return (await getJson(`/transport/${path}`, init)).body;
}

async function getDepartures(stopId: string) {
  return (await requestJson(`stops/${stopId}/departures`)).departures;
}

function searchJourneys(from: string, to: string, parameters = {}) {
  return requestJson(`journeys?${new URLSearchParams({ from, to, ...parameters })}`);
}

function getRides(journey) {
  return journey.legs.filter((leg) => !leg.walking);
}

function getPlannedDeparture(journey) {
  return Date.parse(journey.legs[0].plannedDeparture);
}

describe('boards', () => {
  it.each([ALEXANDERPLATZ, ZOO, OSTKREUZ, HERMANNPLATZ, HAUPTBAHNHOF])(
    'show every status at stop %s',
    async (stopId) => {
      const statuses = (await getDepartures(stopId)).map((row) =>
        row.cancelled ? 'cancelled' : (row.delaySeconds ?? 'scheduled'),
      );

      expect(new Set(statuses)).toEqual(new Set([0, 120, 360, 'scheduled', 'cancelled']));
    },
  );

  it('have a cancellation in the first 20 rows at Alexanderplatz in every minute', async () => {
    for (let minute = 0; minute < 60; minute += 1) {
      vi.setSystemTime(NOW + minute * MINUTE_MS);

      const firstRows = (await getDepartures(ALEXANDERPLATZ)).slice(0, 20);

      expect(
        firstRows.some((row) => row.cancelled),
        `minute ${minute}`,
      ).toBe(true);
    }
  });

  it.each(['2027-03-28T00:40:00Z', '2027-10-31T00:40:00Z'])(
    'keep the 5-minute headway across the clock change after %s',
    async (instant) => {
      vi.setSystemTime(instant);

      const plannedTimes = (await getDepartures(OSTKREUZ))
        .filter((row) => row.lineName === 'S41')
        .map((row) => Date.parse(row.plannedWhen))
        .sort();

      const gaps = plannedTimes.slice(1, 10).map((time, index) => time - plannedTimes[index]);
      expect(gaps).toEqual(Array(9).fill(5 * MINUTE_MS));
    },
  );

  it('show both directions of the Ringbahn', async () => {
    const directions = (await getDepartures(OSTKREUZ)).map((row) => row.ringDirection);

    expect(directions).toEqual(expect.arrayContaining(['clockwise', 'anticlockwise']));
  });

  it('show a replacement bus', async () => {
    expect(await getDepartures(ALEXANDERPLATZ)).toContainEqual(
      expect.objectContaining({ lineName: 'U2', product: 'bus', replacedProduct: 'subway' }),
    );
  });

  it('lead to a trip that calls at the stop at the same time', async () => {
    const [{ tripId, stopId, plannedWhen }] = await getDepartures(ALEXANDERPLATZ);

    const { stopovers } = await requestJson(`trips/${encodeURIComponent(tripId)}`);

    expect(stopovers).toContainEqual(expect.objectContaining({ stopId, plannedWhen }));
  });
});

describe('journeys', () => {
  it('are direct where a line connects both stops', async () => {
    const { journeys } = await searchJourneys(ALEXANDERPLATZ, ZOO);

    expect(journeys.map((journey) => journey.changes)).toEqual([0, 0, 0, 0, 0]);
  });

  it('walk from and to coordinates', async () => {
    const { journeys } = await searchJourneys('52.521,13.413', '52.4213,13.1794');

    expect(journeys[0].legs.map((leg) => leg.walking)).toEqual([true, false, true]);
  });

  it('use only the requested products', async () => {
    const { journeys } = await searchJourneys(ALEXANDERPLATZ, ZOO, { products: 'subway' });

    const products = journeys.flatMap(getRides).map((ride) => ride.product);
    expect(new Set(products)).toEqual(new Set(['subway']));
  });

  it('arrive by the requested time', async () => {
    const arriveBy = '2027-01-12T11:00:00Z';

    const { journeys } = await searchJourneys(HERMANNPLATZ, HAUPTBAHNHOF, { arriveBy });

    const lastArrival = Date.parse(journeys.at(-1).legs.at(-1).plannedArrival);
    expect(Date.parse(arriveBy) - lastArrival).toSatisfy((ms) => ms >= 0 && ms < 10 * MINUTE_MS);
  });

  it('return to the same page after a later and an earlier one', async () => {
    const firstPage = await searchJourneys(ALEXANDERPLATZ, ZOO);
    const laterPage = await searchJourneys(ALEXANDERPLATZ, ZOO, { cursor: firstPage.laterCursor });

    const page = await searchJourneys(ALEXANDERPLATZ, ZOO, { cursor: laterPage.earlierCursor });

    expect(page.journeys.map(getPlannedDeparture)).toEqual(
      firstPage.journeys.map(getPlannedDeparture),
    );
  });

  it('avoid a broken lift when step-free', async () => {
    const { journeys } = await searchJourneys(KOTTBUSSER_TOR, OSTKREUZ, { stepFree: 'true' });

    const firstLineNames = journeys.map((journey) => getRides(journey)[0].lineName);
    expect(new Set(firstLineNames)).toEqual(new Set(['U8']));
  });

  it('are the same after a refresh', async () => {
    const [journey] = (await searchJourneys(HERMANNPLATZ, HAUPTBAHNHOF)).journeys;
    vi.setSystemTime(NOW + 10 * MINUTE_MS);

    const refreshed = await requestJson('journeys/refresh', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ refreshToken: journey.refreshToken }),
    });

    expect(refreshed.journey.legs).toEqual(journey.legs);
  });

  it('are empty far from a station', async () => {
    expect((await searchJourneys('52.9,12.4', ZOO)).journeys).toEqual([]);
  });

  it('are refused outside the timetable', async () => {
    const { error } = await searchJourneys(ALEXANDERPLATZ, ZOO, {
      departAt: '2029-01-01T12:00:00Z',
    });

    expect(error.code).toBe('DATE_OUTSIDE_TIMETABLE');
  });
});

it.each(['en', 'de'])('has disruptions of every kind in language %s', async (language) => {
  const { disruptions } = await requestJson(`disruptions?lang=${language}`);

  expect(disruptions.map(({ kind }) => kind).sort()).toEqual([
    'acute',
    'acute',
    'acute',
    'lift',
    'lift',
    'planned',
    'planned',
  ]);
});
