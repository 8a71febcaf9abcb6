import { z } from '@hono/zod-openapi';

import { instantSchema, languageSchema, pointShape } from '../../lib/api-schemas.ts';
import { nearbyStopSchema } from '../stops/stops-schemas.ts';
import { CONTENT_TYPES } from './taxonomy.ts';

const intervalSchema = z.object({ start: instantSchema, end: instantSchema }).openapi('Interval');

const imageSchema = z
  .object({
    url: z.string().openapi({ description: 'A path on this server' }),
    thumbnailUrl: z.string(),
    credit: z.string().optional(),
    alt: z.string().optional(),
  })
  .openapi('ContentImage');

// Categories, districts, eras, tags and themes are open strings, so that an installed app
// accepts values that are added later.
const contentItemSchema = z
  .object({
    id: z.string(),
    type: z.enum(CONTENT_TYPES).openapi('ContentType'),
    lang: languageSchema,
    title: z.string(),
    teaser: z.string(),
    body: z.string().openapi({ description: 'Markdown; empty if only a teaser was imported' }),
    category: z.string(),
    subcategory: z.string().optional(),
    district: z.string().optional(),
    tags: z.array(z.string()),
    lat: z.number().optional(),
    lng: z.number().optional(),
    address: z.string().optional(),
    nearestStations: z.array(nearbyStopSchema).optional(),
    startsAt: instantSchema.optional(),
    endsAt: instantSchema.optional(),
    openingHours: z.string().optional().openapi({ description: 'OpenStreetMap syntax' }),
    openingIntervals: z.array(intervalSchema).optional(),
    openingIntervalsRange: intervalSchema.optional(),
    priceNote: z.string().optional(),
    imageUrls: z.array(z.string()),
    images: z.array(imageSchema),
    sourceName: z.string(),
    sourceUrl: z.string(),
    sources: z.array(z.object({ name: z.string(), url: z.string() })).optional(),
    era: z.string().optional(),
    year: z.int().optional(),
    endYear: z.int().optional(),
    linkedPlaceIds: z.array(z.string()).optional(),
    publishedAt: instantSchema,
    updatedAt: instantSchema,
  })
  .openapi('ContentItem');

const itineraryStopSchema = z
  .object({
    placeId: z.string().optional(),
    name: z.string(),
    ...pointShape,
    note: z.string().optional(),
    stayMinutes: z.int(),
  })
  .openapi('ItineraryStop');

const curatedItinerarySchema = z
  .object({
    id: z.string(),
    lang: languageSchema,
    title: z.object({ en: z.string(), de: z.string() }),
    teaser: z.string(),
    body: z.string(),
    theme: z.string(),
    durationMinutes: z.int(),
    stops: z.array(itineraryStopSchema),
    images: z.array(imageSchema),
    updatedAt: instantSchema,
  })
  .openapi('CuratedItinerary');

export const feedPageSchema = z
  .object({
    items: z.array(contentItemSchema),
    itineraries: z.array(curatedItinerarySchema),
    removedIds: z.array(z.string()),
    feedId: z
      .string()
      .openapi({ description: 'When it changes, a client starts again without `since`' }),
    cursor: instantSchema.openapi({ description: 'The next value of `since`' }),
    hasMore: z.boolean(),
  })
  .openapi('FeedPage');

export type ContentItem = z.infer<typeof contentItemSchema>;
type CuratedItinerary = z.infer<typeof curatedItinerarySchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;

export type ContentImage = z.infer<typeof imageSchema>;
export type ItemVersion = Omit<ContentItem, 'updatedAt'>;
export type ItineraryVersion = Omit<CuratedItinerary, 'updatedAt'>;
/** One language of a record, as it is stored. */
export type RecordVersion = ItemVersion | ItineraryVersion;
export type RecordKind = 'item' | 'itinerary';
