import { open, type FileHandle } from 'node:fs/promises';
import { pipeline, type TransformCallback } from 'node:stream';

import { OSMTransform } from 'osm-pbf-parser-node';

export type Tags = Record<string, string | undefined>;
type Member = { type: string; ref: number; role: string };

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
);

/** The type of the first block, which follows its 4-byte length and a 2-byte field header. */
const SIGNATURE = 'OSMHeader';
const SIGNATURE_OFFSET = 6;

/** OSMTransform throws on a corrupt block, which a stream turns into an uncaught exception. */
class BlockParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

async function assertSignature(file: FileHandle, path: string): Promise<void> {
  const { buffer } = await file.read({
    buffer: Buffer.alloc(SIGNATURE.length),
    position: SIGNATURE_OFFSET,
  });
  if (buffer.toString() !== SIGNATURE) {
    throw new Error(`${path} is not an OpenStreetMap extract in the .osm.pbf format.`);
  }
}

/** Streams the file block by block, and reports the fraction of its bytes that has been read. */
export async function* readElements(
  path: string,
  onProgress: (fraction: number) => void,
): AsyncGenerator<OsmElement[]> {
  const file = await open(path);
  try {
    const stats = await file.stat();
    if (!stats.isFile()) throw new Error(`${path} is not a file.`);
    if (stats.size === 0) throw new Error(`${path} is empty.`);
    await assertSignature(file, path);

    const bytes = file.createReadStream({ start: 0 });
    // A failure of either stream surfaces through the iterator, so the callback is unused.
    const blocks = pipeline(bytes, new BlockParser({}, { highWaterMark: 1 }), () => undefined);
    try {
      for await (const block of blocks as AsyncIterable<object[]>) {
        yield block.filter((element): element is OsmElement => 'type' in element);
        onProgress(bytes.bytesRead / stats.size);
      }
    } catch (cause) {
      throw new Error(`${path} is truncated or corrupt: download it again.`, { cause });
    }
  } finally {
    await file.close();
  }
}
