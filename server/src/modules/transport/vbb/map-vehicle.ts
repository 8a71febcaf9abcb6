import { PRODUCTS, type Product } from '../../../city.ts';
import { getLineColor } from '../../stops/line-color.ts';
import { cleanStopName } from '../../stops/stop-name.ts';
import type { Line } from '../../stops/stops-schemas.ts';
import type { Vehicle } from '../transport-schemas.ts';
import type { VbbProduct } from './response-schemas.ts';

const PRODUCT_BITS: Record<Product, number> = {
  suburban: 1,
  subway: 2,
  tram: 4,
  bus: 8,
  ferry: 16,
  regional: 64,
};
const LONG_DISTANCE_BIT = 32;

/** A bus that runs under one of these names replaces that rail line. */
const RAIL_LINE_NAMES: [Product, RegExp][] = [
  ['suburban', /^S ?\d{1,2}[A-Z]?$/],
  ['subway', /^U ?\d{1,2}$/],
  ['regional', /^(R[EB] ?\d{1,2}|FEX)$/],
  ['tram', /^M(1|2|4|5|6|8|10|13|17)$/],
];

const RING_DIRECTIONS = new Map<string, Vehicle['ringDirection']>([
  ['41', 'clockwise'],
  ['42', 'anticlockwise'],
]);

export function getProductMask(products: readonly Product[]): number {
  return products.reduce((mask, product) => mask | PRODUCT_BITS[product], 0);
}

export function isLongDistance(vbbProduct: VbbProduct | undefined): boolean {
  return vbbProduct?.cls === LONG_DISTANCE_BIT;
}

/** Undefined without a name or with a product class that the app does not show. */
export function mapLine(vbbProduct: VbbProduct | undefined, fallbackName = ''): Line | undefined {
  const product = PRODUCTS.find((candidate) => PRODUCT_BITS[candidate] === vbbProduct?.cls);
  const name = (vbbProduct?.line || vbbProduct?.name || fallbackName).trim();
  if (!product || !name) return undefined;
  const color = vbbProduct?.icon?.backgroundColor.hex ?? getLineColor(name, product);
  return { name, product, color };
}

function findReplacedProduct({ name, product }: Line): Product | undefined {
  if (product !== 'bus') return undefined;
  return RAIL_LINE_NAMES.find(([, pattern]) => pattern.test(name))?.[0];
}

function mapDirection(direction: string): Pick<Vehicle, 'direction' | 'ringDirection'> {
  const ringNumber = /^Ring(?:bahn)? S ?(4[12])\b/.exec(direction)?.[1];
  return ringNumber
    ? { direction: 'Ring', ringDirection: RING_DIRECTIONS.get(ringNumber) }
    : { direction: cleanStopName(direction) };
}

type VehicleSource = { name?: string; direction?: string; JourneyDetailRef?: { ref: string } };

export function mapVehicle(
  vbbProduct: VbbProduct | undefined,
  source: VehicleSource,
): Vehicle | undefined {
  const line = mapLine(vbbProduct, source.name);
  if (!line) return undefined;
  return {
    tripId: source.JourneyDetailRef?.ref ?? '',
    lineName: line.name,
    lineColor: line.color,
    product: line.product,
    replacedProduct: findReplacedProduct(line),
    operator: vbbProduct?.operator,
    ...mapDirection(source.direction ?? ''),
  };
}
