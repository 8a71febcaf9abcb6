import { z } from '@hono/zod-openapi';

import { instantSchema, pointShape, polylineSchema, productSchema } from '../../lib/api-schemas.ts';
import { lineSchema, stopLocationSchema } from '../stops/stops-schemas.ts';

const sourceShape = { fetchedAt: instantSchema, sourceName: z.string() };

const remarksSchema = z.array(z.string()).openapi({ description: 'Warnings, without amenities' });

const vehicleSchema = z.object({
  tripId: z.string(),
  lineName: z.string(),
  lineColor: z.string(),
  product: productSchema,
  replacedProduct: productSchema.optional(),
  operator: z.string().optional(),
  direction: z.string().openapi({ description: '"Ring" on a full circuit of the Ringbahn' }),
  ringDirection: z.enum(['clockwise', 'anticlockwise']).optional(),
});

const stopEventShape = {
  plannedWhen: instantSchema,
  when: instantSchema.optional().openapi({ description: 'Absent without a live time' }),
  delaySeconds: z.int().optional(),
  platform: z.string().optional(),
  plannedPlatform: z.string().optional().openapi({ description: 'Only if it has changed' }),
  cancelled: z.boolean(),
};

const departureSchema = z
  .object({
    ...vehicleSchema.shape,
    ...stopEventShape,
    stopId: z.string(),
    stopName: z.string().optional().openapi({ description: 'Only at a neighbouring stop' }),
    occupancy: z.enum(['low', 'medium', 'high']).optional(),
    remarks: remarksSchema,
  })
  .openapi('Departure');

export const boardSchema = z
  .object({ departures: z.array(departureSchema), ...sourceShape })
  .openapi('Board');

const stopoverSchema = z
  .object({ stopId: z.string(), name: z.string(), ...pointShape, ...stopEventShape })
  .openapi('Stopover');

const legSchema = z
  .object({
    ...vehicleSchema.partial().shape,
    origin: z.string().openapi({ description: 'Empty for a coordinate' }),
    originStopId: z.string().optional(),
    destination: z.string().openapi({ description: 'Empty for a coordinate' }),
    destinationStopId: z.string().optional(),
    departure: instantSchema.openapi({ description: 'Live, else planned' }),
    plannedDeparture: instantSchema,
    delaySeconds: z.int().optional().openapi({ description: 'Absent without a live time' }),
    arrival: instantSchema.openapi({ description: 'Live, else planned' }),
    plannedArrival: instantSchema,
    arrivalDelaySeconds: z.int().optional(),
    departurePlatform: z.string().optional(),
    plannedDeparturePlatform: z.string().optional().openapi({ description: 'Only if changed' }),
    arrivalPlatform: z.string().optional(),
    walking: z.boolean(),
    distanceMeters: z.int().optional(),
    polyline: polylineSchema,
    hasGeometry: z.boolean().openapi({ description: 'False if the polyline is a straight line' }),
    stopovers: z.array(stopoverSchema).openapi({ description: 'Intermediate stops only' }),
    cancelled: z.boolean(),
    remarks: remarksSchema,
  })
  .openapi('Leg');

const journeySchema = z
  .object({
    legs: z.array(legSchema).min(1),
    departure: instantSchema,
    arrival: instantSchema,
    changes: z.int(),
    refreshToken: z.string().optional(),
    fare: z.object({ euroCents: z.int(), name: z.string().optional() }).optional(),
  })
  .openapi('Journey');

export const journeyPageSchema = z
  .object({
    journeys: z.array(journeySchema),
    earlierCursor: z.string().optional(),
    laterCursor: z.string().optional(),
    ...sourceShape,
  })
  .openapi('JourneyPage');

export const refreshedJourneySchema = z
  .object({ journey: journeySchema, ...sourceShape })
  .openapi('RefreshedJourney');

export const tripSchema = z
  .object({
    ...vehicleSchema.shape,
    stopovers: z.array(stopoverSchema),
    polyline: polylineSchema,
    remarks: remarksSchema,
    ...sourceShape,
  })
  .openapi('Trip');

const disruptionSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['acute', 'planned', 'lift']),
    title: z.string(),
    text: z.string(),
    validFrom: instantSchema.optional(),
    validUntil: instantSchema.optional().openapi({ description: 'Absent if open-ended' }),
    lines: z.array(lineSchema.extend({ operator: z.string().optional() }).openapi('OperatedLine')),
    stops: z.array(stopLocationSchema),
  })
  .openapi('Disruption');

export const disruptionListSchema = z
  .object({ disruptions: z.array(disruptionSchema), ...sourceShape })
  .openapi('DisruptionList');

export type Vehicle = z.infer<typeof vehicleSchema>;
export type StopEvent = z.infer<z.ZodObject<typeof stopEventShape>>;
export type Departure = z.infer<typeof departureSchema>;
export type Board = z.infer<typeof boardSchema>;
export type Stopover = z.infer<typeof stopoverSchema>;
export type Leg = z.infer<typeof legSchema>;
export type Journey = z.infer<typeof journeySchema>;
export type JourneyPage = z.infer<typeof journeyPageSchema>;
export type RefreshedJourney = z.infer<typeof refreshedJourneySchema>;
export type Trip = z.infer<typeof tripSchema>;
export type Disruption = z.infer<typeof disruptionSchema>;
export type DisruptionList = z.infer<typeof disruptionListSchema>;
