import { getDistanceMeters, type Point } from '../../src/lib/geo.ts';
import { projectPoint } from '../../src/lib/projection.ts';
import { simplifyShape } from './shapes.ts';

const SAMPLE_SPACING_METERS = 10;
const CELL_SIZE_METERS = 18;
const MIN_SAMPLE_COUNT = 6;
const TOLERANCE_METERS = 6;
const NEIGHBOUR_OFFSETS = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => ({ x, y })));

function getCellKey(point: Point, offset = { x: 0, y: 0 }): string {
  const { x, y } = projectPoint(point);
  const column = Math.round(x / CELL_SIZE_METERS) + offset.x;
  const row = Math.round(y / CELL_SIZE_METERS) + offset.y;
  return `${column},${row}`;
}

function resampleShape(shape: Point[]): Point[] {
  return shape.flatMap((from, index) => {
    const to = shape[index + 1];
    if (!to) return [from];
    const count = Math.ceil(getDistanceMeters(from, to) / SAMPLE_SPACING_METERS);
    return Array.from({ length: count }, (_, step) => ({
      lat: from.lat + ((to.lat - from.lat) * step) / count,
      lng: from.lng + ((to.lng - from.lng) * step) / count,
    }));
  });
}

/** The sections of `shape` that are not drawn yet, each joined to the streets that it meets. */
function findNewSections(shape: Point[], drawnPointsByCell: Map<string, Point>): Point[][] {
  const sections: Point[][] = [];
  let section: Point[] = [];
  for (const point of resampleShape(shape)) {
    const drawnPoint = NEIGHBOUR_OFFSETS.map((offset) =>
      drawnPointsByCell.get(getCellKey(point, offset)),
    ).find(Boolean);
    section.push(drawnPoint ?? point);
    if (drawnPoint) {
      sections.push(section);
      section = [drawnPoint];
    }
  }
  return [...sections, section].filter((points) => points.length >= MIN_SAMPLE_COUNT);
}

/** Merges overlapping route shapes, so that each street is one simplified line. */
export function buildStreets(shapes: Point[][]): Point[][] {
  const drawnPointsByCell = new Map<string, Point>();
  return shapes.flatMap((shape) => {
    const sections = findNewSections(shape, drawnPointsByCell);
    for (const point of sections.flat()) drawnPointsByCell.set(getCellKey(point), point);
    return sections.map((section) => simplifyShape(section, TOLERANCE_METERS));
  });
}
