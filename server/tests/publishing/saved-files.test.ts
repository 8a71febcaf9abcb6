import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, it } from 'vitest';

import { parseBerlinDate } from '../../src/lib/berlin-time.ts';
import { loadContent } from '../../src/modules/publishing/load-content.ts';
import { createItem, createMarkdown, writeFiles, type Files } from '../support/test-content.ts';

const CLEAN_FILES = {
  ...createItem('venue/a', { district: 'neukoelln' }),
  'venue/a/de.md': createMarkdown('Café für alle', 'Erster Absatz\n\n---\n\nZweiter Absatz'),
};

async function readEntries(files: Files) {
  return (await loadContent(writeFiles(files))).entries;
}

it.each([
  ['a BOM', (text) => `\uFEFF${text}`],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['UTF-16', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['decomposed umlauts', (text) => text.normalize('NFD')],
  ['no-break spaces', (text) => text.replaceAll(': ', ':\u00A0')],
  ['leading empty lines', (text) => `\n\n${text}`],
  ['the district as "Neukölln"', (text) => text.replace('neukoelln', 'Neukölln')],
  ['a decimal comma', (text) => text.replace('52.52', '52,52')],
  ['a German date', (text) => text.replace('2020-01-10', '10.01.2020')],
  ['an empty optional field', (text) => text.replace('lat:', 'address:\nlat:')],
])('reads files with %s like clean ones', async (_name, convert) => {
  const files = Object.entries(CLEAN_FILES).map(([path, text]) => [path, convert(text)]);

  expect(await readEntries(Object.fromEntries(files))).toEqual(await readEntries(CLEAN_FILES));
});

it('ignores files that operating systems leave behind', async () => {
  const strayFiles = {
    '.DS_Store': '',
    'venue/.DS_Store': '',
    'venue/a/._en.md': '',
    'venue/a/Thumbs.db': '',
  };

  expect(await readEntries({ ...CLEAN_FILES, ...strayFiles })).toHaveLength(1);
});

it.each(['18:30', '1989', 'No'])('keeps the title %s as text', async (title) => {
  const [entry] = await readEntries({
    ...createItem('news/a'),
    'news/a/en.md': createMarkdown(title),
  });

  expect(entry.translations.en.title).toBe(title);
});

it.each([
  ['10.01.2027 18:30', '2027-01-10T17:30:00Z'],
  ['5.7.2027, 9:30 Uhr', '2027-07-05T07:30:00Z'],
  ['10. März 2027', '2027-03-09T23:00:00Z'],
  ['10 March 2027 18:30', '2027-03-10T17:30:00Z'],
  ['2027-07-05T18:30:00-04:00', '2027-07-05T22:30:00Z'],
  ['2027-03-28 02:30', '2027-03-28T01:30:00Z'],
  ['2027-10-31 02:30', '2027-10-31T00:30:00Z'],
  ['2027-10-31T02:30+01:00', '2027-10-31T01:30:00Z'],
])('reads the start %s as %s', async (startsAt, expectedInstant) => {
  const [entry] = await readEntries(createItem('event/a', { startsAt }));

  expect(entry.facts.startsAt).toEqual(new Date(expectedInstant));
});

it('reads any Berlin time back as it was written', () => {
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  const formats = fc.constantFrom('dd.MM.yyyy HH:mm', 'd.M.yyyy H:mm', 'yyyy-MM-dd HH:mm');

  const property = fc.property(dates, formats, (date, format) => {
    const text = DateTime.fromJSDate(date, { zone: 'Europe/Berlin' }).toFormat(format);
    expect(parseBerlinDate(text).dateTime.toFormat(format)).toBe(text);
  });

  fc.assert(property, { seed: 4 });
});
