import fc from 'fast-check';
import { createStop, createStops, failWrites, storeItinerary } from 'testing/itinerary-fixtures';
import { createDatabase } from 'testing/sqlite';

import { openLocalDatabase } from '@/database/local-database';
import { MIGRATIONS } from '@/database/migrations';

import { createItinerary, deleteItinerary, editItinerary, getItineraries } from './itinerary-store';

async function getStopIds(database) {
  const [itinerary] = await getItineraries(database);
  return itinerary.stops.map((stop) => stop.id);
}

it('refuses the 21st stop', async () => {
  const { database, id } = await storeItinerary(createStops(20));

  const result = await editItinerary(database, id, { kind: 'insertStop', stop: createStop('New') });

  expect(result.error).toBe('stopLimit');
  expect(await getStopIds(database)).toHaveLength(20);
});

it('refuses to create an itinerary with 21 stops', async () => {
  const database = await createDatabase();
  const fields = { name: 'Long day', startTime: '10:00', stops: createStops(21) };

  expect(await createItinerary(database, fields)).toEqual({ error: 'stopLimit' });
  expect(await getItineraries(database)).toEqual([]);
});

it('accepts one of two concurrent stops when one slot is free', async () => {
  const { database, id } = await storeItinerary(createStops(19));

  const results = await Promise.all(
    ['A', 'B'].map((name) =>
      editItinerary(database, id, { kind: 'insertStop', stop: createStop(name) }),
    ),
  );

  expect(results.map((result) => result.error)).toEqual([undefined, 'stopLimit']);
});

it('keeps all of several concurrent edits', async () => {
  const { database, id } = await storeItinerary(createStops(2));

  await Promise.all([
    editItinerary(database, id, { kind: 'rename', name: 'Sunday' }),
    editItinerary(database, id, { kind: 'moveStop', stopId: 'Stop 2', toIndex: 0 }),
    editItinerary(database, id, { kind: 'setStay', stopId: 'Stop 1', stayMinutes: 90 }),
  ]);

  expect(await getItineraries(database)).toMatchObject([
    { name: 'Sunday', stops: [{ id: 'Stop 2' }, { id: 'Stop 1', stayMinutes: 90 }] },
  ]);
});

it.each([
  ['only spaces', '   ', 'nameRequired'],
  ['61 characters', 'x'.repeat(61), 'nameTooLong'],
  ['60 characters', 'x'.repeat(60), undefined],
  ['60 surrogate pairs', '🐻'.repeat(60), undefined],
])('validates a name of %s', async (_description, name, expectedError) => {
  const { database, id } = await storeItinerary([]);

  expect((await editItinerary(database, id, { kind: 'rename', name })).error).toBe(expectedError);
});

it('does not recreate a deleted itinerary on a late edit', async () => {
  const { database, id } = await storeItinerary([]);
  await deleteItinerary(database, id);

  const result = await editItinerary(database, id, { kind: 'insertStop', stop: createStop('A') });

  expect(result.error).toBe('itineraryDeleted');
  expect(await getItineraries(database)).toEqual([]);
});

it('leaves the stored record whole when a write fails', async () => {
  const { connection, database, id } = await storeItinerary(createStops(3));
  const expectedItineraries = await getItineraries(database);
  await failWrites(connection, 'INSERT', 'user_itineraries');

  await expect(
    editItinerary(database, id, { kind: 'removeStop', stopId: 'Stop 1' }),
  ).rejects.toThrow('disk is full');

  expect(await getItineraries(database)).toEqual(expectedItineraries);
});

it('keeps order, limit and stop ids through random edits and restarts', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('add', 'add', 'remove', 'undo', 'move', 'restart'),
    source: fc.nat(),
    target: fc.nat(),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(fc.nat(20), stepsArbitrary, async (stopCount, steps) => {
    const stops = createStops(stopCount);
    const { connection, id, ...stored } = await storeItinerary(stops);
    let { database } = stored;
    const expectedIds = stops.map((stop) => stop.id);
    const removals = [];

    async function insertStop(stopId, index) {
      // All stops are the same place, so that only their ids tell them apart.
      const stop = createStop('Same place', 0, { id: stopId });
      await editItinerary(database, id, { kind: 'insertStop', stop, index });
      if (expectedIds.length < 20) expectedIds.splice(index ?? expectedIds.length, 0, stopId);
    }

    for (const [stepIndex, { action, source, target }] of steps.entries()) {
      const [index, toIndex] = [source % expectedIds.length, target % expectedIds.length];
      const stopId = expectedIds[index];
      if (action === 'add') await insertStop(`Added ${stepIndex}`);
      if (action === 'undo' && removals.length > 0) await insertStop(...removals.pop());
      if (action === 'restart') database = await openLocalDatabase(connection, MIGRATIONS);
      if (action === 'remove' && stopId) {
        await editItinerary(database, id, { kind: 'removeStop', stopId });
        expectedIds.splice(index, 1);
        removals.push([stopId, index]);
      }
      if (action === 'move' && stopId) {
        await editItinerary(database, id, { kind: 'moveStop', stopId, toIndex });
        expectedIds.splice(index, 1);
        expectedIds.splice(toIndex, 0, stopId);
      }
    }

    expect(await getStopIds(await openLocalDatabase(connection, MIGRATIONS))).toEqual(expectedIds);
  });

  await fc.assert(property, { seed: 7, numRuns: 60 });
});
