import { setTimeout as sleep } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import { advanceClock, createVbbError, useTransportApp } from './support/transport-app.ts';
import { buildMessage, buildPlatform, buildProduct, DATE, ZOO } from './support/vbb-fixtures.ts';

const { createTransportApp } = useTransportApp();

const PATH = '/transport/disruptions';

async function getDisruptions(...Message: unknown[]) {
  return (await createTransportApp({ Message }).getJson(PATH)).body.disruptions;
}

async function getDisruption(overrides: object) {
  return (await getDisruptions(buildMessage(overrides)))[0];
}

describe('poll', () => {
  it('is filtered by period and area', async () => {
    const { getJson, getLastParameters } = createTransportApp();

    await getJson(PATH);

    expect(getLastParameters()).toMatchObject({
      dateB: '2027-01-11',
      dateE: '2027-01-12',
      llLat: '52.160',
      llLon: '12.814',
      urLat: '52.880',
      urLon: '13.996',
    });
  });

  it.each([
    [9, 0],
    [11, 1],
  ])('after %i minutes costs another server instance %i requests', async (minutes, count) => {
    await createTransportApp().getJson(PATH);
    const { getJson, vbbUrls } = createTransportApp();

    advanceClock(minutes * 60);
    await getJson(PATH);

    expect(vbbUrls).toHaveLength(count);
  });

  it('is separate for each language', async () => {
    const { getJson } = createTransportApp((url) => ({
      Message: [buildMessage({ text: url.searchParams.get('lang') })],
    }));
    await getJson(PATH);

    expect((await getJson(`${PATH}?lang=de`)).body.disruptions[0].text).toBe('de');
  });

  it('is separate for each access id', async () => {
    const demoApp = createTransportApp({ Message: [buildMessage()] }, { VBB_ACCESS_ID: 'demo' });
    await demoApp.getJson(PATH);

    expect((await createTransportApp().getJson(PATH)).body.disruptions).toEqual([]);
  });

  it('is not served once it has expired and VBB fails', async () => {
    await getDisruptions(buildMessage());

    advanceClock(11 * 60);

    expect((await createTransportApp(createVbbError('INT_ERR', 500)).getJson(PATH)).status).toBe(
      502,
    );
  });

  it('drops a disruption that ends before the next poll', async () => {
    await getDisruptions(buildMessage({ eDate: DATE, eTime: '12:05:00' }));

    advanceClock(6 * 60);

    expect((await createTransportApp().getJson(PATH)).body.disruptions).toEqual([]);
  });

  it('stores a text with a NUL character', async () => {
    expect(await getDisruptions(buildMessage({ id: 'a\0b' }))).toHaveLength(1);
  });
});

describe('VBB outage', () => {
  /** Two server instances. VBB answers after a delay, so that their polls can overlap. */
  function createFailingApps() {
    const vbb = { isDown: true };
    async function answer() {
      await sleep(10);
      return vbb.isDown ? createVbbError('INT_ERR', 500)() : {};
    }
    return { vbb, apps: [createTransportApp(answer), createTransportApp(answer)] };
  }

  async function requestEvery30Seconds(apps, minutes: number) {
    for (let seconds = 0; seconds < minutes * 60; seconds += 30) {
      await Promise.all(apps.flatMap(({ getJson }) => [getJson(PATH), getJson(`${PATH}?lang=de`)]));
      advanceClock(31);
    }
  }

  it('costs two instances and two languages at most 32 requests in an hour', async () => {
    const { apps } = createFailingApps();

    await requestEvery30Seconds(apps, 57);

    expect(apps.flatMap(({ vbbUrls }) => vbbUrls).length).toBeLessThanOrEqual(32);
  });

  it.each([
    [0.5, 0],
    [20, 300],
  ])('of %d minutes ends for clients at most %i s later', async (minutes, seconds) => {
    const { vbb, apps } = createFailingApps();
    await requestEvery30Seconds(apps, minutes);

    vbb.isDown = false;
    advanceClock(seconds);

    expect((await apps[0].getJson(PATH)).status).toBe(200);
  });

  it('is reported by another instance with the same code and Retry-After', async () => {
    await createTransportApp(createVbbError('API_QUOTA')).getJson(PATH);
    advanceClock(10);

    const { body, headers } = await createTransportApp().getJson(PATH);

    expect([body.error?.code, headers.get('Retry-After')]).toEqual(['QUOTA_EXHAUSTED', '20']);
  });

  it('does not lengthen the first retry delay of the next outage', async () => {
    const { vbb, apps } = createFailingApps();
    await requestEvery30Seconds(apps, 5);
    for (const isDown of [false, true]) {
      vbb.isDown = isDown;
      advanceClock(11 * 60);
      await apps[0].getJson(PATH);
    }

    vbb.isDown = false;
    advanceClock(31);

    expect((await apps[0].getJson(PATH)).status).toBe(200);
  });
});

describe('disruption', () => {
  it('lists each line and station once', async () => {
    const disruption = await getDisruption({
      eDate: '2027-01-12',
      eTime: '01:30:00',
      affectedProduct: [buildProduct('S5'), buildProduct('S7'), buildProduct('S5')],
      affectedStops: { StopLocation: [buildPlatform(ZOO), buildPlatform(ZOO)] },
    });

    expect(disruption).toEqual({
      id: 'HIM_1',
      kind: 'acute',
      title: 'Signal failure',
      text: 'Trains run less often.',
      validFrom: '2027-01-11T05:00:00.000Z',
      validUntil: '2027-01-12T00:30:00.000Z',
      lines: [
        { name: 'S5', product: 'suburban', color: '#EB7405', operator: 'S-Bahn Berlin GmbH' },
        { name: 'S7', product: 'suburban', color: '#816DA6', operator: 'S-Bahn Berlin GmbH' },
      ],
      stops: [{ stopId: ZOO, name: 'Zoologischer Garten', lat: 52.5069, lng: 13.3327 }],
    });
  });

  it('decodes entities and removes markup', async () => {
    const { text } = await getDisruption({ text: 'A &#62; B<br><a href="/info">Info</a>' });

    expect(text).toBe('A > B\nInfo');
  });

  it.each([undefined, '2099-12-31'])('is open-ended with the end date %s', async (eDate) => {
    expect(await getDisruption({ eDate })).not.toHaveProperty('validUntil');
  });

  it.each([
    [{ messageCategory: [{ name: 'Baustelle' }] }, 'planned'],
    [{ icon: 'him_gen_constr' }, 'planned'],
    [{ head: 'Geplante Sperrung' }, 'planned'],
    [{ head: 'Planned closure' }, 'planned'],
    [{ head: 'Gleisbauarbeiten' }, 'planned'],
    [{ head: 'Ungeplante Sperrung' }, 'acute'],
    [{ head: 'Nicht geplante Sperrung' }, 'acute'],
    [{ head: 'Ungeplante Bauarbeiten' }, 'acute'],
    [{ head: 'Außerplanmäßige Bauarbeiten' }, 'acute'],
    [{ head: 'Unplanned closure' }, 'acute'],
    [{ head: 'Unplanned works', icon: 'him_gen_constr' }, 'acute'],
    [{ head: 'Unscheduled construction work' }, 'acute'],
    [{ head: 'Aufzug außer Betrieb', icon: 'him_gen_constr' }, 'lift'],
    [{ head: 'Notice', text: 'The lift is out of order', affectedProduct: undefined }, 'lift'],
    [{ text: 'No trains. The lift at the bus stop works.' }, 'acute'],
  ])('classifies %j as %s', async (overrides, kind) => {
    expect(await getDisruption(overrides)).toMatchObject({ kind });
  });

  it.each([
    ['is inactive', { act: false }],
    ['has not begun', { sTime: '22:00:00' }],
    ['is about long-distance trains', { affectedProduct: [buildProduct('ICE 1', '32')] }],
    [
      'is in another state',
      { affectedStops: { StopLocation: [buildPlatform(ZOO, { lat: 50.92, lon: 14.14 })] } },
    ],
  ])('is left out when it %s', async (_, overrides) => {
    expect(await getDisruptions(buildMessage(overrides))).toEqual([]);
  });

  it('counts once when VBB repeats it', async () => {
    expect(await getDisruptions(buildMessage(), buildMessage())).toHaveLength(1);
  });

  it('is kept beside a malformed message', async () => {
    expect(await getDisruptions({ id: 'HIM_2' }, buildMessage())).toHaveLength(1);
  });
});
