import fc from 'fast-check';
import { createWeeklyHours } from 'testing/opening-hours-fixtures';

import { addDays, getWeekday, HOUR_MS, MINUTE_MS } from '@/lib/berlin-time';

import { getDayRange, getWeekendRange } from './date-filter';
import { getOccurrences } from './occurrences';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const WEEKEND = getWeekendRange('2027-01-15');
const SATURDAY_MARKET = createWeeklyHours([6], '09:00', '15:00');

const getDays = (schedule, range) => getOccurrences(schedule, range).map(({ day }) => day);

it('does not match an event that ends when the range starts', () => {
  const event = { startsAt: '2027-01-15T12:00+01:00', endsAt: '2027-01-15T15:00+01:00' };

  expect(getDays(event, WEEKEND)).toEqual([]);
});

it('gives an event without an end three hours', () => {
  expect(getDays({ startsAt: '2027-01-15T12:00+01:00' }, WEEKEND)).toEqual([]);
  expect(getDays({ startsAt: '2027-01-15T12:01+01:00' }, WEEKEND)).toEqual(['2027-01-15']);
});

describe('a night that runs past midnight', () => {
  const night = { startsAt: '2027-01-16T23:00+01:00', endsAt: '2027-01-17T06:00+01:00' };

  it('occurs once, on the day on which it starts', () => {
    expect(getDays(night, WEEKEND)).toEqual(['2027-01-16']);
  });

  it('matches a range that begins during it', () => {
    expect(getDays(night, getDayRange('2027-01-17'))).toEqual(['2027-01-17']);
  });
});

it('does not match an exhibition on the weekday on which it is closed', () => {
  const exhibition = {
    startsAt: '2026-12-01T00:00+01:00',
    endsAt: '2027-03-14T23:59:59+01:00',
    ...createWeeklyHours([2, 3, 4, 5, 6, 7], '10:00', '18:00'),
  };

  expect(getDays(exhibition, getDayRange('2027-01-18'))).toEqual([]);
});

it('matches an item without dates or hours on every day', () => {
  expect(getDays({}, WEEKEND)).toEqual(['2027-01-15', '2027-01-16', '2027-01-17']);
});

describe('beyond the published intervals', () => {
  const laterWeekend = getWeekendRange('2027-05-07');

  it('keeps a market on its weekday without claiming its hours', () => {
    expect(getOccurrences(SATURDAY_MARKET, laterWeekend)).toEqual([{ day: '2027-05-08' }]);
  });

  it('keeps the weekday of a market that closed for one public holiday', () => {
    const openingIntervals = SATURDAY_MARKET.openingIntervals.slice(1);

    expect(getDays({ ...SATURDAY_MARKET, openingIntervals }, laterWeekend)).toEqual(['2027-05-08']);
  });

  it('does not add the weekday of one holiday opening', () => {
    const holiday = { start: '2027-01-15T09:00+01:00', end: '2027-01-15T15:00+01:00' };
    const openingIntervals = [holiday, ...SATURDAY_MARKET.openingIntervals];

    expect(getDays({ ...SATURDAY_MARKET, openingIntervals }, laterWeekend)).toEqual(['2027-05-08']);
  });

  it('leaves out a seasonal market whose weekday is unknown', () => {
    expect(getDays({ ...SATURDAY_MARKET, openingIntervals: [] }, laterWeekend)).toEqual([]);
  });

  it('matches an event that has not started by its dates alone', () => {
    const fair = {
      ...SATURDAY_MARKET,
      openingIntervals: [],
      startsAt: '2027-05-08T00:00+02:00',
      endsAt: '2027-05-30T00:00+02:00',
    };

    expect(getDays(fair, laterWeekend)).toEqual(['2027-05-08', '2027-05-09']);
  });
});

it('matches an event exactly when its span overlaps the range', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('2027-01-15', '2027-03-26', '2027-10-29'),
      fc.integer({ min: -96, max: 96 }),
      fc.integer({ min: 1, max: 200 }),
      (friday, offsetHours, halfHourCount) => {
        const range = getWeekendRange(friday);
        const start = range.start + offsetHours * HOUR_MS;
        const end = start + halfHourCount * 30 * MINUTE_MS;
        const [startsAt, endsAt] = [start, end].map((instant) => new Date(instant).toISOString());

        const isMatch = getOccurrences({ startsAt, endsAt }, range).length > 0;

        expect(isMatch).toBe(start < range.end && end > range.start);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('matches weekly hours exactly on their weekdays, within and beyond the intervals', () => {
  fc.assert(
    fc.property(
      fc.subarray([1, 2, 3, 4, 5, 6, 7]),
      fc.constantFrom('2027-01-11', '2027-03-15', '2027-10-18'),
      fc.integer({ min: 0, max: 120 }),
      (weekdays, firstMonday, dayOffset) => {
        const day = addDays(firstMonday, dayOffset);
        const schedule = createWeeklyHours(weekdays, '10:00', '18:00', firstMonday);

        expect(getDays(schedule, getDayRange(day))).toEqual(
          weekdays.includes(getWeekday(day)) ? [day] : [],
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
