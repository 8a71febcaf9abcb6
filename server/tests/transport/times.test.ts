import fc from 'fast-check';
import { DateTime } from 'luxon';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { mapDeparture } from '../../src/modules/transport/vbb/map-departure.ts';
import { mapJourney } from '../../src/modules/transport/vbb/map-journey.ts';
import {
  departureSchema,
  journeySchema,
} from '../../src/modules/transport/vbb/response-schemas.ts';
import { formatWallTime } from '../../src/modules/transport/vbb/wall-clock.ts';
import { JOURNEYS_PATH, useTransportApp } from './support/transport-app.ts';
import {
  ALEXANDERPLATZ,
  buildDeparture,
  buildJourney,
  buildLegEnd,
  buildRide,
  ZOO,
} from './support/vbb-fixtures.ts';

const { createTransportApp, getDepartures, getJourneys } = useTransportApp();

const AUTUMN_DATE = '2027-10-31';
const CLOCK_CHANGES = ['2027-03-28T01:00:00Z', '2027-10-31T01:00:00Z'];
const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 500 };

function addMinutes(instant: number, minutes: number) {
  return instant + minutes * 60_000;
}

/** The reference implementation of what VBB sends for an instant. */
function toBerlinTime(instant: number) {
  const dateTime = DateTime.fromMillis(instant, { zone: 'Europe/Berlin' });
  return { date: dateTime.toISODate(), time: dateTime.toFormat('HH:mm') };
}

function buildAutumnJourney(departureTime: string, arrivalTime: string) {
  return buildJourney([
    buildRide({
      Origin: buildLegEnd(ALEXANDERPLATZ, departureTime, { date: AUTUMN_DATE }),
      Destination: buildLegEnd(ZOO, arrivalTime, { date: AUTUMN_DATE }),
    }),
  ]);
}

describe.each([
  ['Europe/Berlin', -60],
  ['UTC', 0],
  ['America/New_York', 300],
])('in the process time zone %s', (timeZone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date('2027-01-11T12:00:00Z').getTimezoneOffset()).toBe(januaryOffset);
  });
  afterAll(() => vi.unstubAllEnvs());

  it.each([
    ['2027-01-11', '2027-01-11T19:00:00.000Z'],
    ['2027-07-11', '2027-07-11T18:00:00.000Z'],
  ])('reads 20:00 on %s as Berlin time', async (date, plannedWhen) => {
    expect(await getDepartures(buildDeparture({ date, time: '20:00:00' }))).toMatchObject([
      { plannedWhen },
    ]);
  });

  it.each(['2027-01-12', undefined])(
    'makes 23:55 with the live time 00:05 and rtDate %s 10 minutes late',
    async (rtDate) => {
      const departure = buildDeparture({ time: '23:55:00', rtDate, rtTime: '00:05:00' });

      expect(await getDepartures(departure)).toMatchObject([{ delaySeconds: 600 }]);
    },
  );

  it('lists 00:20 after 23:50 on a board at 23:40', async () => {
    vi.setSystemTime('2027-01-11T23:40:00+01:00');

    const departures = await getDepartures(
      buildDeparture({ direction: '00:20', date: '2027-01-12', time: '00:20:00' }),
      buildDeparture({ direction: '23:50', time: '23:50:00' }),
    );

    expect(departures.map((row) => row.direction)).toEqual(['23:50', '00:20']);
  });

  it('takes 20 minutes from 02:50 summer time to 02:10 winter time', async () => {
    expect(await getJourneys([buildAutumnJourney('02:50', '02:10')])).toMatchObject([
      { departure: '2027-10-31T00:50:00.000Z', arrival: '2027-10-31T01:10:00.000Z' },
    ]);
  });

  it('orders a page that spans the repeated hour', async () => {
    const journeys = await getJourneys(
      [
        buildAutumnJourney('02:10', '02:20'),
        buildAutumnJourney('02:40', '02:50'),
        buildAutumnJourney('02:10', '02:20'),
      ],
      '&departAt=2027-10-31T00:00:00Z',
    );

    expect(journeys.map(({ departure }) => departure.slice(11, 16))).toEqual([
      '00:10',
      '00:40',
      '01:10',
    ]);
  });

  it('keeps a journey in the second repeated hour there when it is refreshed', async () => {
    const Trip = [buildAutumnJourney('02:10', '02:30')];
    const [{ refreshToken }] = await getJourneys(Trip, '&departAt=2027-10-31T01:00:00Z');

    const { body } = await createTransportApp({ Trip }).refreshJourney(refreshToken);

    expect(body.journey.departure).toBe('2027-10-31T01:10:00.000Z');
  });

  it('searches for 03:30 when asked for 02:30 on the day that skips it', async () => {
    const { getJson, getLastParameters } = createTransportApp();

    await getJson(`${JOURNEYS_PATH}&departAt=2027-03-28T02:30:00%2B01:00`);

    expect(getLastParameters()).toMatchObject({ date: '2027-03-28', time: '03:30' });
  });

  it('reads a skipped 02:30 from VBB as 03:30', async () => {
    const departure = buildDeparture({ date: '2027-03-28', time: '02:30:00' });

    expect(await getDepartures(departure)).toMatchObject([
      { plannedWhen: '2027-03-28T01:30:00.000Z' },
    ]);
  });

  describe.each(CLOCK_CHANGES)('around the clock change at %s', (clockChange) => {
    const instants = fc
      .integer({ min: -180, max: 180 })
      .map((minutes) => addMinutes(Date.parse(clockChange), minutes));

    it('formats every search time as Berlin time', () => {
      fc.assert(
        fc.property(instants, (instant) => {
          expect(formatWallTime(instant)).toEqual(toBerlinTime(instant));
        }),
        PROPERTY_OPTIONS,
      );
    });

    it("recovers every departure's planned and live instant", () => {
      const waitMinutes = fc.integer({ min: 0, max: 57 });
      const delayMinutes = fc.integer({ min: -5, max: 54 });
      fc.assert(
        fc.property(instants, waitMinutes, delayMinutes, (now, wait, delay) => {
          const live = addMinutes(now, wait);
          const { date: rtDate, time: rtTime } = toBerlinTime(live);
          const record = buildDeparture({
            ...toBerlinTime(addMinutes(live, -delay)),
            rtDate,
            rtTime,
          });

          const board = { stopId: ALEXANDERPLATZ, language: 'en', now } as const;
          const departure = mapDeparture(departureSchema.parse(record), board);

          expect([Date.parse(departure.when), departure.delaySeconds]).toEqual([live, delay * 60]);
        }),
        PROPERTY_OPTIONS,
      );
    });

    it('recovers every instant of a journey with two rides', () => {
      const stepMinutes = fc.array(fc.integer({ min: 1, max: 80 }), { minLength: 3, maxLength: 3 });
      const slackMinutes = fc.integer({ min: 0, max: 54 });
      const searchTypes = fc.constantFrom('departAt', 'arriveBy');
      fc.assert(
        fc.property(
          instants,
          stepMinutes,
          slackMinutes,
          searchTypes,
          (start, steps, slack, type) => {
            const times = [start];
            for (const step of steps) times.push(addMinutes(times.at(-1), step));
            const legs = [0, 2].map((index) =>
              buildRide({
                Origin: toBerlinTime(times[index]),
                Destination: toBerlinTime(times[index + 1]),
                duration: `PT${steps[index]}M`,
              }),
            );
            const record = buildJourney(legs, { duration: `PT${(times[3] - start) / 60_000}M` });
            const instant =
              type === 'departAt' ? addMinutes(start, -slack) : addMinutes(times[3], slack);

            const search = { reference: { type, instant }, stepFree: false };
            const journey = mapJourney(journeySchema.parse(record), search);

            const mappedTimes = journey.legs.flatMap((leg) => [leg.departure, leg.arrival]);
            expect(mappedTimes.map(Date.parse)).toEqual(times);
          },
        ),
        PROPERTY_OPTIONS,
      );
    });
  });
});
