import { z } from 'zod';

import { CITY_BOUNDS, DISTRICTS } from '../../city.ts';
import { getEndOfDay } from '../../lib/berlin-time.ts';
import { isInsideBounds } from '../../lib/geo.ts';
import {
  ERAS,
  ESSENTIAL_CATEGORIES,
  EVENT_CATEGORIES,
  ITINERARY_THEMES,
  NEWS_CATEGORIES,
  TAGS,
  VENUE_SUBCATEGORIES,
} from '../feed/taxonomy.ts';
import type {
  ImageReference,
  ItemEntry,
  ItemFacts,
  ItineraryFacts,
  References,
  StopFacts,
} from './content-types.ts';
import {
  createChoiceField,
  createIntegerField,
  createListField,
  createTextField,
  dateField,
  idField,
  latitudeField,
  longitudeField,
  MAX_TEASER_LENGTH,
  MAX_TITLE_LENGTH,
  openingHoursField,
  webUrlField,
} from './field-schemas.ts';
import { addProblem, createFieldsCheck } from './fields-check.ts';
import { createFieldsSchema } from './yaml-fields.ts';

const MAX_STOP_COUNT = 20;

const altTextField = createTextField(300).optional();
const imageField: z.ZodType<ImageReference> = z.preprocess(
  (value) => (typeof value === 'string' ? { file: value } : value),
  createFieldsSchema({
    file: createTextField(200),
    credit: createTextField(200).optional(),
    alt: z
      .preprocess(
        (value) => (typeof value === 'string' ? { en: value, de: value } : value),
        createFieldsSchema({ en: altTextField, de: altTextField }),
      )
      .optional(),
  }),
);

const imagesField = createListField(imageField, 10).default([]);
const instantField = dateField.transform(({ dateTime }) => dateTime.toJSDate());
const linkedPlacesField = createListField(idField, 20);
const yearField = createIntegerField(1, 2199);

const commonFields = {
  district: createChoiceField(DISTRICTS).optional(),
  lat: latitudeField.optional(),
  lng: longitudeField.optional(),
  address: createTextField(200).optional(),
  openingHours: openingHoursField.optional(),
  tags: createListField(createChoiceField(TAGS), TAGS.length).default([]),
  images: imagesField,
  sourceName: createTextField(120),
  sourceUrl: webUrlField,
  publishedAt: instantField,
};

type Position = Pick<ItemFacts, 'district' | 'lat' | 'lng'>;

const POSITION_CHECKS = [
  createFieldsCheck<Position>(['lat', 'lng'], ({ lat, lng }, context) => {
    if (!lat !== !lng) addProblem(context, lat ? 'lng' : 'lat', 'expected both lat and lng');
  }),
  createFieldsCheck<Position>(['district', 'lat', 'lng'], ({ district, lat, lng }, context) => {
    if (district && lat && lng && !isInsideBounds({ lat, lng }, CITY_BOUNDS)) {
      addProblem(context, 'lat', `expected a position in ${district}, found one outside Berlin`);
    }
  }),
];

function createArticleSchema(categories: readonly string[]): z.ZodType<ItemFacts> {
  return createFieldsSchema({
    category: createChoiceField(categories),
    ...commonFields,
  }).check(...POSITION_CHECKS);
}

const subcategoriesByCategory = new Map<string, readonly string[]>(
  Object.entries(VENUE_SUBCATEGORIES),
);

const venueSchema = createFieldsSchema({
  category: createChoiceField([...subcategoriesByCategory.keys()]),
  subcategory: createChoiceField(Object.values(VENUE_SUBCATEGORIES).flat()).optional(),
  ...commonFields,
  district: createChoiceField(DISTRICTS),
  lat: latitudeField,
  lng: longitudeField,
})
  .check(...POSITION_CHECKS)
  .check(
    createFieldsCheck(['category', 'subcategory'], ({ category, subcategory }, context) => {
      const subcategories = subcategoriesByCategory.get(category) ?? [];
      if (subcategory && !subcategories.includes(subcategory)) {
        const message = `expected one of ${subcategories.join(', ')} for ${category}, found "${subcategory}"`;
        addProblem(context, 'subcategory', message);
      }
    }),
  );

type ParsedDate = z.output<typeof dateField>;
type Times = { startsAt?: ParsedDate; endsAt?: ParsedDate; openingHours?: string };

function resolveSpan({
  startsAt: start,
  endsAt: end,
}: Times): Record<'startsAt' | 'endsAt', Date | undefined> {
  // A start date without a time and without an end is an all-day event.
  const last = end ?? (start?.hasTime ? undefined : start);
  return {
    startsAt: start?.dateTime.toJSDate(),
    endsAt: last && (last.hasTime ? last.dateTime.toJSDate() : getEndOfDay(last.dateTime)),
  };
}

const SPAN_CHECKS = [
  createFieldsCheck<Times>(['startsAt', 'endsAt'], (times, context) => {
    const { startsAt, endsAt } = resolveSpan(times);
    if (startsAt && endsAt && endsAt <= startsAt) {
      addProblem(context, 'endsAt', 'expected a date and time after startsAt');
    }
  }),
  createFieldsCheck<Times>(['startsAt', 'endsAt', 'openingHours'], (times, context) => {
    if (times.startsAt && times.openingHours && !times.endsAt) {
      addProblem(context, 'endsAt', 'expected a date, because startsAt and openingHours are set');
    }
  }),
];

const EVENT_START_CHECK = createFieldsCheck<Times>(
  ['startsAt', 'openingHours'],
  (times, context) => {
    if (!times.startsAt && !times.openingHours) {
      addProblem(context, 'startsAt', 'expected a date, or openingHours for a regular event');
    }
  },
);

function createEventSchema(...checks: z.core.$ZodCheck<Times>[]): z.ZodType<ItemFacts> {
  return createFieldsSchema({
    category: createChoiceField(EVENT_CATEGORIES),
    ...commonFields,
    startsAt: dateField.optional(),
    endsAt: dateField.optional(),
    linkedPlaceIds: linkedPlacesField.optional(),
  })
    .check(...POSITION_CHECKS, ...SPAN_CHECKS, ...checks)
    .transform((facts) => ({ ...facts, ...resolveSpan(facts) }));
}

const storySchema = createFieldsSchema({
  category: createChoiceField(['history']).default('history'),
  ...commonFields,
  era: createChoiceField(ERAS),
  year: yearField.optional(),
  endYear: yearField.optional(),
  linkedPlaceIds: linkedPlacesField.min(1, { error: 'expected at least one venue id' }),
  sources: createListField(
    createFieldsSchema({ name: createTextField(200), url: webUrlField }),
    20,
  ).optional(),
})
  .check(...POSITION_CHECKS)
  .check(
    createFieldsCheck(['year', 'endYear'], ({ year, endYear }, context) => {
      if (endYear !== undefined && (year === undefined || endYear < year)) {
        addProblem(context, 'endYear', 'expected year to be set, and endYear not before it');
      }
    }),
  );

export const ITEM_SCHEMAS: Record<ItemEntry['type'], z.ZodType<ItemFacts>> = {
  news: createArticleSchema(NEWS_CATEGORIES),
  essential: createArticleSchema(ESSENTIAL_CATEGORIES),
  venue: venueSchema,
  event: createEventSchema(EVENT_START_CHECK),
  weekend_pick: createEventSchema(),
  history_story: storySchema,
};

const stopSchema = createFieldsSchema({
  placeId: idField.optional(),
  name: createTextField(MAX_TITLE_LENGTH).optional(),
  lat: latitudeField.optional(),
  lng: longitudeField.optional(),
  stayMinutes: createIntegerField(0, 720),
})
  .check(
    createFieldsCheck(['placeId', 'name', 'lat', 'lng'], ({ placeId, name, lat, lng }, context) => {
      const isValid = placeId ? !name && !lat && !lng : name && lat && lng;
      if (!isValid) context.addIssue('expected either placeId, or name, lat and lng');
    }),
  )
  .transform(({ placeId, name, lat, lng, stayMinutes }): StopFacts => {
    if (placeId) return { placeId, stayMinutes };
    return name && lat && lng ? { name, lat, lng, stayMinutes } : z.NEVER;
  });

export const itinerarySchema: z.ZodType<ItineraryFacts> = createFieldsSchema({
  theme: createChoiceField(ITINERARY_THEMES),
  stops: createListField(stopSchema, MAX_STOP_COUNT).min(1, {
    error: 'expected at least one stop',
  }),
  images: imagesField,
  publishedAt: instantField.optional(),
});

function createValidEntriesField<T>(element: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform((values) => values.flatMap((value) => element.safeParse(value).data ?? []));
}

/** Reads the valid references of an invalid item.yaml, so that the same run checks them too. */
export const referencesSchema: z.ZodType<References> = z.object({
  images: createValidEntriesField(imageField),
  linkedPlaceIds: createValidEntriesField(idField),
  stops: z
    .array(z.object({ placeId: idField.optional() }).catch({}))
    .optional()
    .catch(undefined),
  publishedAt: instantField.optional().catch(undefined),
});

const summaryFields = {
  title: createTextField(MAX_TITLE_LENGTH),
  teaser: createTextField(MAX_TEASER_LENGTH),
};

/** Compiled, because a directory can hold thousands of items. */
export const itemFrontMatterSchema = z.compile(
  createFieldsSchema({
    ...summaryFields,
    priceNote: createTextField(200).optional(),
  }),
);

export const itineraryFrontMatterSchema = createFieldsSchema({
  ...summaryFields,
  stopNotes: createListField(createTextField(500).optional(), MAX_STOP_COUNT).optional(),
});
