import { z } from '@hono/zod-openapi';

import { pointShape } from '../../lib/api-schemas.ts';

export const PLACE_CATEGORIES = [
  'restaurant',
  'cafe',
  'supermarket',
  'pharmacy',
  'atm',
  'toilet',
  'petrol_station',
] as const;

export const placeCategorySchema = z.enum(PLACE_CATEGORIES).openapi('PlaceCategory');

export const nearbyPlaceSchema = z
  .object({
    placeId: z.string(),
    name: z.string().openapi({ description: 'Empty if the place has no name' }),
    category: placeCategorySchema,
    ...pointShape,
    distanceMeters: z.int(),
    openNow: z.boolean().optional().openapi({ description: 'Absent if unknown' }),
    openingHours: z.string().optional().openapi({ description: 'OpenStreetMap syntax' }),
    address: z.string().optional(),
    phone: z.string().optional(),
    website: z.string().optional(),
    wheelchair: z.enum(['yes', 'limited', 'no']).optional(),
  })
  .openapi('NearbyPlace');

export const placeMatchSchema = z
  .object({
    kind: z.enum(['address', 'street', 'place']),
    name: z.string(),
    ...pointShape,
    area: z.string().optional().openapi({ description: 'Distinguishes equal names' }),
    category: placeCategorySchema.optional(),
  })
  .openapi('PlaceMatch');

export type PlaceCategory = z.infer<typeof placeCategorySchema>;
export type NearbyPlace = z.infer<typeof nearbyPlaceSchema>;
export type PlaceMatch = z.infer<typeof placeMatchSchema>;
