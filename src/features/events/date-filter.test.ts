import fc from 'fast-check';

import { formatClock, getBerlinDay, getWeekday, HOUR_MS } from '@/lib/berlin-time';

import { getFilterRange, getRemainingRange, isSundayEvening } from './date-filter';

const THIS_WEEKEND = { kind: 'thisWeekend' } as const;
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const instants = fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2031-01-01') });

const createRange = (start, end) => ({ start: Date.parse(start), end: Date.parse(end) });

describe('this weekend', () => {
  it.each([
    ['Friday 14:59', '2027-01-15T14:59+01:00', '2027-01-15T15:00+01:00', '2027-01-18T00:00+01:00'],
    ['Friday 15:00', '2027-01-15T15:00+01:00', '2027-01-15T15:00+01:00', '2027-01-18T00:00+01:00'],
    ['Sunday 23:59', '2027-01-17T23:59+01:00', '2027-01-15T15:00+01:00', '2027-01-18T00:00+01:00'],
    ['Monday 00:00', '2027-01-18T00:00+01:00', '2027-01-22T15:00+01:00', '2027-01-25T00:00+01:00'],
    [
      'New Year’s Eve',
      '2026-12-31T12:00+01:00',
      '2027-01-01T15:00+01:00',
      '2027-01-04T00:00+01:00',
    ],
  ])('is the expected range on %s', (_name, now, start, end) => {
    expect(getFilterRange(THIS_WEEKEND, Date.parse(now))).toEqual(createRange(start, end));
  });

  it('lasts 56 hours when the clocks go forward', () => {
    const range = getFilterRange(THIS_WEEKEND, Date.parse('2027-03-28T03:30+02:00'));

    expect(range).toEqual(createRange('2027-03-26T15:00+01:00', '2027-03-29T00:00+02:00'));
    expect(range.end - range.start).toBe(56 * HOUR_MS);
  });

  it('lasts 58 hours when the clocks go back', () => {
    const range = getFilterRange(THIS_WEEKEND, Date.parse('2027-10-31T02:30+01:00'));

    expect(range).toEqual(createRange('2027-10-29T15:00+02:00', '2027-11-01T00:00+01:00'));
    expect(range.end - range.start).toBe(58 * HOUR_MS);
  });

  it('always runs from Friday 15:00 to the first Monday 00:00 after now', () => {
    const describeInstant = (instant) => [getWeekday(getBerlinDay(instant)), formatClock(instant)];
    fc.assert(
      fc.property(instants, (now) => {
        const { start, end } = getFilterRange(THIS_WEEKEND, now);

        expect(describeInstant(start)).toEqual([5, '15:00']);
        expect(describeInstant(end)).toEqual([1, '00:00']);
        expect(end - start).toBeLessThanOrEqual(58 * HOUR_MS);
        expect(end - now).toBeGreaterThan(0);
        expect(end - now).toBeLessThanOrEqual((7 * 24 + 1) * HOUR_MS);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('makes next weekend the one that is current once this weekend has ended', () => {
  fc.assert(
    fc.property(instants, (now) => {
      const { end } = getFilterRange(THIS_WEEKEND, now);

      expect(getFilterRange({ kind: 'nextWeekend' }, now)).toEqual(
        getFilterRange(THIS_WEEKEND, end),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('leaves the past out of the remaining range', () => {
  const now = '2027-01-16T12:00+01:00';

  expect(getRemainingRange(THIS_WEEKEND, Date.parse(now))).toEqual(
    createRange(now, '2027-01-18T00:00+01:00'),
  );
});

it.each([
  ['2027-01-16T23:00+01:00', false],
  ['2027-01-17T16:59+01:00', false],
  ['2027-01-17T17:00+01:00', true],
  ['2027-01-18T00:00+01:00', false],
])('reports Sunday evening at %s as %s', (now, expected) => {
  expect(isSundayEvening(Date.parse(now))).toBe(expected);
});
