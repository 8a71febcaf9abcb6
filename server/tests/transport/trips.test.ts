import { expect, it } from 'vitest';

import { createVbbError, useTransportApp } from './support/transport-app.ts';
import { buildJourneyDetail, buildTripStops } from './support/vbb-fixtures.ts';

const { createTransportApp } = useTransportApp();

const TRIP_PATH = '/transport/trips/1';

async function getTrip(overrides = {}) {
  return (await createTransportApp(buildJourneyDetail(overrides)).getJson(TRIP_PATH)).body;
}

async function getMiddleStopover(overrides: object) {
  const [first, middle, last] = buildTripStops();
  return (await getTrip({ Stops: { Stop: [first, { ...middle, ...overrides }, last] } }))
    .stopovers[1];
}

it('lists departures, and the arrival at the terminus', async () => {
  expect(await getTrip()).toMatchObject({
    lineName: 'S5',
    direction: 'Westkreuz',
    operator: 'S-Bahn Berlin GmbH',
    stopovers: [
      { name: 'Alexanderplatz', plannedWhen: '2027-01-11T11:10:00.000Z', platform: '4' },
      { name: 'Friedrichstr.', plannedWhen: '2027-01-11T11:14:00.000Z' },
      { name: 'Zoologischer Garten', plannedWhen: '2027-01-11T11:25:00.000Z' },
    ],
  });
});

it.each(['1|5218|0|86|30102026|C:B', '2|#VN#1#ZE#S5#ZB#      S5#PC#0#', 'a/b?c=%41+d&e'])(
  'passes the trip id "%s" through the path',
  async (tripId) => {
    const { getJson, getLastParameters } = createTransportApp(buildJourneyDetail());

    const { body } = await getJson(`/transport/trips/${encodeURIComponent(tripId)}`);

    expect([getLastParameters().id, body.tripId]).toEqual([tripId, tripId]);
  },
);

it('has the live time of a stop', async () => {
  expect(await getMiddleStopover({ rtDepTime: '12:17:00' })).toMatchObject({
    when: '2027-01-11T11:17:00.000Z',
    delaySeconds: 180,
  });
});

it('marks a cancelled stop', async () => {
  expect(await getMiddleStopover({ cancelled: true })).toMatchObject({ cancelled: true });
});

it('shows the arrival where a shortened trip ends', async () => {
  expect(await getMiddleStopover({ cancelled: true, cancelledDeparture: true })).toMatchObject({
    cancelled: false,
    plannedWhen: '2027-01-11T11:13:00.000Z',
  });
});

it('marks every stop of a cancelled trip', async () => {
  const { stopovers } = await getTrip({ cancelled: true });

  expect(stopovers.map(({ cancelled }) => cancelled)).toEqual([true, true, true]);
});

it('counts stops without dates from the day of operation, past midnight', async () => {
  const Stop = buildTripStops().map(({ depDate, arrDate, ...stop }, index) => ({
    ...stop,
    depTime: ['23:50:00', '23:58:00', '00:06:00'][index],
  }));

  const { stopovers } = await getTrip({ dayOfOperation: '2027-01-20', Stops: { Stop } });

  expect(stopovers[2].plannedWhen).toBe('2027-01-20T23:06:00.000Z');
});

it('connects the stops when there is no geometry', async () => {
  expect((await getTrip()).polyline).toEqual(buildTripStops().map(({ lat, lon }) => [lat, lon]));
});

it.each(['SVC_PARAM', 'SVC_NO_RESULT'])('answers %s with TRIP_NOT_FOUND', async (vbbCode) => {
  const { status, body } = await createTransportApp(createVbbError(vbbCode)).getJson(TRIP_PATH);

  expect([status, body.error.code]).toEqual([404, 'TRIP_NOT_FOUND']);
});

it('answers a trip without usable stops with UPSTREAM_ERROR', async () => {
  expect((await getTrip({ Stops: { Stop: ['text'] } })).error.code).toBe('UPSTREAM_ERROR');
});
