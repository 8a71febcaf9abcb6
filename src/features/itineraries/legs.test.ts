import { createStop } from 'testing/itinerary-fixtures';

import { estimateLeg, selectEarliestLeg } from './legs';

const DEPART_AT = Date.parse('2027-01-16T10:00:00Z');

function createJourney(lineName, minutes, overrides = {}) {
  const leg = {
    lineName,
    lineColor: '#224F86',
    product: 'subway',
    walking: false,
    cancelled: false,
    stopovers: [],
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

it('selects the journey with the earliest planned arrival', () => {
  const leg = selectEarliestLeg(
    { journeys: [createJourney('U1', 25), createJourney('U8', 12)] },
    DEPART_AT,
  );

  expect(leg).toMatchObject({ kind: 'transit', minutes: 12, lines: [{ name: 'U8' }] });
});

it('prefers an earlier arrival to a shorter ride that leaves later', () => {
  const journeys = [
    createJourney('U8', 55, { plannedDeparture: '2027-01-16T10:45:00Z' }),
    createJourney('N1', 40, { plannedDeparture: '2027-01-16T10:05:00Z' }),
  ];

  expect(selectEarliestLeg({ journeys }, DEPART_AT)).toMatchObject({
    minutes: 40,
    lines: [{ name: 'N1' }],
  });
});

it('skips a cancelled journey', () => {
  const journeys = [createJourney('U8', 12, { cancelled: true }), createJourney('U1', 25)];

  expect(selectEarliestLeg({ journeys }, DEPART_AT)).toMatchObject({ minutes: 25 });
});

it('treats a journey without a vehicle as a walk', () => {
  const journey = createJourney(undefined, 18, { walking: true, distanceMeters: 1400 });

  expect(selectEarliestLeg({ journeys: [journey] }, DEPART_AT)).toEqual({
    kind: 'walk',
    minutes: 18,
    distanceMeters: 1400,
  });
});

it('has no leg without journeys', () => {
  expect(selectEarliestLeg({ journeys: [] }, DEPART_AT)).toBeNull();
});
