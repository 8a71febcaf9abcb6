import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import {
  formatClock,
  fromBerlinTime,
  getBerlinDay,
  getMinutesBetween,
  getWeekday,
  HOUR_MS,
} from './berlin-time';

const CLOCK_CHANGES = ['2027-03-28T01:00:00Z', '2027-10-31T01:00:00Z'].map(Date.parse);

const minutesAroundClockChanges = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -3000, max: 3000 }))
  .map(([change, minutes]) => change + minutes * 60_000);

const referenceFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'short',
});

it('agrees with Intl around both clock changes', () => {
  fc.assert(
    fc.property(minutesAroundClockChanges, (instant) => {
      expect(`${getBerlinDay(instant)} ${formatClock(instant)}`).toBe(
        referenceFormat.format(instant),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('converts a wall-clock time back to its instant, or to the first of two', () => {
  fc.assert(
    fc.property(minutesAroundClockChanges, (instant) => {
      const isRepeated = formatClock(instant) === formatClock(instant - HOUR_MS);

      expect(fromBerlinTime(getBerlinDay(instant), formatClock(instant))).toBe(
        isRepeated ? instant - HOUR_MS : instant,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('moves the skipped 02:30 on 28 March 2027 to 03:30', () => {
  expect(formatClock(fromBerlinTime('2027-03-28', '02:30'))).toBe('03:30');
});

it('counts 20 minutes from 02:50 summer time to 02:10 winter time', () => {
  expect(getMinutesBetween('2027-10-31T02:50:00+02:00', '2027-10-31T02:10:00+01:00')).toBe(20);
});

it('numbers Sunday as 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});

// A process cannot change its own time zone inside Jest.
it.each(['Europe/Berlin', 'Europe/London', 'UTC', 'America/New_York'])(
  'shows Berlin time on a phone in %s',
  (timeZone) => {
    const script = `
    const { formatClock, fromBerlinTime } = require('./src/lib/berlin-time.ts');
    const instants = ['2027-01-15T19:00:00Z', '2027-03-14T01:30:00Z', '2027-03-28T00:30:00Z', '2027-03-28T01:30:00Z'];
    console.log(...instants.map(formatClock), new Date(fromBerlinTime('2027-10-31', '02:30')).toISOString());`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: timeZone },
    });

    expect(output.toString().trim()).toBe('20:00 02:30 01:30 03:30 2027-10-31T00:30:00.000Z');
  },
);
