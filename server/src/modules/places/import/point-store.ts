import type { Point } from '../../../lib/geo.ts';

const INITIAL_CAPACITY = 1024;
/** OpenStreetMap coordinates have 7 decimals, so they fit into 32-bit integers. */
const COORDINATE_SCALE = 1e7;

/** Points by ascending id, in 16 bytes each: a Map cannot hold Berlin's millions of nodes in 1 GB. */
export class PointStore {
  private ids = new Float64Array(INITIAL_CAPACITY);
  private coordinates = new Int32Array(2 * INITIAL_CAPACITY);
  private size = 0;

  /** `id` must exceed every id added before. */
  add(id: number, { lat, lng }: Point): void {
    if (this.size === this.ids.length) this.doubleCapacity();
    this.ids[this.size] = id;
    this.coordinates[2 * this.size] = Math.round(lat * COORDINATE_SCALE);
    this.coordinates[2 * this.size + 1] = Math.round(lng * COORDINATE_SCALE);
    this.size += 1;
  }

  /** The points of those `ids` that were added; an extract omits what lies beyond its edge. */
  getPoints(ids: number[]): Point[] {
    return ids
      .map((id) => this.findIndex(id))
      .filter((index) => index !== undefined)
      .map((index) => ({
        lat: Number(this.coordinates[2 * index]) / COORDINATE_SCALE,
        lng: Number(this.coordinates[2 * index + 1]) / COORDINATE_SCALE,
      }));
  }

  private findIndex(id: number): number | undefined {
    let low = 0;
    let high = this.size;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const middleId = Number(this.ids[middle]);
      if (middleId === id) return middle;
      if (middleId < id) low = middle + 1;
      else high = middle;
    }
    return undefined;
  }

  private doubleCapacity(): void {
    const { ids, coordinates } = this;
    this.ids = new Float64Array(2 * ids.length);
    this.ids.set(ids);
    this.coordinates = new Int32Array(2 * coordinates.length);
    this.coordinates.set(coordinates);
  }
}
