import { LINE_COLORS, PRODUCT_COLORS, type Product } from '../../city.ts';

const railLineColors = new Map(Object.entries(LINE_COLORS));

/** Only U-Bahn and S-Bahn lines have their own colour; a replacement bus has the bus colour. */
export function getLineColor(name: string, product: Product): string {
  const isRail = product === 'subway' || product === 'suburban';
  return (isRail ? railLineColors.get(name) : undefined) ?? PRODUCT_COLORS[product];
}
