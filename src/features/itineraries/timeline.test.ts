import { createStops } from 'testing/itinerary-fixtures';

import { formatClock, getBerlinDay } from '@/lib/berlin-time';

import { estimateLeg } from './legs';
import { createItineraryTimeline, getVisitWarning } from './timeline';

/** Stays of 30 minutes and walks of 10: the three stops take 110 minutes. */
const stops = createStops(3);

const onSaturday = (time) => `2027-01-16T${time}:00+01:00`;

describe('createItineraryTimeline', () => {
  it.each([
    ['an ordinary day', '2027-01-16', '10:00', ['10:00', '10:40', '11:20']],
    ['the night that skips an hour', '2027-03-28', '01:00', ['01:00', '01:40', '03:20']],
    ['the night that repeats an hour', '2027-10-31', '01:50', ['01:50', '02:30', '02:10']],
  ])('gives arrivals in Berlin time on %s', (_description, date, startTime, expectedTimes) => {
    const { visits } = createItineraryTimeline({ date, startTime, stops }, estimateLeg, 0);

    expect(visits.map((visit) => formatClock(visit.arrival))).toEqual(expectedTimes);
  });

  it.each([
    ['today before it starts', '10:00', '08:00', '2027-01-16'],
    ['today while it is in progress', '10:00', '11:00', '2027-01-16'],
    ['tomorrow once it is over', '10:00', '12:00', '2027-01-17'],
    ['yesterday while it runs past midnight', '23:30', '00:30', '2027-01-15'],
  ])('starts an undated itinerary %s', (_description, startTime, currentTime, expectedDay) => {
    const now = Date.parse(onSaturday(currentTime));

    const { start } = createItineraryTimeline({ startTime, stops }, estimateLeg, now);

    expect(getBerlinDay(start)).toBe(expectedDay);
  });
});

describe('getVisitWarning', () => {
  const museum = {
    openingIntervals: [{ start: onSaturday('10:00'), end: onSaturday('18:00') }],
    openingIntervalsRange: { start: onSaturday('00:00'), end: onSaturday('23:00') },
  };
  const concert = { startsAt: onSaturday('15:00'), endsAt: onSaturday('17:00') };

  it.each([
    ['a visit within the opening hours', museum, '17:00', '18:00', undefined],
    ['an arrival before opening', museum, '09:00', '11:00', 'opensLater'],
    ['a stay past closing', museum, '17:30', '18:30', 'closesEarly'],
    ['an arrival at closing', museum, '18:00', '19:00', 'closedThen'],
    ['an arrival beyond the published hours', museum, '23:30', '23:45', undefined],
    ['a place without opening hours', {}, '03:00', '04:00', undefined],
    ['an arrival before an event', concert, '12:00', '13:00', 'startsLater'],
    ['an arrival after an event', concert, '17:00', '18:00', 'endedThen'],
  ])('classifies %s', (_description, schedule, arrival, departure, expectedKind) => {
    const visit = {
      arrival: Date.parse(onSaturday(arrival)),
      departure: Date.parse(onSaturday(departure)),
    };

    expect(getVisitWarning(schedule, visit)?.kind).toBe(expectedKind);
  });
});
