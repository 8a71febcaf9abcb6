import { describe, expect, it } from 'vitest';

import { createVbbError, JOURNEYS_PATH, useTransportApp } from './support/transport-app.ts';
import {
  ALEXANDERPLATZ,
  buildJourney,
  buildLegEnd,
  buildRide,
  buildWalk,
  ZOO,
} from './support/vbb-fixtures.ts';

const { createTransportApp, getJourneys } = useTransportApp();

const PAGE = { Trip: [buildJourney()], scrB: '3|OB|MTµ14', scrF: '3|OF|MTµ14' };

async function getParameters(path: string) {
  const { getJson, getLastParameters } = createTransportApp();
  await getJson(path);
  return getLastParameters();
}

describe('request', () => {
  it('asks for five journeys from now without long-distance trains', async () => {
    const { accessId, ...parameters } = await getParameters(JOURNEYS_PATH);

    expect(parameters).toEqual({
      originId: ALEXANDERPLATZ,
      destId: ZOO,
      products: '95',
      numF: '5',
      passlist: '1',
      poly: '1',
      polyEnc: 'GPA',
      tariff: '1',
      trafficMessages: '1',
      format: 'json',
      lang: 'en',
    });
  });

  it('sends coordinates without names', async () => {
    const parameters = await getParameters('/transport/journeys?from=52.52,13.41&to=52.42,13.18');

    expect(Object.entries(parameters).filter(([name]) => /^(origin|dest)/.test(name))).toEqual([
      ['originCoordLat', '52.52'],
      ['originCoordLong', '13.41'],
      ['destCoordLat', '52.42'],
      ['destCoordLong', '13.18'],
    ]);
  });

  it('sends an arrival time', async () => {
    expect(await getParameters(`${JOURNEYS_PATH}&arriveBy=2027-01-11T23:30:00Z`)).toMatchObject({
      date: '2027-01-12',
      time: '00:30',
      searchForArrival: '1',
    });
  });

  it('sends products as a bit mask', async () => {
    const parameters = await getParameters(`${JOURNEYS_PATH}&products=subway,regional,subway`);

    expect(parameters.products).toBe('66');
  });
});

describe('errors', () => {
  it.each([
    [`from=Alex&to=${ZOO}`, 'INVALID_PARAMETER'],
    [`from=52.5,NaN&to=${ZOO}`, 'INVALID_PARAMETER'],
    [`from=52.5,13.4,1&to=${ZOO}`, 'INVALID_PARAMETER'],
    [`from=%00&to=${ZOO}`, 'INVALID_PARAMETER'],
    [`from=52.5,13.4&to=${ZOO}&products=`, 'INVALID_PARAMETER'],
    [`from=52.5,13.4&to=${ZOO}&products=plane`, 'INVALID_PARAMETER'],
    [`from=52.5,13.4&to=${ZOO}&cursor=unknown`, 'INVALID_PARAMETER'],
    [`from=52.5,13.4&to=${ZOO}&departAt=9999-01-01T00:00:00Z`, 'INVALID_PARAMETER'],
    [
      `from=52.5,13.4&to=${ZOO}&departAt=2027-01-11T12:00:00Z&arriveBy=2027-01-11T13:00:00Z`,
      'INVALID_PARAMETER',
    ],
    [`from=${ZOO}&to=${ZOO}`, 'SAME_ORIGIN_AND_DESTINATION'],
    ['from=52.5,13.4&to=52.50,13.40', 'SAME_ORIGIN_AND_DESTINATION'],
    [`from=900999999&to=${ZOO}`, 'STOP_NOT_FOUND'],
    [`from=48.14,11.58&to=${ZOO}`, 'NO_STOP_NEARBY'],
  ])('refuses %s with %s without asking VBB', async (query, code) => {
    const { getJson, vbbUrls } = createTransportApp();

    const { body } = await getJson(`/transport/journeys?${query}`);

    expect([body.error.code, vbbUrls.length]).toEqual([code, 0]);
  });

  it.each([
    ['SVC_LOC_DEP', 400, 'NO_STOP_NEARBY'],
    ['SVC_LOC_ARR', 404, 'STOP_NOT_FOUND'],
    ['SVC_LOC', 400, 'NO_STOP_NEARBY'],
    ['SVC_LOC_EQUAL', 400, 'SAME_ORIGIN_AND_DESTINATION'],
    ['SVC_LOC_NEAR', 400, 'SAME_ORIGIN_AND_DESTINATION'],
    ['SVC_DATATIME_PERIOD', 400, 'DATE_OUTSIDE_TIMETABLE'],
    ['API_PARAM', 502, 'UPSTREAM_ERROR'],
  ])('translates %s from a coordinate to a stop into %i %s', async (vbbCode, ...expected) => {
    const { getJson } = createTransportApp(createVbbError(vbbCode));

    const { status, body } = await getJson(`/transport/journeys?from=52.5,13.4&to=${ZOO}`);

    expect([status, body.error.code]).toEqual(expected);
  });

  it('answers SVC_NO_RESULT with an empty list', async () => {
    const { getJson } = createTransportApp(createVbbError('SVC_NO_RESULT', 200));

    const { status, body } = await getJson(JOURNEYS_PATH);

    expect([status, body.journeys]).toEqual([200, []]);
  });
});

describe('paging', () => {
  const sixJourneys = [10, 11, 12, 13, 14, 15].map((minute) =>
    buildJourney([
      buildRide({
        Origin: buildLegEnd(ALEXANDERPLATZ, `12:${minute}`),
        Destination: buildLegEnd(ZOO, `12:${minute + 20}`),
      }),
    ]),
  );
  const ARRIVE_BY = '&arriveBy=2027-01-11T12:00:00Z';

  async function followCursor(page: object, query: string, cursorName: string) {
    const { getJson, getLastParameters } = createTransportApp(page);
    const { body } = await getJson(JOURNEYS_PATH + query);
    await getJson(`${JOURNEYS_PATH}${query}&cursor=${encodeURIComponent(body[cursorName])}`);
    return getLastParameters();
  }

  it.each([
    ['earlierCursor', PAGE.scrB],
    ['laterCursor', PAGE.scrF],
  ])('sends the context of %s', async (cursorName, context) => {
    expect(await followCursor(PAGE, '', cursorName)).toMatchObject({ context });
  });

  it.each([
    ['', [10, 11, 12, 13, 14]],
    [ARRIVE_BY, [11, 12, 13, 14, 15]],
  ])('keeps the five journeys nearest to the time "%s"', async (query, minutes) => {
    const journeys = await getJourneys(sixJourneys, query);

    expect(journeys.map(({ departure }) => new Date(departure).getUTCMinutes())).toEqual(minutes);
  });

  it.each([
    ['laterCursor', '', ['12:15', undefined]],
    ['earlierCursor', ARRIVE_BY, ['12:30', '1']],
  ])('starts %s at the journey that did not fit', async (cursorName, query, expected) => {
    const parameters = await followCursor({ ...PAGE, Trip: sixJourneys }, query, cursorName);

    expect([parameters.context, parameters.time, parameters.searchForArrival]).toEqual([
      undefined,
      ...expected,
    ]);
  });
});

describe('step-free search', () => {
  const STEP_FREE_PATH = `${JOURNEYS_PATH}&stepFree=true`;

  function buildPlatformWalk(manTx: string) {
    const [start, end] = ['12:07', '12:10'].map((time) => buildLegEnd(ALEXANDERPLATZ, time));
    return buildWalk(start, end, { GisRoute: { seg: [{ manTx }] } });
  }

  it('sends the complete mobility profile', async () => {
    expect(await getParameters(STEP_FREE_PATH)).toMatchObject({
      baim: '1',
      mobilityProfile: 'completeBarrierfree',
    });
  });

  it('is not answered from the cache of an ordinary search', async () => {
    const { getJson, vbbUrls } = createTransportApp(PAGE);
    await getJson(JOURNEYS_PATH);

    await getJson(STEP_FREE_PATH);

    expect(vbbUrls).toHaveLength(2);
  });

  it('refuses the cursor of an ordinary search', async () => {
    const { getJson } = createTransportApp(PAGE);
    const cursor = encodeURIComponent((await getJson(JOURNEYS_PATH)).body.laterCursor);

    expect((await getJson(`${STEP_FREE_PATH}&cursor=${cursor}`)).status).toBe(400);
  });

  it.each([
    ['stairs', [buildPlatformWalk('Treppe aufwärts'), buildRide()], 0],
    ['an escalator', [buildPlatformWalk('Escalator up'), buildRide()], 0],
    ['a vehicle with steps', [buildRide({ Notes: { Note: [{ key: 'B=', type: 'A' }] } })], 0],
    ['a lift', [buildPlatformWalk('Aufzug aufwärts'), buildRide()], 1],
  ])('counts a journey with %s correctly', async (_, legs, journeyCount) => {
    expect(await getJourneys([buildJourney(legs)], '&stepFree=true')).toHaveLength(journeyCount);
  });
});

describe('refresh', () => {
  async function getRefreshToken(ctxRecon = 'context') {
    return (await getJourneys([buildJourney(undefined, { ctxRecon })]))[0].refreshToken;
  }

  it('returns the current times', async () => {
    const Origin = buildLegEnd(ALEXANDERPLATZ, '12:10', { rtTime: '12:13:00' });
    const { refreshJourney } = createTransportApp({
      Trip: [buildJourney([buildRide({ Origin })])],
    });

    const { body } = await refreshJourney(await getRefreshToken());

    expect(body.journey.departure).toBe('2027-01-11T11:13:00.000Z');
  });

  it('sends a long context to recon unchanged', async () => {
    const context = '¬¶HKI¶T$A=1@O=S+U Alex. & Zoo#§'.repeat(240);
    const { refreshJourney, vbbUrls } = createTransportApp(PAGE);

    await refreshJourney(await getRefreshToken(context));

    expect([vbbUrls[0].pathname, vbbUrls[0].searchParams.get('ctx')]).toEqual([
      '/vbb/recon',
      context,
    ]);
  });

  it.each([
    ['SVC_PARAM', 400],
    ['API_AUTH', 401],
    ['SVC_NO_RESULT', 200],
  ])('answers %s with JOURNEY_EXPIRED', async (vbbCode, vbbStatus) => {
    const { refreshJourney } = createTransportApp(createVbbError(vbbCode, vbbStatus));

    const { status, body } = await refreshJourney(await getRefreshToken());

    expect([status, body.error.code]).toEqual([404, 'JOURNEY_EXPIRED']);
  });

  it('answers a token in an unknown format without asking VBB', async () => {
    const { refreshJourney, vbbUrls } = createTransportApp();

    const { body } = await refreshJourney('unknown');

    expect([body.error.code, vbbUrls.length]).toEqual(['JOURNEY_EXPIRED', 0]);
  });

  it('refuses an oversized body', async () => {
    expect((await createTransportApp().refreshJourney('x'.repeat(70_000))).status).toBe(413);
  });
});
