import { CITY_BOUNDS, REGION_BOUNDS } from '../../city.ts';
import type { Database } from '../../db/client.ts';
import { isInsideBounds, type Point } from '../../lib/geo.ts';
import { geocodeAddress } from '../places/geocode-address.ts';
import type { ImportedItem, ParsedSource } from './imported-item.ts';

/** A calendar's address often starts with the venue: "Kino Toni, Antonplatz 1, 13086 Berlin". */
async function geocodeVenue(database: Database, address: string): Promise<Point | undefined> {
  const streetAddress = /^[^,]+, *([^,\d]+\d.*)$/.exec(address)?.[1];
  return (
    (await geocodeAddress(database, address)) ??
    (streetAddress ? await geocodeAddress(database, streetAddress) : undefined)
  );
}

/** Geocodes the items without coordinates, and drops coordinates that contradict the district. */
export async function locateItems(
  database: Database,
  items: ImportedItem[],
): Promise<ParsedSource> {
  const positionsByAddress = new Map<string, Point | undefined>();
  const warnings = new Set<string>();

  async function findPosition({
    facts: { lat, lng, address },
  }: ImportedItem): Promise<Point | undefined> {
    if (lat !== undefined && lng !== undefined) return { lat, lng };
    if (!address) return undefined;
    if (!positionsByAddress.has(address)) {
      positionsByAddress.set(address, await geocodeVenue(database, address));
    }
    return positionsByAddress.get(address);
  }

  const locatedItems: ImportedItem[] = [];
  for (const item of items) {
    let position = await findPosition(item);
    const { district } = item.facts;
    if (position && !isInsideBounds(position, district ? CITY_BOUNDS : REGION_BOUNDS)) {
      const area = district ? 'Berlin' : 'the region';
      warnings.add(
        `"${item.title}" has no map pin: ${position.lat}, ${position.lng} is outside ${area}`,
      );
      position = undefined;
    }
    locatedItems.push({
      ...item,
      facts: { ...item.facts, lat: position?.lat, lng: position?.lng },
    });
  }
  return { items: locatedItems, warnings: [...warnings] };
}
