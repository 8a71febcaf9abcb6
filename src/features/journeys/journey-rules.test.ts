import { createDatabase } from 'testing/sqlite';

import { findProblems, getJourneyKey, toPlannedJourney } from './journey-rules';
import { insertRecentJourney, readRecentJourneys } from './recent-journeys';
import { mergeMatches } from './use-endpoint-search';
import { ALEXANDERPLATZ, createJourney, HAUPTBAHNHOF } from '../../../dev/fakeTransport';

/** The sample journey has four minutes to change from its second leg to its third. */
function delayFirstRide(minutes) {
  const journey = createJourney(0);
  const ride = journey.legs[1];
  ride.arrival = new Date(Date.parse(ride.plannedArrival) + minutes * 60_000).toISOString();
  ride.arrivalDelaySeconds = minutes * 60;
  return journey;
}

describe('findProblems', () => {
  it.each([
    [0, []],
    [2, []],
    [3, ['tight']],
    [4, ['tight']],
    [5, ['missed']],
  ])('rates a four-minute change after a delay of %d minutes as %j', (minutes, expectedKinds) => {
    expect(findProblems(delayFirstRide(minutes)).map((problem) => problem.kind)).toEqual(
      expectedKinds,
    );
  });

  it('counts the walk between two vehicles', () => {
    const journey = delayFirstRide(2);
    journey.legs.splice(2, 0, journey.legs[0]);

    expect(findProblems(journey).map((problem) => problem.kind)).toEqual(['missed']);
  });

  it('starts alternatives at the change, at the live arrival', () => {
    const journey = delayFirstRide(5);

    expect(findProblems(journey)[0]).toMatchObject({
      from: { stopId: ALEXANDERPLATZ.stopId },
      departAt: Date.parse(journey.legs[1].arrival),
    });
  });

  it('reports a cancelled ride once, without a missed change after it', () => {
    const journey = delayFirstRide(5);
    journey.legs[1].cancelled = true;

    expect(findProblems(journey).map((problem) => problem.kind)).toEqual(['cancelled']);
  });
});

it('drops every live time from a planned journey', () => {
  const planned = toPlannedJourney(delayFirstRide(5));

  expect(JSON.stringify(planned)).not.toMatch(/"when"|elaySeconds/);
  expect(planned.legs[1].arrival).toBe(planned.legs[1].plannedArrival);
});

it('gives a journey the same key whatever its delays', () => {
  const journey = delayFirstRide(5);

  expect(getJourneyKey(journey)).toBe(getJourneyKey(toPlannedJourney(journey)));
});

it('drops the oldest of 21 recent journeys', async () => {
  const database = await createDatabase();
  for (let index = 0; index < 21; index++) {
    const plan = {
      from: ALEXANDERPLATZ,
      to: HAUPTBAHNHOF,
      products: [],
      stepFree: false,
      journey: createJourney(index * 10),
    };
    await insertRecentJourney(database, {
      id: `journey ${index}`,
      plan,
      savedAt: new Date(index).toISOString(),
    });
  }

  const ids = (await readRecentJourneys(database)).map((recent) => recent.id);

  expect([ids.length, ids[0], ids.at(-1)]).toEqual([20, 'journey 20', 'journey 1']);
});

it('lists an address before stops, and stops before streets', () => {
  const places = [
    { kind: 'street', name: 'Alexanderstraße' },
    { kind: 'address', name: 'Alexanderstraße 7' },
  ];

  const kinds = mergeMatches('alexander 7', [ALEXANDERPLATZ], places).map((match) => match.kind);

  expect(kinds).toEqual(['address', 'stop', 'street']);
});

it.each([
  ['a distant town', { name: 'Alexanderdorf', lat: 52.16, lng: 13.35 }],
  ['a neighbouring town', { name: 'Bernau, Alexanderstr.', lat: 52.67, lng: 13.55 }],
])('lists a street in Berlin before a stop in %s', (_description, overrides) => {
  const stop = { ...ALEXANDERPLATZ, ...overrides };

  const [firstMatch] = mergeMatches(
    'alexander',
    [stop],
    [{ kind: 'street', name: 'Alexanderstraße' }],
  );

  expect(firstMatch.kind).toBe('street');
});
