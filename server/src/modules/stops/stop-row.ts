import { PRODUCTS } from '../../city.ts';
import type { stops } from '../../db/schema/stops.ts';
import type { Stop } from './stops-schemas.ts';

export type StopRow = typeof stops.$inferSelect;

export function toStop({ stopId, name, lat, lng, lines }: StopRow): Stop {
  const products = PRODUCTS.filter((product) => lines.some((line) => line.product === product));
  return { stopId, name, lat, lng, products, lines };
}
