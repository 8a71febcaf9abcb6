import type { Departure, Leg, Line, Product } from '@/api/types';

/** A line as a badge shows it. `replacedProduct` marks a replacement bus. */
export type LineIdentity = Line & { replacedProduct?: Product; operator?: string };

/** One vehicle, and the call at which the user boards it. */
export type Boarding = { tripId: string; stopId: string; plannedWhen: string };

type Vehicle = Pick<
  Departure,
  'lineName' | 'lineColor' | 'product' | 'replacedProduct' | 'operator'
>;

export function getVehicleLine(vehicle: Vehicle): LineIdentity {
  const { lineName: name, lineColor: color, product, replacedProduct, operator } = vehicle;
  return { name, color, product, replacedProduct, operator };
}

/** Undefined for a walk, or a leg of an unknown type. */
export function getLegLine(leg: Leg): LineIdentity | undefined {
  const { lineName, lineColor, product } = leg;
  return lineName && lineColor && product
    ? getVehicleLine({ ...leg, lineName, lineColor, product })
    : undefined;
}

/** A replacement bus belongs to the line that it replaces. */
export function getLineKey(line: LineIdentity): string {
  return `${line.replacedProduct ?? line.product} ${line.name}`;
}

const PRODUCT_ORDER: Product[] = ['subway', 'suburban', 'regional', 'tram', 'bus', 'ferry'];

function getSortKey(line: LineIdentity): string {
  const productRank = PRODUCT_ORDER.indexOf(line.replacedProduct ?? line.product);
  return `${productRank} ${line.name.replace(/\d+/, (digits) => digits.padStart(4, '0'))}`;
}

/** By product, then by name with its number compared as a number: U2, S1, S25, M4, M10. */
export function compareLines(first: LineIdentity, second: LineIdentity): number {
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}
