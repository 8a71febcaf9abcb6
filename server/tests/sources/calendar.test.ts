import { execFileSync } from 'node:child_process';

import { describe, expect, it, vi } from 'vitest';

import { useTestImport } from './test-sources.ts';

const { runImport } = useTestImport();

const BERLIN = 'TZID=Europe/Berlin';
const CONCERT = ['UID:a', 'SUMMARY:Konzert', `DTSTART;${BERLIN}:20270120T200000`];
const WEEKLY_TOUR = [
  'UID:a',
  'SUMMARY:Führung',
  `DTSTART;${BERLIN}:20270112T100000`,
  'RRULE:FREQ=WEEKLY;COUNT=2',
];
const SECOND_TOUR = ['UID:a', `RECURRENCE-ID;${BERLIN}:20270119T100000`];

function createCalendar(events: string[][]): string {
  const components = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...components, 'END:VCALENDAR', ''].join('\r\n');
}

function importCalendar(events: string[][], sourceFields = {}) {
  const content = createCalendar(events);
  return runImport([
    { format: 'ical', homepage: 'https://example.org/', content, ...sourceFields },
  ]);
}

async function importStarts(events: string[][]): Promise<string[]> {
  const { items } = await importCalendar(events);
  return items.map(({ startsAt }) => startsAt.slice(0, 16)).sort();
}

it("takes venue, district and category from the source's entry", async () => {
  const venue = { venue: 'Kino', address: 'Antonplatz 1', lat: 52.548, lng: 13.451 };

  const { items } = await importCalendar([CONCERT], {
    ...venue,
    district: 'pankow',
    category: 'music',
  });

  expect(items).toMatchObject([
    { address: 'Kino, Antonplatz 1', lat: 52.548, district: 'pankow', category: 'music' },
  ]);
});

it('reports coordinates outside Berlin and imports the event without a pin', async () => {
  const { items, results } = await importCalendar([[...CONCERT, 'GEO:52.1;13.4']], {
    district: 'mitte',
  });

  expect(items[0]).not.toHaveProperty('lat');
  expect(results[0].warnings[0]).toContain('outside Berlin');
});

it('escapes Markdown in a description', async () => {
  const description = `DESCRIPTION:# [a](javascript:b) ![c](d) *e*\\n1. f\\n- g\\n${'h'.repeat(300)}`;

  const { items } = await importCalendar([[...CONCERT, description]]);

  expect(items[0].body.split('\n\n').slice(0, 3)).toEqual([
    String.raw`\# \[a\](javascript:b) !\[c\](d) \*e\*`,
    String.raw`1\. f`,
    String.raw`\- g`,
  ]);
});

it('spans whole Berlin days for an all-day event across the clock change', async () => {
  const dates = ['DTSTART;VALUE=DATE:20270327', 'DTEND;VALUE=DATE:20270329'];

  const { items } = await importCalendar([['UID:a', 'SUMMARY:Messe', ...dates]]);

  expect(items).toMatchObject([
    { startsAt: '2027-03-26T23:00:00.000Z', endsAt: '2027-03-28T21:59:59.000Z' },
  ]);
});

it('skips an invalid event and imports the others', async () => {
  const { items, results } = await importCalendar([['UID:b', 'DTSTART:soon'], CONCERT]);

  expect([items.length, results[0].warnings.length]).toEqual([1, 1]);
});

it('reads lines with trailing spaces', async () => {
  expect(await importStarts([CONCERT.map((line) => `${line} `)])).toEqual(['2027-01-20T19:00']);
});

it('leaves out a private event', async () => {
  expect(await importStarts([[...CONCERT, 'CLASS:PRIVATE']])).toEqual([]);
});

it('reads a line that is folded inside a UTF-8 character', async () => {
  const calendar = createCalendar([CONCERT.with(1, 'SUMMARY:F\xC3\r\n \xBChrung')]);

  const { items } = await runImport([
    { format: 'ical', homepage: 'https://example.org/', content: Buffer.from(calendar, 'latin1') },
  ]);

  expect(items[0].title).toBe('Führung');
});

it('fails on Latin-1 without a charset', async () => {
  const content = Buffer.from(createCalendar([WEEKLY_TOUR]), 'latin1');

  const { results } = await importCalendar([], { content });

  expect(results[0].error).toContain('expected UTF-8');
});

it('starts an all-day RDATE at midnight in Berlin in a UTC process', () => {
  const calendar = createCalendar([
    ['UID:a', 'DTSTART;VALUE=DATE:20200110', 'RDATE;VALUE=DATE:20200120'],
  ]);
  const script = `
    import { listOccurrences, parseEvent } from './src/modules/sources/calendar-occurrences.ts';
    const [{ startsAt }] = listOccurrences(parseEvent(${JSON.stringify(calendar)}));
    process.stdout.write(startsAt.toISOString());`;

  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', '--input-type=module', '--eval', script],
    { env: { ...process.env, TZ: 'UTC' }, encoding: 'utf8' },
  );

  expect(output).toBe('2020-01-19T23:00:00.000Z');
});

describe('series', () => {
  it.each([
    ['2027-01-12T11:59:00Z', ['2027-01-12T09:00', '2027-01-19T09:00']],
    ['2027-01-12T12:00:00Z', ['2027-01-19T09:00']],
  ])('lists an occurrence without an end for three hours: %s', async (now, expectedStarts) => {
    vi.setSystemTime(now);

    expect(await importStarts([WEEKLY_TOUR])).toEqual(expectedStarts);
  });

  it('lists an all-day occurrence until its day ends', async () => {
    vi.setSystemTime('2027-01-12T22:30:00Z');
    const series = ['UID:a', 'DTSTART;VALUE=DATE:20270105', 'RRULE:FREQ=WEEKLY;COUNT=2'];

    expect(await importStarts([series])).toEqual(['2027-01-11T23:00']);
  });

  it.each([`DTSTART;${BERLIN}:20270321T100000`, 'DTSTART:20270321T100000'])(
    'stays at 10:00 Berlin time across the clock change with %s',
    async (start) => {
      vi.setSystemTime('2027-03-01T00:00:00Z');

      const starts = await importStarts([
        ['UID:a', 'SUMMARY:Markt', start, 'RRULE:FREQ=WEEKLY;UNTIL=20270328T100000'],
      ]);

      expect(starts).toEqual(['2027-03-21T09:00', '2027-03-28T08:00']);
    },
  );

  it('omits a winter EXDATE of a series that began in summer', async () => {
    const series = [
      'UID:a',
      'SUMMARY:Markt',
      `DTSTART;${BERLIN}:20260707T100000`,
      'RRULE:FREQ=WEEKLY;UNTIL=20270126T090000Z',
      `EXDATE;${BERLIN}:20270119T100000`,
    ];

    expect(await importStarts([series])).toEqual(['2027-01-12T09:00', '2027-01-26T09:00']);
  });

  it('applies an override only to its own series', async () => {
    const otherSeries = ['UID:b', 'SUMMARY:Kurs', ...WEEKLY_TOUR.slice(2)];
    const override = [...SECOND_TOUR, `DTSTART;${BERLIN}:20270119T150000`];

    const { items } = await importCalendar([WEEKLY_TOUR, otherSeries, override]);

    expect(items.map(({ title, startsAt }) => `${title} ${startsAt.slice(5, 16)}`).sort()).toEqual([
      'Führung 01-12T09:00',
      'Führung 01-19T14:00',
      'Kurs 01-12T09:00',
      'Kurs 01-19T09:00',
    ]);
  });

  it('cancels one occurrence when its override precedes the series', async () => {
    const override = [...SECOND_TOUR, `DTSTART;${BERLIN}:20270119T100000`, 'STATUS:CANCELLED'];

    expect(await importStarts([override, WEEKLY_TOUR])).toEqual(['2027-01-12T09:00']);
  });

  it('imports a past occurrence that was moved to the future', async () => {
    vi.setSystemTime('2027-01-25T00:00:00Z');
    const override = [...SECOND_TOUR, `DTSTART;${BERLIN}:20270201T100000`];

    expect(await importStarts([WEEKLY_TOUR, override])).toEqual(['2027-02-01T09:00']);
  });

  it('adds the dates of RDATE', async () => {
    const starts = await importStarts([
      [...CONCERT, `RDATE;${BERLIN}:20270121T200000,20270123T180000`],
    ]);

    expect(starts).toEqual(['2027-01-20T19:00', '2027-01-21T19:00', '2027-01-23T17:00']);
  });

  it('expands an endless series for 60 days', async () => {
    const series = [
      'UID:a',
      'SUMMARY:Film',
      `DTSTART;${BERLIN}:19950101T200000`,
      'RRULE:FREQ=DAILY',
    ];

    expect(await importStarts([series])).toHaveLength(60);
  });

  it('skips a series that repeats every second', async () => {
    const { results } = await importCalendar([
      ['UID:b', ...CONCERT.slice(1), 'RRULE:FREQ=SECONDLY'],
      CONCERT,
    ]);

    expect(results[0].warnings).toHaveLength(1);
  });
});

describe('later runs', () => {
  it('change nothing for the same calendar', async () => {
    const { items } = await importCalendar([CONCERT]);
    vi.setSystemTime('2027-01-11T12:00:00Z');

    expect((await importCalendar([CONCERT])).items).toEqual(items);
  });

  it('keep the id of a rescheduled event', async () => {
    const { items } = await importCalendar([CONCERT]);

    const { results } = await importCalendar([
      [...CONCERT.slice(0, 2), 'DTSTART:20270122T190000Z'],
    ]);

    expect(results[0].changes.changedIds).toEqual([items[0].id]);
  });

  it.each([
    ['is cancelled', [[...CONCERT, 'STATUS:CANCELLED']]],
    ['is cancelled in its title', [CONCERT.with(1, 'SUMMARY:ABGESAGT: Konzert')]],
    ['is cancelled by a later revision', [[...CONCERT, 'SEQUENCE:2', 'STATUS:CANCELLED'], CONCERT]],
    ['has left the calendar', []],
  ])('remove an event that %s', async (_name, events) => {
    await importCalendar([CONCERT]);

    expect(await importStarts(events)).toEqual([]);
  });

  it('remove an event three hours after its start, even if its source fails', async () => {
    await importCalendar([CONCERT]);
    vi.setSystemTime('2027-01-20T22:00:00Z');

    expect((await runImport([{ format: 'ical', content: '' }])).items).toEqual([]);
  });

  it('keep the events when the calendar is truncated', async () => {
    await importCalendar([CONCERT]);

    const { items } = await runImport([
      { format: 'ical', content: 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\n' },
    ]);

    expect(items).toHaveLength(1);
  });
});
