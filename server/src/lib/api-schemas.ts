import { z, type RouteConfig } from '@hono/zod-openapi';

import { PRODUCTS } from '../city.ts';
import { ERROR_CODES } from './errors.ts';
import { LANGUAGES } from './languages.ts';

export const languageSchema = z.enum(LANGUAGES).openapi('Language');
export const productSchema = z.enum(PRODUCTS).openapi('Product');
export const instantSchema = z.iso.datetime({ offset: true });
export const pointShape = { lat: z.number(), lng: z.number() };
export const polylineSchema = z
  .array(z.tuple([z.number(), z.number()]))
  .openapi('Polyline', { description: 'Points as [lat, lng]' });

/** Unlike z.coerce.number(), rejects an empty value, hexadecimal and exponents. */
export function createNumberParameter(
  type: 'number' | 'integer',
  minimum: number,
  maximum: number,
): z.ZodPipe<z.ZodString, z.ZodCoercedNumber<string>> {
  const error = `expected ${type === 'integer' ? 'an integer' : 'a number'} from ${minimum} to ${maximum}`;
  return z
    .string({ error })
    .regex(type === 'integer' ? /^-?\d{1,15}$/ : /^-?\d{1,15}(\.\d{1,20})?$/, { error })
    .pipe(z.coerce.number<string>().min(minimum, { error }).max(maximum, { error }))
    .openapi({ type, minimum, maximum });
}

/** Free text without control characters, which PostgreSQL and URLs cannot always carry. */
export function createTextParameter(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .refine(
      (text) => !/[\p{Cc}\p{Cs}]/u.test(text),
      'expected text without control characters or lone surrogates',
    );
}

export const languageParameter = z.enum(LANGUAGES).default('en');
export const booleanParameter = z
  .stringbool({ truthy: ['true'], falsy: ['false'] })
  .openapi({ type: 'boolean' });
export const instantParameter = instantSchema
  .refine((instant) => /^(19[7-9]|2[01]\d)\d-/.test(instant), 'expected a year from 1970 to 2199')
  .openapi({ description: 'ISO 8601 with Z or an offset' });
export const pointParameters = {
  lat: createNumberParameter('number', -90, 90),
  lng: createNumberParameter('number', -180, 180),
};
export const searchParameters = z.object({ query: createTextParameter(100) });

const errorSchema = z
  .object({
    error: z.object({ code: z.enum(ERROR_CODES).openapi('ErrorCode'), message: z.string() }),
  })
  .openapi('ErrorResponse');

type JsonResponse<Schema> = {
  description: string;
  content: { 'application/json': { schema: Schema } };
};

export const errorResponse = {
  description: 'An error. 429 and 503 carry a Retry-After header',
  content: { 'application/json': { schema: errorSchema } },
} satisfies RouteConfig['responses'][string];

export function describeResponses<Schema extends z.ZodType>(
  description: string,
  schema: Schema,
): { 200: JsonResponse<Schema>; default: typeof errorResponse } {
  return {
    200: { description, content: { 'application/json': { schema } } },
    default: errorResponse,
  };
}
