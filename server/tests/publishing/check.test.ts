import { describe, expect, it } from 'vitest';

import { loadContent } from '../../src/modules/publishing/load-content.ts';
import { createItem, createMarkdown, writeFiles, type Files } from '../support/test-content.ts';

function checkFiles(files: Files) {
  return loadContent(writeFiles(files));
}

function createStops(count: number): string {
  return `[${Array(count).fill('{ name: Stop, lat: 52.5, lng: 13.4, stayMinutes: 5 }').join()}]`;
}

describe('item.yaml', () => {
  it.each([
    [
      'an unknown field',
      'news',
      { colour: 'red' },
      'colour: unknown field, expected one of category',
    ],
    ['an unknown category', 'news', { category: 'sport' }, 'category: expected one of development'],
    ['a missing source', 'news', { sourceName: undefined }, 'sourceName: expected text'],
    [
      'a subcategory of another category',
      'venue',
      { subcategory: 'bar' },
      'subcategory: expected one of museum',
    ],
    ['a missing image', 'news', { images: '[absent.svg]' }, 'images: expected the name of a file'],
    [
      'an image outside images/',
      'news',
      { images: '[../news/a/en.md]' },
      'images: expected the name of a file',
    ],
    [
      'a missing linked place',
      'history_story',
      { linkedPlaceIds: '[absent]' },
      'linkedPlaceIds: expected the id of a venue',
    ],
    ['coordinates outside the region', 'venue', { lat: 48.1 }, 'lat: expected a number from 51.35'],
    [
      'a district with coordinates outside Berlin',
      'venue',
      { lat: 52.1 },
      'lat: expected a position in mitte',
    ],
    ['lat without lng', 'news', { lat: 52.5 }, 'lng: expected both'],
    [
      'an end before the start',
      'event',
      { startsAt: '2027-02-02', endsAt: '2027-02-01' },
      'endsAt: expected a date and time after',
    ],
    ['an event without a start or hours', 'event', {}, 'startsAt: expected a date'],
    [
      'a start and hours without an end',
      'event',
      { startsAt: '2027-02-02', openingHours: '10:00-18:00' },
      'endsAt: expected a date',
    ],
    [
      'invalid opening hours',
      'venue',
      { openingHours: 'when sunny' },
      'openingHours: expected opening hours',
    ],
    [
      'a link that is not http(s)',
      'news',
      { sourceUrl: 'ftp://example.org' },
      'sourceUrl: expected a link',
    ],
    ['an ambiguous date', 'news', { publishedAt: '01/02/2027' }, 'publishedAt: expected a date'],
    [
      'a day that does not exist',
      'news',
      { publishedAt: '30.02.2027' },
      'publishedAt: expected a date',
    ],
    ['over 20 stops', 'itinerary', { stops: createStops(21) }, 'stops: expected at most 20'],
    [
      'a stop without a place',
      'itinerary',
      { stops: '[{ stayMinutes: 5 }]' },
      'stops.1: expected either placeId',
    ],
    ['invalid YAML', 'news', { sourceName: 'Desk: one' }, 'expected valid YAML'],
  ])('reports %s', async (_name, type, fields, expectedMessage) => {
    const files = createItem(`${type}/a`, fields);

    await expect(checkFiles(files)).rejects.toThrow(`${type}/a/item.yaml: ${expectedMessage}`);
  });
});

describe('en.md', () => {
  it.each([
    ['missing front matter', 'Only a body', 'expected title and teaser'],
    ['executable front matter', '---js\n{ title: 1 }\n---', 'expected title and teaser'],
    ['an overlong title', createMarkdown('x'.repeat(121)), 'title: expected text of 1 to 120'],
    [
      'a title that YAML would cut at "#"',
      createMarkdown('Platform #17'),
      'title: expected quotes',
    ],
    ['an overlong body', createMarkdown('A', 'x'.repeat(20_001)), 'body: expected at most 20000'],
    ['an oversized file', createMarkdown('A', 'x'.repeat(100_001)), 'expected at most 100 kB'],
    ['a script link', createMarkdown('A', '[a](javascript:alert(1))'), 'body: expected a link'],
    ['a link definition to a file', createMarkdown('A', '[a]: file:///a'), 'body: expected a link'],
    [
      'an inline image',
      createMarkdown('A', '![a](https://example.org/a.png)'),
      'body: expected no image',
    ],
    ['control characters', createMarkdown('A', 'a\u001Bb'), 'body: expected text without'],
    ['HTML', createMarkdown('A', '<b>a</b>'), 'body: expected Markdown'],
    ['Windows-1252', Buffer.from(createMarkdown('Köln'), 'latin1'), 'expected UTF-8'],
  ])('reports %s', async (_name, markdown, expectedMessage) => {
    const files = { ...createItem('news/a'), 'news/a/en.md': markdown };

    await expect(checkFiles(files)).rejects.toThrow(`news/a/en.md: ${expectedMessage}`);
  });

  it('accepts web, phone and mail links', async () => {
    const body = '[a](https://example.org), [b](tel:112), <mailto:desk@example.org>';

    const { entries } = await checkFiles({
      ...createItem('news/a'),
      'news/a/en.md': createMarkdown('A', body),
    });

    expect(entries[0].translations.en.body).toBe(body);
  });

  it('reports a different number of notes and stops', async () => {
    const files = {
      ...createItem('itinerary/a', { stops: createStops(2) }),
      'itinerary/a/en.md': createMarkdown('A', '', 'stopNotes: [Only one]'),
    };

    await expect(checkFiles(files)).rejects.toThrow('stopNotes: expected 2 notes');
  });
});

describe('directory', () => {
  it.each([
    ['an unknown type', { 'events/a/item.yaml': '' }, 'events: expected a directory named'],
    ['a misnamed file', { 'news/a/de.md.txt': '' }, 'news/a/de.md.txt: unknown file'],
    [
      'an item without a language file',
      { 'news/b/item.yaml': '' },
      'news/b: expected the file en.md',
    ],
    ['an invalid id', createItem('news/Große Sache'), 'expected an id'],
    ['an id that two types share', createItem('venue/a'), 'news/a: expected a unique id'],
  ])('reports %s', async (_name, files, expectedMessage) => {
    await expect(checkFiles({ ...createItem('news/a'), ...files })).rejects.toThrow(
      expectedMessage,
    );
  });

  it('reports a link to a venue that is held back longer than the story', async () => {
    const files = {
      ...createItem('venue/later', { publishedAt: '2199-01-01' }),
      ...createItem('history_story/a', { linkedPlaceIds: '[later]' }),
    };

    await expect(checkFiles(files)).rejects.toThrow('expected a published venue');
  });

  it('reports a link to a venue whose directory holds only ignored files', async () => {
    const files = {
      'venue/gone/.DS_Store': '',
      ...createItem('history_story/a', { linkedPlaceIds: '[gone]' }),
    };

    await expect(checkFiles(files)).rejects.toThrow('expected the id of a venue, found "gone"');
  });

  it('accepts the id of a directory that holds only ignored files for another type', async () => {
    const { entries } = await checkFiles({ 'venue/a/.DS_Store': '', ...createItem('news/a') });

    expect(entries).toHaveLength(1);
  });

  it('reports every problem at once', async () => {
    const files = {
      ...createItem('news/a', { category: 'sport', sourceUrl: 'example.org' }),
      ...createItem('news/b', { images: '[absent.svg]' }),
    };

    await expect(checkFiles(files)).rejects.toThrow('3 problem(s)');
  });
});

describe('an item with several problems', () => {
  async function listReportedFields(files: Files): Promise<string[]> {
    const { message } = await checkFiles(files).catch((error) => error);
    return [...message.matchAll(/^\S+: ([\w.]+): /gm)].map(([, field]) => field).sort();
  }

  it.each([
    [
      'event',
      {
        category: 'opera',
        startsAt: '2027-02-02',
        endsAt: '2027-02-01',
        images: '[absent.svg]',
        linkedPlaceIds: '[absent]',
      },
      ['category', 'endsAt', 'images', 'linkedPlaceIds'],
    ],
    ['event', { colour: 'red', lat: 52.5 }, ['colour', 'lng', 'startsAt']],
    [
      'venue',
      { sourceUrl: 'a', subcategory: 'bar', lat: 52.1 },
      ['lat', 'sourceUrl', 'subcategory'],
    ],
    [
      'history_story',
      { era: 'then', endYear: 1900, linkedPlaceIds: '[Not an id, absent]' },
      ['endYear', 'era', 'linkedPlaceIds', 'linkedPlaceIds.1'],
    ],
    [
      'itinerary',
      { stops: '[{ stayMinutes: long }, { placeId: absent, stayMinutes: 5 }]' },
      ['stops.1', 'stops.1.stayMinutes', 'stops.2.placeId'],
    ],
  ])('reports each of them for the %s %j', async (type, fields, expectedFields) => {
    expect(await listReportedFields(createItem(`${type}/a`, fields))).toEqual(expectedFields);
  });

  it('does not compare an invalid field with others', async () => {
    const files = createItem('event/a', {
      startsAt: 'soon',
      endsAt: '2027-02-01',
      lat: 'north',
      lng: 13.4,
    });

    expect(await listReportedFields(files)).toEqual(['lat', 'startsAt']);
  });
});
