import { execFileSync } from 'node:child_process';

import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';

import { getOpeningIntervals, isOpenAt, isValidOpeningHours } from '../../src/lib/opening-hours.ts';

function createInterval(start: string, end: string) {
  return { start: new Date(start), end: new Date(end) };
}

describe('isValidOpeningHours', () => {
  it.each(['24/7', 'Mo-Fr 09:00-17:00; PH off', 'Fr 23:00+'])('accepts "%s"', (value) => {
    expect(isValidOpeningHours(value)).toBe(true);
  });

  it.each(['', 'ab 18 Uhr', 'Mo-Fr 25:00-26:00'])('rejects "%s"', (value) => {
    expect(isValidOpeningHours(value)).toBe(false);
  });
});

describe('isOpenAt', () => {
  it.each(['UTC', 'America/Los_Angeles'])('uses Berlin time in a process with TZ=%s', (zone) => {
    const script = `
      import { isOpenAt } from './src/lib/opening-hours.ts';
      process.stdout.write(String(isOpenAt('Mo-Fr 09:00-17:00', new Date('2027-01-11T08:30Z'))));`;

    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', '--input-type=module', '--eval', script],
      { env: { ...process.env, TZ: zone }, encoding: 'utf8' },
    );

    expect(output).toBe('true');
  });

  it('is closed on 8 March, a public holiday in Berlin', () => {
    expect(isOpenAt('Mo-Sa 07:00-23:30; PH off', new Date('2027-03-08T12:00+01:00'))).toBe(false);
  });

  it('is closed from the closing minute', () => {
    expect(isOpenAt('Mo 09:00-17:00', new Date('2027-01-11T17:00+01:00'))).toBe(false);
  });

  it("stays open after midnight on the previous day's hours", () => {
    expect(isOpenAt('Sa 22:00-06:00', new Date('2027-01-10T03:00+01:00'))).toBe(true);
  });

  it.each([
    'Fr 22:00-05:00; Sa 22:00-05:00',
    'Fr 22:00-29:00; Sa 10:00-18:00',
    'Fr 12:00-15:00,18:00-02:00; Sa off',
    'Mo-Su 20:00-02:00; Sa 10:00-18:00',
    'Fr 22:00-48:00; Mo off',
    'Mo-Su 10:00-02:00, Fr 10:00-24:00',
    'Jan Fr 22:00-05:00, Th 20:00-23:00; Jan 16 off',
  ])('stays open after midnight on Friday for "%s"', (value) => {
    expect(isOpenAt(value, new Date('2027-01-16T01:00+01:00'))).toBe(true);
  });

  it('is closed in a part of the night that a rule excludes', () => {
    const value = 'Mo-Su 18:00-02:00; Sa 00:00-02:00 off';

    expect(isOpenAt(value, new Date('2027-01-16T01:00+01:00'))).toBe(false);
  });

  it('is closed in the night after a day off', () => {
    expect(isOpenAt('Mo-Su 20:00-02:00; PH off', new Date('2027-03-09T01:00+01:00'))).toBe(false);
  });

  it.each(['18:00+', '"by appointment"', 'ab 18 Uhr'])('is unknown for "%s"', (value) => {
    expect(isOpenAt(value, new Date('2027-01-11T20:00+01:00'))).toBeUndefined();
  });

  it('is known in the repeated hour of the autumn clock change', () => {
    expect(isOpenAt('Su 02:30-10:00', new Date('2027-10-31T02:10+01:00'))).toBe(true);
  });

  it('gives each night to the day on which it starts, also around a clock change', () => {
    const weekdays = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
    const weeks = fc.array(fc.tuple(fc.nat(23), fc.nat(23)), { minLength: 7, maxLength: 7 });
    const firstDate = DateTime.fromISO('2027-03-26T00:45', { zone: 'Europe/Berlin' });

    const property = fc.property(weeks, fc.constantFrom('; ', ', '), (week, separator) => {
      const value = week
        .map(([start, end], index) => `${weekdays[index]} ${start}:00-${end}:00`)
        .join(separator);
      for (let hours = 0; hours < 4 * 24; hours += 1) {
        const date = firstDate.plus({ hours });
        const [start, end] = week[date.weekday - 1];
        const [previousStart, previousEnd] = week.at(date.weekday - 2);
        const isInOwnRange = date.hour >= start && (end <= start || date.hour < end);
        const isInPreviousNight = previousEnd <= previousStart && date.hour < previousEnd;
        expect(isOpenAt(value, date.toJSDate())).toBe(isInOwnRange || isInPreviousNight);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('agrees with the Berlin wall clock for instants in any order', () => {
    const dates = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2028-01-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(dates, (date) => {
        const { weekday, hour } = DateTime.fromJSDate(date, { zone: 'Europe/Berlin' });
        expect(isOpenAt('Tu-Su 09:00-17:00', date)).toBe(weekday > 1 && hour >= 9 && hour < 17);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('getOpeningIntervals', () => {
  it('shortens the night of the spring clock change to 7 hours', () => {
    const { start, end } = createInterval('2027-03-27T00:00Z', '2027-03-29T00:00Z');

    expect(getOpeningIntervals('Sa 22:00-06:00', start, end)).toEqual([
      createInterval('2027-03-27T21:00Z', '2027-03-28T04:00Z'),
    ]);
  });

  it('lengthens the night of the autumn clock change to 9 hours', () => {
    const { start, end } = createInterval('2027-10-30T00:00Z', '2027-11-01T00:00Z');

    expect(getOpeningIntervals('Sa 22:00-06:00', start, end)).toEqual([
      createInterval('2027-10-30T20:00Z', '2027-10-31T05:00Z'),
    ]);
  });

  it('clips intervals to the range', () => {
    const range = createInterval('2027-01-11T10:00Z', '2027-01-12T11:00Z');

    expect(getOpeningIntervals('24/7', range.start, range.end)).toEqual([range]);
  });

  it('is empty for a range without opening hours', () => {
    const { start, end } = createInterval('2027-01-11T18:00Z', '2027-01-11T20:00Z');

    expect(getOpeningIntervals('Mo 09:00-17:00', start, end)).toEqual([]);
  });

  it.each(['Mo 10:00-12:00; Fr 23:00+', 'ab 18 Uhr'])('is undefined for "%s"', (value) => {
    const { start, end } = createInterval('2027-01-11T00:00Z', '2027-01-18T00:00Z');

    expect(getOpeningIntervals(value, start, end)).toBeUndefined();
  });
});
