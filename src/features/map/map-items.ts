import type {
  Disruption,
  DisruptionList,
  Line,
  PlaceMatch,
  RailNetwork,
  StopLocation,
} from '@/api/types';
import { getContentPinStyle, type PinStyle } from '@/features/content/content-pins';
import type { ContentSummary } from '@/features/content/content-summary';
import type { EndpointMatch } from '@/features/journeys/use-endpoint-search';
import { compareLines } from '@/features/lines/line';
import { getPlacePinStyle } from '@/features/places/place-labels';
import type { SavedEntry } from '@/features/saved-places/saved-entries';
import { toStopLocation } from '@/features/stations/station';
import { toEpochMs } from '@/lib/berlin-time';
import { uniqueBy } from '@/lib/collections';
import {
  getBoundsCentre,
  getDistanceMeters,
  hasPosition,
  isInBounds,
  type Bounds,
  type Point,
} from '@/lib/geo';

/** Anything that the Map tab can show as a marker, a row and a card. */
export type MapItem = Point & { id: string; name: string; pinStyle: PinStyle } & (
    | { kind: 'content'; content: ContentSummary }
    | { kind: 'saved'; entry: SavedEntry }
    | { kind: 'station'; station: StopLocation; lines: Line[] }
    | { kind: 'disruption'; station: StopLocation; disruptions: Disruption[]; sourceName: string }
    | { kind: 'match'; match: PlaceMatch }
  );

export type MapItemOf<Kind extends MapItem['kind']> = Extract<MapItem, { kind: Kind }>;

const STATION_PIN: PinStyle = { icon: 'train', color: 'posterBlue' };
const DISRUPTION_PIN: PinStyle = { icon: 'alert-outline', color: 'posterAmber' };
const SAVED_PIN: PinStyle = { icon: 'bookmark', color: 'posterInk' };
const ADDRESS_PIN: PinStyle = { icon: 'map-marker', color: 'posterBlue' };

function createContentItem(content: ContentSummary & Point): MapItemOf<'content'> {
  const { id, title: name, lat, lng } = content;
  const pinStyle = getContentPinStyle(content);
  return { kind: 'content', id: `content ${id}`, name, lat, lng, pinStyle, content };
}

export function createContentItems(contents: ContentSummary[]): MapItemOf<'content'>[] {
  return contents.filter(hasPosition).map(createContentItem);
}

/** A saved guide item has the id of its content item, so that one pin replaces the other. */
export function createSavedItems(entries: SavedEntry[]): MapItem[] {
  return entries.flatMap((entry): MapItem[] => {
    const id = entry.item ? `content ${entry.item.id}` : `saved ${entry.id}`;
    return entry.position
      ? [{ kind: 'saved', id, name: entry.name, ...entry.position, pinStyle: SAVED_PIN, entry }]
      : [];
  });
}

function createStationItem(stop: StopLocation, lines: Line[]): MapItem {
  const { stopId, name, lat, lng } = stop;
  const station = toStopLocation(stop);
  return {
    kind: 'station',
    id: `station ${stopId}`,
    name,
    lat,
    lng,
    pinStyle: STATION_PIN,
    station,
    lines,
  };
}

export function createStationItems({ stations, lines }: RailNetwork): MapItem[] {
  const sortedLines = [...lines].sort(compareLines);
  return stations.map((station) =>
    createStationItem(
      station,
      sortedLines.filter((line) => line.stopIds.includes(station.stopId)),
    ),
  );
}

function isInEffect({ validFrom, validUntil }: Disruption, now: number): boolean {
  return (
    (!validFrom || toEpochMs(validFrom) <= now) && (!validUntil || toEpochMs(validUntil) > now)
  );
}

/** One item per affected stop, with all the disruptions that are in effect there. */
export function createDisruptionItems(
  { disruptions, sourceName }: DisruptionList,
  now: number,
): MapItem[] {
  const currentDisruptions = disruptions.filter((disruption) => isInEffect(disruption, now));
  const stops = uniqueBy(
    currentDisruptions.flatMap((disruption) => disruption.stops),
    (stop) => stop.stopId,
  );
  return stops.map(({ stopId, name, lat, lng }) => ({
    kind: 'disruption',
    id: `disruption ${stopId}`,
    name,
    lat,
    lng,
    pinStyle: DISRUPTION_PIN,
    station: { stopId, name, lat, lng },
    sourceName,
    disruptions: currentDisruptions.filter((disruption) =>
      disruption.stops.some((stop) => stop.stopId === stopId),
    ),
  }));
}

export function createMatchItem(match: EndpointMatch): MapItem {
  if (match.kind === 'stop') return createStationItem(match, match.lines);
  const { name, lat, lng, category } = match;
  const pinStyle = category ? getPlacePinStyle(category) : ADDRESS_PIN;
  return { kind: 'match', id: `match ${lat},${lng}`, name, lat, lng, pinStyle, match };
}

/** The items inside `bounds`, nearest to its centre first. */
export function getItemsInView(items: MapItem[], bounds: Bounds): MapItem[] {
  const centre = getBoundsCentre(bounds);
  return items
    .filter((item) => isInBounds(item, bounds))
    .map((item) => ({ item, distanceMeters: getDistanceMeters(centre, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ item }) => item);
}
