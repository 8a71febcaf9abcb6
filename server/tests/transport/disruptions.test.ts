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
        { name: 'S5', product: 'suburban', color: '#EB7405' },
        { name: 'S7', product: 'suburban', color: '#816DA6' },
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
