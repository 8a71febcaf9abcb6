/// <reference lib="es2024.arraybuffer" />
import type { Point } from '../../../lib/geo.ts';

/** 134 million points, several times the nodes of the region. Only used memory is committed. */
const MAX_BUFFER_BYTES = 2 ** 30;
const GROWTH_BYTES = 2 ** 20;
/** OpenStreetMap coordinates have 7 decimals, so they fit into 32-bit integers. */
const COORDINATE_SCALE = 1e7;

function createResizableBuffer(): ArrayBuffer {
  return new ArrayBuffer(0, { maxByteLength: MAX_BUFFER_BYTES });
}

/** Points by ascending id, in 16 bytes each: a Map cannot hold Berlin's millions of nodes in 1 GB. */
export class PointStore {
  private readonly ids = new Float64Array(createResizableBuffer());
  private readonly coordinates = new Int32Array(createResizableBuffer());
  private size = 0;

  /** `id` must exceed every id added before. */
  add(id: number, { lat, lng }: Point): void {
    if (this.size === this.ids.length) {
      for (const { buffer } of [this.ids, this.coordinates])
        buffer.resize(buffer.byteLength + GROWTH_BYTES);
    }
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
}
