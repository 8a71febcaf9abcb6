import { createStop } from 'testing/itinerary-fixtures';

import { estimateLeg, selectFastestLeg } from './legs';

function createJourney(lineName, minutes, overrides = {}) {
  const leg = {
    lineName,
    lineColor: '#224F86',
    product: 'subway',
    walking: false,
    cancelled: false,
    plannedDeparture: '2027-01-16T10:00:00Z',
    plannedArrival: `2027-01-16T10:${minutes}:00Z`,
    ...overrides,
  };
  return { legs: [leg], departure: leg.plannedDeparture, arrival: '2027-01-16T10:59:00Z' };
}

it.each([
  [800, 'walk', 10],
  [1199, 'walk', 15],
  [1201, 'estimate', 5],
  [5000, 'estimate', 20],
])('treats a gap of %d m as a %s of %d minutes', (gapMeters, kind, minutes) => {
  expect(estimateLeg(createStop('A'), createStop('B', gapMeters))).toMatchObject({ kind, minutes });
});

it('selects the journey with the shortest planned duration', () => {
  const leg = selectFastestLeg({ journeys: [createJourney('U1', 25), createJourney('U8', 12)] });

  expect(leg).toMatchObject({ kind: 'transit', minutes: 12, lines: [{ name: 'U8' }] });
});

it('skips a cancelled journey', () => {
  const journeys = [createJourney('U8', 12, { cancelled: true }), createJourney('U1', 25)];

  expect(selectFastestLeg({ journeys })).toMatchObject({ minutes: 25 });
});

it('treats a journey without a vehicle as a walk', () => {
  const journey = createJourney(undefined, 18, { walking: true, distanceMeters: 1400 });

  expect(selectFastestLeg({ journeys: [journey] })).toEqual({
    kind: 'walk',
    minutes: 18,
    distanceMeters: 1400,
  });
});

it('has no leg without journeys', () => {
  expect(selectFastestLeg({ journeys: [] })).toBeNull();
});
