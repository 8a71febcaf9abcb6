import { z } from 'zod';

// Only the fields that the mappers read. A malformed time or cancellation rejects its record;
// a malformed detail, such as a colour or a note, is dropped and the record is kept.

function createDetailSchema<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

function createDetailListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(createDetailSchema(itemSchema))
    .transform((items) => items.filter((item) => item !== undefined))
    .default([])
    .catch([]);
}

const text = createDetailSchema(z.string());
const flag = z.boolean().optional();
const date = z.iso.date();
const time = z.iso.time();
const platform = createDetailSchema(z.object({ text }));

const productSchema = z.object({
  name: text,
  line: text,
  cls: createDetailSchema(z.coerce.number()),
  operator: text,
  icon: createDetailSchema(
    z.object({ backgroundColor: z.object({ hex: z.string().regex(/^#[0-9a-f]{6}$/i) }) }),
  ),
});
const productListSchema = createDetailListSchema(productSchema);

const locationSchema = z.object({
  name: text,
  type: text,
  extId: text,
  mainMastExtId: text,
  lat: createDetailSchema(z.number().min(-90).max(90)),
  lon: createDetailSchema(z.number().min(-180).max(180)),
});

const remarkSourceSchema = z.object({
  Notes: createDetailSchema(
    z.object({
      Note: createDetailListSchema(z.object({ key: text, type: text, value: text, txtN: text })),
    }),
  ),
  Messages: createDetailSchema(
    z.object({ Message: createDetailListSchema(z.object({ act: flag, head: text, text })) }),
  ),
});

const polylineGroupSchema = createDetailSchema(
  z.object({ polylineDesc: z.array(z.object({ crdEncYX: z.string() })) }),
);

const journeyDetailRefSchema = createDetailSchema(z.object({ ref: z.string() }));

const eventSchema = z.object({
  date: date.optional(),
  time,
  rtDate: date.optional(),
  rtTime: time.optional(),
  track: text,
  rtTrack: text,
  platform,
  rtPlatform: platform,
  cancelled: flag,
});

const cancellationSchema = z.object({
  cancelled: flag,
  cancelledArrival: flag,
  cancelledDeparture: flag,
});

/** Compiled, because a board has up to 200 records. */
export const departureSchema = z.compile(
  z.object({
    ...eventSchema.shape,
    ...remarkSourceSchema.shape,
    date,
    name: text,
    stop: text,
    stopExtId: text,
    mainMastExtId: text,
    direction: text,
    partCancelled: flag,
    JourneyDetailRef: journeyDetailRefSchema,
    ProductAtStop: createDetailSchema(productSchema),
    Product: productListSchema,
    Occupancy: createDetailListSchema(z.object({ name: text, s: text, sRt: text })),
  }),
);

const stopSchema = z.object({
  ...locationSchema.shape,
  ...cancellationSchema.shape,
  arrDate: date.optional(),
  arrTime: time.optional(),
  rtArrDate: date.optional(),
  rtArrTime: time.optional(),
  arrTrack: text,
  rtArrTrack: text,
  depDate: date.optional(),
  depTime: time.optional(),
  rtDepDate: date.optional(),
  rtDepTime: time.optional(),
  depTrack: text,
  rtDepTrack: text,
});
const stopListSchema = z.object({ Stop: createDetailListSchema(stopSchema) });

const legEndSchema = z.object({
  ...locationSchema.shape,
  ...eventSchema.shape,
  ...cancellationSchema.shape,
});

const legSchema = z.object({
  ...remarkSourceSchema.shape,
  type: text,
  name: text,
  direction: text,
  duration: text,
  dist: createDetailSchema(z.int()),
  cancelled: flag,
  Origin: legEndSchema,
  Destination: legEndSchema,
  JourneyDetailRef: journeyDetailRefSchema,
  Product: productListSchema,
  Stops: createDetailSchema(stopListSchema),
  PolylineGroup: polylineGroupSchema,
  GisRoute: createDetailSchema(
    z.object({
      seg: createDetailListSchema(z.object({ manTx: text })),
      polylineGroup: polylineGroupSchema,
    }),
  ),
});

const fareSchema = z.object({ price: z.int().positive(), cur: z.literal('EUR').optional() });

/** An element of `Trip[]`: VBB's "trip" is our journey, and its "journey" is our trip. */
export const journeySchema = z.object({
  ctxRecon: text,
  duration: text,
  LegList: z.object({ Leg: z.array(legSchema).min(1) }),
  TariffResult: createDetailSchema(
    z.object({
      fareSetItem: createDetailListSchema(
        z.object({ name: text, fareItem: createDetailListSchema(fareSchema) }),
      ),
    }),
  ),
});

export const pagingSchema = z.object({ scrB: text, scrF: text });

export const journeyDetailSchema = z.object({
  ...remarkSourceSchema.shape,
  dayOfOperation: date.optional(),
  cancelled: flag,
  Stops: stopListSchema,
  Product: productListSchema,
  Directions: createDetailSchema(
    z.object({ Direction: createDetailListSchema(z.object({ value: text })) }),
  ),
  PolylineGroup: polylineGroupSchema,
});

export const messageSchema = z.object({
  id: z.string(),
  act: flag,
  head: text,
  text,
  icon: text,
  sDate: date.optional(),
  sTime: time.optional(),
  eDate: date.optional(),
  eTime: time.optional(),
  messageCategory: createDetailListSchema(z.object({ name: text })),
  affectedProduct: productListSchema,
  affectedStops: createDetailSchema(
    z.object({ StopLocation: createDetailListSchema(locationSchema) }),
  ),
});

export type VbbProduct = z.infer<typeof productSchema>;
export type VbbLocation = z.infer<typeof locationSchema>;
export type VbbRemarkSource = z.infer<typeof remarkSourceSchema>;
export type VbbPolylineGroup = z.infer<typeof polylineGroupSchema>;
export type VbbEvent = z.infer<typeof eventSchema>;
export type VbbCancellation = z.infer<typeof cancellationSchema>;
export type VbbDeparture = z.infer<typeof departureSchema>;
export type VbbStop = z.infer<typeof stopSchema>;
export type VbbLeg = z.infer<typeof legSchema>;
export type VbbJourney = z.infer<typeof journeySchema>;
export type VbbJourneyDetail = z.infer<typeof journeyDetailSchema>;
export type VbbMessage = z.infer<typeof messageSchema>;
