import { REGION_BOUNDS } from '../../../city.ts';
import { isInsideBounds, type Point } from '../../../lib/geo.ts';
import { getBounds } from '../point-sets.ts';
import { PointStore } from './point-store.ts';
import { readElements, type OsmElement, type Tags } from './read-elements.ts';

/** A tagged element with its geometry. `id` has the form "way/42". */
export type Feature = { id: string; tags: Tags; points: Point[] };

const TYPE_ORDER = { node: 0, way: 1, relation: 2 };

function isSortedPair(previous: OsmElement, element: OsmElement): boolean {
  return previous.type === element.type
    ? previous.id < element.id
    : TYPE_ORDER[previous.type] < TYPE_ORDER[element.type];
}

/** Remembers each element's position for the ways and relations that refer to it later. */
function createGeometryResolver(): (element: OsmElement) => Point[] {
  const nodes = new PointStore();
  const waySouthWestCorners = new PointStore();
  const wayNorthEastCorners = new PointStore();

  return (element) => {
    if (element.type === 'node') {
      const point = { lat: element.lat, lng: element.lon };
      if (!isInsideBounds(point, REGION_BOUNDS)) return [];
      nodes.add(element.id, point);
      return [point];
    }
    if (element.type === 'way') {
      const points = nodes.getPoints(element.refs);
      if (points.length === 0) return [];
      const { south, west, north, east } = getBounds(points);
      waySouthWestCorners.add(element.id, { lat: south, lng: west });
      wayNorthEastCorners.add(element.id, { lat: north, lng: east });
      return points;
    }
    const getMemberIds = (type: string): number[] =>
      element.members.filter((member) => member.type === type).map(({ ref }) => ref);
    return [
      ...nodes.getPoints(getMemberIds('node')),
      ...waySouthWestCorners.getPoints(getMemberIds('way')),
      ...wayNorthEastCorners.getPoints(getMemberIds('way')),
    ];
  };
}

/** Streams the tagged elements that lie in the region. */
export async function* readFeatures(
  path: string,
  onProgress: (fraction: number) => void,
): AsyncGenerator<Feature> {
  const resolveGeometry = createGeometryResolver();
  let previous: OsmElement | undefined;

  for await (const elements of readElements(path, onProgress)) {
    for (const element of elements) {
      if (previous && !isSortedPair(previous, element)) {
        throw new Error(`${path} is not sorted by type and id: run "osmium sort" on it.`);
      }
      previous = element;
      const { type, id, tags } = element;
      const points = resolveGeometry(element);
      if (tags && points.length > 0) yield { id: `${type}/${id}`, tags, points };
    }
  }
}
