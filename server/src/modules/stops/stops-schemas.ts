import { z } from '@hono/zod-openapi';

import { pointShape, polylineSchema, productSchema } from '../../lib/api-schemas.ts';

export const lineSchema = z
  .object({ name: z.string(), product: productSchema, color: z.string() })
  .openapi('Line');

export const stopLocationSchema = z
  .object({ stopId: z.string(), name: z.string(), ...pointShape })
  .openapi('StopLocation');

export const stopSchema = z
  .object({
    ...stopLocationSchema.shape,
    products: z.array(productSchema),
    lines: z.array(lineSchema).openapi({ description: 'U-Bahn and S-Bahn lines first' }),
  })
  .openapi('Stop');

export const nearbyStopSchema = z
  .object({ ...stopSchema.shape, distanceMeters: z.int() })
  .openapi('NearbyStop');

export const railNetworkSchema = z
  .object({
    lines: z.array(
      z
        .object({ ...lineSchema.shape, polyline: polylineSchema, stopIds: z.array(z.string()) })
        .openapi('RailLine'),
    ),
    stations: z.array(stopLocationSchema),
  })
  .openapi('RailNetwork');

export type Line = z.infer<typeof lineSchema>;
export type StopLocation = z.infer<typeof stopLocationSchema>;
export type Stop = z.infer<typeof stopSchema>;
export type NearbyStop = z.infer<typeof nearbyStopSchema>;
export type RailNetwork = z.infer<typeof railNetworkSchema>;
