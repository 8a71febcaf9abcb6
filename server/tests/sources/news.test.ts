import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { parseFeedDate } from '../../src/modules/sources/feed-date.ts';
import { createRss, createRssItem, useTestImport } from './test-sources.ts';

const { runImport } = useTestImport();

async function importItem(fields = {}, sourceFields = {}) {
  const { items } = await runImport([
    { content: createRss([createRssItem(fields)]), ...sourceFields },
  ]);
  return items[0];
}

it('imports headline, teaser and link without a body', async () => {
  expect(await importItem()).toMatchObject({
    type: 'news',
    lang: 'de',
    title: 'Neue Bänke',
    teaser: 'Kurz gesagt',
    body: '',
    sourceName: 'Source 0',
    sourceUrl: 'https://example.org/presse/pressemitteilung.100.php',
  });
});

it('imports an Atom entry', async () => {
  const content = `<feed xmlns="http://www.w3.org/2005/Atom"><title>News</title><entry><id>1</id>
    <title>a &lt;b</title><updated>2027-01-09T10:00:00Z</updated>
    <link rel="edit" href="https://example.org/edit"/><link href="https://example.org/1"/>
    <summary type="html">&lt;p&gt;Text&lt;/p&gt;</summary></entry></feed>`;

  const { items } = await runImport([{ content }]);

  expect(items).toMatchObject([
    { title: 'a <b', teaser: 'Text', sourceUrl: 'https://example.org/1' },
  ]);
});

it('converts HTML to text', async () => {
  const item = await importItem({
    description: '<p>Tür&nbsp;&amp; <b>Tor</b></p><script>x()</script>',
  });

  expect(item.teaser).toBe('Tür & Tor');
});

it('shortens a long teaser at a word boundary', async () => {
  const { teaser } = await importItem({ description: 'Wörter '.repeat(100) });

  expect(teaser).toBe(`${'Wörter '.repeat(42).trim()}…`);
});

it('decodes a feed that declares iso-8859-15', async () => {
  const xml = createRss([createRssItem({ title: '5 \xA4 für alle' })], 'iso-8859-15');

  const { items } = await runImport([{ content: Buffer.from(xml, 'latin1') }]);

  expect(items[0].title).toBe('5 € für alle');
});

it('skips and reports an entry whose link is not http(s)', async () => {
  const content = createRss([createRssItem(), createRssItem({ link: 'javascript:alert(1)' })]);

  const { items, results } = await runImport([{ content }]);

  expect(items).toHaveLength(1);
  expect(results[0].warnings).toEqual(['entry 2 skipped: expected an http(s) link']);
});

describe('dates', () => {
  it.each([
    ['Mon, 05 Jul 2027 10:25:00 CEST', '2027-07-05T08:25:00.000Z'],
    ['Thu, 05 Sept 2024 10:00:00 +0200', '2024-09-05T08:00:00.000Z'],
    ['Di, 2 Mär 27 9:05 MEZ', '2027-03-02T08:05:00.000Z'],
    ['05 Jul 2027 10:25:00', '2027-07-05T08:25:00.000Z'],
    ['2027-07-05T10:25:00+02:00', '2027-07-05T08:25:00.000Z'],
  ])('reads %s as %s', async (pubDate, expectedInstant) => {
    vi.setSystemTime(expectedInstant);

    expect((await importItem({ pubDate })).publishedAt).toBe(expectedInstant);
  });

  it('reads any HTTP date', () => {
    const seconds = fc.integer({ min: 0, max: 2_147_483_647 });
    const property = fc.property(seconds, (epochSeconds) => {
      const date = new Date(epochSeconds * 1000);
      expect(parseFeedDate(date.toUTCString())).toEqual(date);
    });

    fc.assert(property, { seed: 4 });
  });

  it('does not guess an unknown time zone', () => {
    expect(parseFeedDate('Mon, 05 Jul 2027 10:25:00 XYZ')).toBeUndefined();
  });

  it('holds back an entry that is dated in the future', async () => {
    expect(await importItem({ pubDate: '11 Jan 2027 10:00 GMT' })).toBeUndefined();
  });
});

describe('district', () => {
  it("comes from a district office's category", async () => {
    const item = await importItem({ extraElements: '<category>Bezirksamt Neukölln</category>' });

    expect(item.district).toBe('neukoelln');
  });

  it("prefers the source's district to the title", async () => {
    const item = await importItem({ title: 'Gäste aus Spandau' }, { district: 'Pankow' });

    expect(item.district).toBe('pankow');
  });

  it.each([
    ['Raub in Prenzlauer Berg', 'pankow'],
    ['Unfall in Berlin-Köpenick', 'treptow-koepenick'],
    ['Festnahme in Mitte', 'mitte'],
    ['Mitte: Auto brennt', 'mitte'],
    ['Einbruch in der Stadtrandsiedlung Malchow', 'pankow'],
    ['Sperrung ab Mitte März', undefined],
    ['Neues Buch vorgestellt', undefined],
    ['Unfall in der Spandauer Straße', undefined],
    ['Verfolgung von Wedding bis Tegel', undefined],
  ])('of the title "%s" is %s', async (title, expectedDistrict) => {
    expect((await importItem({ title })).district).toBe(expectedDistrict);
  });
});

describe('topic', () => {
  it.each([
    ['Feuerwehr löscht Dachstuhl', 'public_safety'],
    ['BVV tagt am Mittwoch', 'politics'],
    ['Richtfest für die Grundschule', 'development'],
    ['Ehrenamtliche gesucht', 'community'],
    ['Große Auswahl am Brandenburger Tor', 'city'],
  ])('of the title "%s" is %s', async (title, expectedCategory) => {
    expect((await importItem({ title })).category).toBe(expectedCategory);
  });

  it("prefers the source's category to keywords", async () => {
    const item = await importItem({ title: 'BVV tagt' }, { category: 'public_safety' });

    expect(item.category).toBe('public_safety');
  });
});

describe('later runs', () => {
  it('change nothing for the same feed', async () => {
    const firstItem = await importItem();

    expect(await importItem()).toEqual(firstItem);
  });

  it('pick up a correction under another path', async () => {
    await importItem();
    const correction = {
      title: 'Korrektur',
      link: 'https://example.org/ba/pressemitteilung.100.php',
    };

    const { items } = await runImport([{ content: createRss([createRssItem(correction)]) }]);

    expect(items).toMatchObject([{ title: 'Korrektur' }]);
  });

  it('keep an item that has left the feed', async () => {
    await importItem();

    expect((await runImport([{ content: createRss([]) }])).items).toHaveLength(1);
  });

  it('remove an item after 90 days, although the feed still lists it', async () => {
    await importItem();
    vi.setSystemTime('2027-04-09T09:00:00Z');

    expect(await importItem()).toBeUndefined();
  });
});

it('imports a press release once although two sources list it', async () => {
  const otherItem = createRssItem({ link: 'https://www.example.org/sen/pressemitteilung.100.php' });

  const { items } = await runImport([
    { content: createRss([createRssItem()]) },
    { content: createRss([otherItem]) },
  ]);

  expect(items).toMatchObject([{ sourceName: 'Source 0' }]);
});

it('keeps two reports with the same headline apart', async () => {
  const otherItem = createRssItem({ link: 'https://example.org/presse/pressemitteilung.101.php' });

  const { items } = await runImport([{ content: createRss([createRssItem(), otherItem]) }]);

  expect(items).toHaveLength(2);
});
