import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import type { OsmElement } from '../../src/modules/places/import/read-elements.ts';

// The field numbers are those of fileformat.proto and osmformat.proto:
// https://wiki.openstreetmap.org/wiki/PBF_Format

const ELEMENTS_PER_BLOCK = 8000;
const MEMBER_TYPES = ['node', 'way', 'relation'];

type GetStringIndex = (text: string) => number;

function encodeMessage(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function getTagIndexes({ tags = {} }: OsmElement, getStringIndex: GetStringIndex) {
  return Object.entries(tags).flatMap(([key, value]) =>
    value === undefined ? [] : [{ key: getStringIndex(key), value: getStringIndex(value) }],
  );
}

function encodeDenseNodes(elements: OsmElement[], getStringIndex: GetStringIndex): Uint8Array {
  const nodes = elements.filter((element) => element.type === 'node');
  const tagIndexes = nodes.flatMap((node) => [
    ...getTagIndexes(node, getStringIndex).flatMap(({ key, value }) => [key, value]),
    0,
  ]);
  return encodeMessage((pbf) => {
    pbf.writePackedSVarint(1, toDeltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, toDeltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, toDeltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    pbf.writePackedVarint(10, tagIndexes);
  });
}

function encodeWayOrRelation(element: OsmElement, getStringIndex: GetStringIndex): Uint8Array {
  const tagIndexes = getTagIndexes(element, getStringIndex);
  const keys = tagIndexes.map(({ key }) => key);
  const values = tagIndexes.map(({ value }) => value);
  return encodeMessage((pbf) => {
    pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(2, keys);
    pbf.writePackedVarint(3, values);
    if (element.type === 'way') pbf.writePackedSVarint(8, toDeltas(element.refs));
    if (element.type === 'relation') {
      const roles = element.members.map(({ role }) => getStringIndex(role));
      const types = element.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, toDeltas(element.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, types);
    }
  });
}

/** `elements` are all of one type. */
function encodePrimitiveBlock(elements: OsmElement[]): Uint8Array {
  // Index 0 terminates the tags of a dense node, so no text maps to it.
  const stringIndexes = new Map<string, number>();
  const getStringIndex: GetStringIndex = (text) => {
    const index = stringIndexes.get(text) ?? stringIndexes.size + 1;
    stringIndexes.set(text, index);
    return index;
  };
  const group = encodeMessage((pbf) => {
    if (elements[0]?.type === 'node') {
      pbf.writeBytesField(2, encodeDenseNodes(elements, getStringIndex));
      return;
    }
    for (const element of elements) {
      const field = element.type === 'way' ? 3 : 4;
      pbf.writeBytesField(field, encodeWayOrRelation(element, getStringIndex));
    }
  });
  const stringTable = encodeMessage((pbf) => {
    for (const text of ['', ...stringIndexes.keys()]) pbf.writeStringField(1, text);
  });
  return encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

export function* encodeFileBlocks(elements: Iterable<OsmElement>): Generator<Buffer> {
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  yield encodeFileBlock('OSMHeader', header);

  let batch: OsmElement[] = [];
  for (const element of elements) {
    if (batch.length === ELEMENTS_PER_BLOCK || (batch[0] && batch[0].type !== element.type)) {
      yield encodeFileBlock('OSMData', encodePrimitiveBlock(batch));
      batch = [];
    }
    batch.push(element);
  }
  if (batch.length > 0) yield encodeFileBlock('OSMData', encodePrimitiveBlock(batch));
}

export async function writeOsmPbf(path: string, elements: Iterable<OsmElement>): Promise<void> {
  await pipeline(encodeFileBlocks(elements), createWriteStream(path));
}
