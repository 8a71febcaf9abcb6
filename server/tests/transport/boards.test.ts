import { describe, expect, it } from 'vitest';

import { TEST_ACCESS_ID } from '../support/test-app.ts';
import { BOARD_PATH, createVbbError, useTransportApp } from './support/transport-app.ts';
import { ALEXANDERPLATZ, buildDeparture, buildProduct } from './support/vbb-fixtures.ts';

const { createTransportApp, getDepartures } = useTransportApp();

async function getDeparture(overrides: object) {
  return (await getDepartures(buildDeparture(overrides)))[0];
}

describe('request', () => {
  it('asks for 60 minutes of all products in the requested language', async () => {
    const { getJson, getLastParameters } = createTransportApp();

    await getJson(`${BOARD_PATH}?lang=de`);

    expect(getLastParameters()).toEqual({
      id: ALEXANDERPLATZ,
      duration: '60',
      accessId: TEST_ACCESS_ID,
      format: 'json',
      lang: 'de',
    });
  });

  it('answers an unknown stop without asking VBB', async () => {
    const { getJson, vbbUrls } = createTransportApp();

    const { status, body } = await getJson('/transport/stops/900999999/departures');

    expect([status, body.error.code, vbbUrls.length]).toEqual([404, 'STOP_NOT_FOUND', 0]);
  });

  it('answers a stop that VBB rejects with STOP_NOT_FOUND', async () => {
    const { status, body } = await createTransportApp(createVbbError('SVC_LOC')).getJson(
      BOARD_PATH,
    );

    expect([status, body.error.code]).toEqual([404, 'STOP_NOT_FOUND']);
  });

  it.each(['limit=0', 'limit=21', 'limit=NaN', 'lang=fr'])('refuses %s', async (query) => {
    expect((await createTransportApp().getJson(`${BOARD_PATH}?${query}`)).status).toBe(400);
  });
});

describe('board', () => {
  it('maps a departure with its source', async () => {
    const Departure = [buildDeparture({ rtTime: '12:16:00', track: '4', newField: 1 })];

    const { body } = await createTransportApp({ Departure }).getJson(BOARD_PATH);

    expect(body).toEqual({
      departures: [
        {
          tripId: '1|100|0|86|11012027',
          lineName: 'S5',
          lineColor: '#EB7405',
          product: 'suburban',
          operator: 'S-Bahn Berlin GmbH',
          direction: 'Westkreuz',
          stopId: ALEXANDERPLATZ,
          plannedWhen: '2027-01-11T11:10:00.000Z',
          when: '2027-01-11T11:16:00.000Z',
          delaySeconds: 360,
          platform: '4',
          cancelled: false,
          remarks: [],
        },
      ],
      fetchedAt: '2027-01-11T11:00:00.000Z',
      sourceName: 'Test timetable',
    });
  });

  it('is empty when VBB sends no Departure key', async () => {
    const { status, body } = await createTransportApp({ serverVersion: '2' }).getJson(BOARD_PATH);

    expect([status, body.departures]).toEqual([200, []]);
  });

  it('sorts by live time, else planned time', async () => {
    const departures = await getDepartures(
      buildDeparture({ direction: 'Late', time: '12:05:00', rtTime: '12:12:00' }),
      buildDeparture({ direction: 'Scheduled', time: '12:10:00' }),
    );

    expect(departures.map((row) => row.direction)).toEqual(['Scheduled', 'Late']);
  });

  it('leaves out long-distance trains', async () => {
    expect(await getDepartures(buildDeparture({ ProductAtStop: { cls: '32' } }))).toEqual([]);
  });

  it.each([null, 'text', { time: '25:61:00' }, buildDeparture({ date: '2027-02-30' })])(
    'keeps the other departures beside the malformed record %#',
    async (record) => {
      expect(await getDepartures(record, buildDeparture())).toHaveLength(1);
    },
  );

  it.each([[[{ time: 5 }]], ['text']])(
    'is an error, not empty, for the list %j',
    async (Departure) => {
      const { status, body } = await createTransportApp({ Departure }).getJson(BOARD_PATH);

      expect([status, body.error.code]).toEqual([502, 'UPSTREAM_ERROR']);
    },
  );

  it('lists a ring trip twice when it calls twice', async () => {
    const departures = await getDepartures(
      buildDeparture({ time: '12:00:00' }),
      buildDeparture({ time: '13:00:00' }),
    );

    expect(departures).toHaveLength(2);
  });

  it('lists a repeated record once', async () => {
    expect(await getDepartures(buildDeparture(), buildDeparture())).toHaveLength(1);
  });

  it('names the stops of one tram at two neighbouring stops', async () => {
    const departures = await getDepartures(
      buildDeparture({ mainMastExtId: '900100026', stop: 'S+U Alex Bhf/Gontardstr. (Berlin)' }),
      buildDeparture({ mainMastExtId: '900100005', stop: 'U Alex/Tram (Berlin)' }),
    );

    expect(departures.map((row) => row.stopName)).toEqual(['Alex/Gontardstr.', 'Alex/Tram']);
  });

  it('uses stopExtId where there is no main mast', async () => {
    const departure = await getDeparture({ mainMastExtId: undefined, stopExtId: '900100026' });

    expect(departure.stopId).toBe('900100026');
  });
});

describe('live state', () => {
  it('has no live time or delay without rtTime', async () => {
    const departure = await getDeparture({});

    expect([departure.when, departure.delaySeconds]).toEqual([undefined, undefined]);
  });

  it.each([
    ['12:10:34', 34],
    ['12:10:29', 29],
    ['12:09:40', -20],
  ])('keeps the exact delay of %s for the app to round', async (rtTime, delaySeconds) => {
    expect(await getDeparture({ rtTime })).toMatchObject({ delaySeconds });
  });

  it.each([undefined, '12:30:00'])(
    'keeps a cancelled departure at its planned position with rtTime %s',
    async (rtTime) => {
      const departures = await getDepartures(
        buildDeparture({ time: '12:05:00' }),
        buildDeparture({ time: '12:15:00' }),
        buildDeparture({ time: '12:10:00', rtTime, cancelled: true }),
      );

      expect(departures.map((row) => row.cancelled)).toEqual([false, true, false]);
    },
  );

  it('reports a changed platform', async () => {
    expect(await getDeparture({ track: '3', rtTrack: '4' })).toMatchObject({
      platform: '4',
      plannedPlatform: '3',
    });
  });

  it.each([
    [{ s: 'L' }, 'low'],
    [{ s: 'M', sRt: 'H' }, 'high'],
    [{ s: 'U' }, undefined],
  ])('maps the second-class occupancy %j', async (status, expected) => {
    const Occupancy = [
      { name: 'FIRST', s: 'M' },
      { name: 'SECOND', ...status },
    ];

    expect((await getDeparture({ Occupancy })).occupancy).toBe(expected);
  });
});

describe('line', () => {
  it.each([
    ['Ringbahn S 41', 'Ring', 'clockwise'],
    ['Ringbahn S 42', 'Ring', 'anticlockwise'],
    ['S Südkreuz Bhf (Berlin)', 'Südkreuz', undefined],
  ])('maps the direction "%s"', async (direction, expectedDirection, ringDirection) => {
    const row = await getDeparture({ direction, ProductAtStop: buildProduct('S41') });

    expect([row.direction, row.ringDirection]).toEqual([expectedDirection, ringDirection]);
  });

  it.each([
    ['U2', 'subway'],
    ['S5', 'suburban'],
    ['RE1', 'regional'],
    ['M10', 'tram'],
    ['M11', undefined],
    ['100', undefined],
  ])('gives bus %s the replaced product %s', async (name, replacedProduct) => {
    const row = await getDeparture({ ProductAtStop: buildProduct(name, '8') });

    expect([row.product, row.replacedProduct]).toEqual(['bus', replacedProduct]);
  });

  it.each([
    ['#123456', '#123456'],
    ['red', '#DA421E'],
  ])('turns the icon colour %s into %s', async (hex, lineColor) => {
    const ProductAtStop = buildProduct('U2', '2', { icon: { backgroundColor: { hex } } });

    expect(await getDeparture({ ProductAtStop })).toMatchObject({ lineColor });
  });
});

describe('remarks', () => {
  it('lists a warning once and no amenity', async () => {
    const warning = { type: 'R', value: 'Diverted' };
    const Notes = { Note: [{ type: 'A', value: 'Bicycles carried' }, warning, warning] };

    expect((await getDeparture({ Notes })).remarks).toEqual(['Diverted']);
  });

  it('reduces a message to its headline', async () => {
    const Messages = { Message: [{ head: 'Works.', text: 'Trains run less often.' }] };

    expect((await getDeparture({ Messages })).remarks).toEqual(['Works']);
  });

  it('uses the plain text of a message without a headline', async () => {
    const Messages = { Message: [{ text: 'A &#62; <b>B</b>' }] };

    expect((await getDeparture({ Messages })).remarks).toEqual(['A > B']);
  });

  it('warns of a partial cancellation', async () => {
    expect(await getDeparture({ partCancelled: true })).toMatchObject({
      cancelled: false,
      remarks: ['Some stops on this trip are cancelled.'],
    });
  });

  it('keeps a departure whose notes are malformed', async () => {
    expect(await getDeparture({ Notes: 5, Messages: { Message: [7] } })).toMatchObject({
      remarks: [],
    });
  });
});
