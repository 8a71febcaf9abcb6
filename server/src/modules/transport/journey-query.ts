import { z } from '@hono/zod-openapi';

import { PRODUCTS } from '../../city.ts';
import {
  booleanParameter,
  createTextParameter,
  instantParameter,
  languageParameter,
  pointParameters,
} from '../../lib/api-schemas.ts';
import { ApiError } from '../../lib/errors.ts';
import type { JourneyEnd, JourneySearch } from './vbb/journey-search.ts';
import { decodeToken } from './vbb/journey-token.ts';

export const stopIdParameter = z.string().regex(/^\d{1,12}$/);

const coordinateSchema = z.tuple([pointParameters.lat, pointParameters.lng]);
const productListSchema = z.array(z.enum(PRODUCTS));
const endParameter = z.string().openapi({ description: 'A stop id or "lat,lng"' });

export const journeyQuerySchema = z.object({
  lang: languageParameter,
  from: endParameter,
  to: endParameter,
  departAt: instantParameter.optional(),
  arriveBy: instantParameter.optional(),
  products: z.string().optional().openapi({ description: 'Comma-separated; default all' }),
  stepFree: booleanParameter.optional(),
  cursor: createTextParameter(2000).optional(),
});

type JourneyQuery = z.infer<typeof journeyQuerySchema>;

function throwInvalidParameter(message: string): never {
  throw new ApiError('INVALID_PARAMETER', message);
}

function parseEnd(parameterName: string, value: string): JourneyEnd {
  if (stopIdParameter.safeParse(value).success) return value;
  const [lat, lng] =
    coordinateSchema.safeParse(value.split(',')).data ??
    throwInvalidParameter(`${parameterName}: expected a stop id or "lat,lng"`);
  return { lat, lng };
}

function parseTime({ departAt, arriveBy }: JourneyQuery): JourneySearch['time'] {
  if (departAt && arriveBy) throwInvalidParameter('departAt, arriveBy: expected at most one');
  if (departAt) return { type: 'departAt', instant: Date.parse(departAt) };
  if (arriveBy) return { type: 'arriveBy', instant: Date.parse(arriveBy) };
  return undefined;
}

function parseProducts({ products }: JourneyQuery): JourneySearch['products'] {
  if (products === undefined) return PRODUCTS;
  return (
    productListSchema.safeParse(products.split(',')).data ??
    throwInvalidParameter(`products: expected a comma-separated list of ${PRODUCTS.join(', ')}`)
  );
}

/** VBB answers an invalid context with a search from now, and an ordinary one with stairs. */
function parseCursor({ cursor, stepFree = false }: JourneyQuery): JourneySearch['cursor'] {
  if (cursor === undefined) return undefined;
  const token = decodeToken(cursor);
  return token?.stepFree === stepFree
    ? token
    : throwInvalidParameter('cursor: expected a cursor from a search with the same stepFree');
}

export function parseJourneySearch(query: JourneyQuery): JourneySearch {
  return {
    from: parseEnd('from', query.from),
    to: parseEnd('to', query.to),
    time: parseTime(query),
    products: parseProducts(query),
    stepFree: query.stepFree ?? false,
    cursor: parseCursor(query),
  };
}
