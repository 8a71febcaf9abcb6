import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { seedPlaces } from '../dev/places/seed-places.ts';
import { createSimulatorFetch } from '../dev/simulator/simulator.ts';
import { images } from '../src/db/schema/images.ts';
import { importStops } from '../src/modules/stops/import-stops.ts';
import {
  anyValue,
  extremeValue,
  invalidBody,
  oversizedValue,
  valueWithNul,
} from './support/bad-values.ts';
import { createTestApp } from './support/test-app.ts';
import { useTestDatabase } from './support/test-database.ts';

type Parameter = { name: string; in: 'path' | 'query' | 'body'; required?: boolean };
type Operation = { method: string; path: string; parameters: Parameter[]; hasBody: boolean };

const SEED = 20_270_110;
/** Any printable text is a valid search. */
const FREE_TEXT_PARAMETER = 'query';

const { database } = useTestDatabase();
const { app, getJson } = createTestApp(database, {
  environment: { VBB_QUOTA_MULTIPLIER: '1000' },
  fetch: createSimulatorFetch(),
});

const validValues: Record<string, string> = {
  stopId: '900100003',
  from: '900100003',
  to: '900023201',
  lat: '52.52',
  lng: '13.405',
  radius: '500',
  category: 'cafe',
  query: 'Alex',
  name: 'test.webp',
  lang: 'en',
};

async function listOperations(): Promise<Operation[]> {
  const { paths } = (await getJson('/openapi.json')).body;
  return Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => {
      const { parameters = [], requestBody } = paths[path][method];
      const bodySchema = requestBody?.content['application/json'].schema;
      const bodyParameters = Object.keys(bodySchema?.properties ?? {}).map((name) => ({
        name,
        in: 'body',
        required: bodySchema.required.includes(name),
      }));
      return {
        method,
        path,
        parameters: [...parameters, ...bodyParameters],
        hasBody: !!bodySchema,
      };
    }),
  );
}

/** Keeps "%", so that a malformed escape arrives as it is; a lone surrogate becomes invalid UTF-8. */
function encodeForUrl(value: string): string {
  return value.replace(/[^%]/gu, (character) =>
    character.isWellFormed() ? encodeURIComponent(character) : '%ED%A0%80',
  );
}

/** Sends valid values, except for `overrides`. An array repeats its parameter. */
async function getStatus(
  { method, path, parameters, hasBody }: Operation,
  overrides: Record<string, string | string[]> = {},
  rawBody?: string,
): Promise<number> {
  const query: string[] = [];
  const body = {};
  let url = path;
  for (const { name, in: location, required } of parameters) {
    const value = overrides[name] ?? (required || name === 'lang' ? validValues[name] : undefined);
    if (value === undefined) continue;
    const encodedValues = [value].flat().map(encodeForUrl);
    if (location === 'body') body[name] = value;
    else if (location === 'path') url = url.replace(`{${name}}`, encodedValues.join('/'));
    else query.push(...encodedValues.map((encodedValue) => `${name}=${encodedValue}`));
  }
  const response = await app.request(`${url}?${query.join('&')}`, {
    method: method.toUpperCase(),
    headers: { 'Content-Type': 'application/json' },
    body: hasBody ? (rawBody ?? JSON.stringify(body)) : undefined,
  });
  return response.status;
}

function assertStatuses<T>(
  values: fc.Arbitrary<T>,
  sendRequest: (value: T) => Promise<number>,
  expectedStatus: RegExp,
  numRuns: number,
): Promise<void> {
  const property = fc.asyncProperty(values, async (value) => {
    expect(String(await sendRequest(value))).toMatch(expectedStatus);
  });
  return fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
}

beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-11T12:00:00+01:00') });
  await importStops(database);
  await seedPlaces(database);
  await database.insert(images).values({ name: validValues.name, bytes: Buffer.from('image') });

  const { from, to } = validValues;
  const [journey] = (await getJson(`/transport/journeys?from=${from}&to=${to}`)).body.journeys;
  validValues.refreshToken = journey.refreshToken;
  validValues.tripId = journey.legs.find((leg) => leg.tripId).tripId;
});

afterAll(() => vi.useRealTimers());

describe.each(await listOperations())('$method $path', (operation) => {
  it('answers 200 to the valid values', async () => {
    expect(await getStatus(operation)).toBe(200);
  });

  for (const { name } of operation.parameters) {
    const sendValue = (value: string | string[]) => getStatus(operation, { [name]: value });

    it(`refuses ${name} with a NUL character`, () =>
      assertStatuses(valueWithNul, sendValue, /^4/, 5));

    it(`refuses an oversized ${name}`, () => assertStatuses(oversizedValue, sendValue, /^4/, 3));

    it(`refuses a repeated ${name}`, async () => {
      const value = validValues[name] ?? '1';

      expect(String(await sendValue([value, value]))).toMatch(/^4/);
    });

    if (name !== FREE_TEXT_PARAMETER) {
      it(`refuses an extreme or malformed ${name}`, () =>
        assertStatuses(extremeValue, sendValue, /^4/, 50));
    }

    it(`answers any ${name} without a server error`, () =>
      assertStatuses(anyValue, sendValue, /^[24]/, 80));
  }

  if (operation.hasBody) {
    it('refuses an invalid JSON body', () =>
      assertStatuses(invalidBody, (body) => getStatus(operation, {}, body), /^4/, 100));
  }
});
