import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { images } from '../../src/db/schema/images.ts';
import { CONVERSION_SETTINGS, convertToWebp } from '../../src/modules/images/image-conversion.ts';
import { createItem, useTestFeed, writeFiles } from '../support/test-content.ts';

const { database, app, getJson, publish, getItem } = useTestFeed();

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="6" height="4">${content}</svg>`;
}

function createPhoto(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

async function publishImage(name: string, content: string | Buffer) {
  await publish({ ...createItem('news/a', { images: `[${name}]` }), [`images/${name}`]: content });
  return (await getItem('a')).images[0];
}

async function download(url: string): Promise<Buffer> {
  return Buffer.from(await (await app.request(url)).arrayBuffer());
}

it('converts an SVG to WebP in a full size and a thumbnail', async () => {
  const { url, thumbnailUrl } = await publishImage('a.svg', createSvg(''));

  const full = await sharp(await download(url)).metadata();
  const thumbnail = await sharp(await download(thumbnailUrl)).metadata();

  expect([full.format, full.width, thumbnail.format, thumbnail.width]).toEqual([
    'webp',
    1200,
    'webp',
    480,
  ]);
});

it('keeps the edges of an enlarged SVG sharp', async () => {
  const svg = createSvg(
    '<rect width="6" height="4" fill="blue"/><rect width="3" height="4" fill="red"/>',
  );
  const { url } = await publishImage('a.svg', svg);

  const edge = sharp(await download(url)).extract({ left: 599, top: 0, width: 2, height: 1 });

  expect([...(await edge.removeAlpha().raw().toBuffer())]).toEqual([255, 0, 0, 0, 0, 255]);
});

it('serves an image with immutable caching', async () => {
  const { url } = await publishImage('a.png', await createPhoto(20, 10).png().toBuffer());

  const { headers } = await app.request(url);

  expect(headers.get('Cache-Control')).toContain('immutable');
});

it('turns a photo upright and strips its metadata', async () => {
  const photo = createPhoto(40, 20)
    .withExif({ IFD0: { Artist: 'Someone' } })
    .withMetadata({ orientation: 6 });
  const { url } = await publishImage('a.jpg', await photo.jpeg().toBuffer());

  const { width, height, exif } = await sharp(await download(url)).metadata();

  expect([width, height, exif]).toEqual([20, 40, undefined]);
});

it('gives a changed image a new URL', async () => {
  const first = await publishImage('a.svg', createSvg('<circle r="1"/>'));
  const second = await publishImage('a.svg', createSvg('<circle r="2"/>'));

  expect(second.url).not.toBe(first.url);
});

it('gives an image a new URL when the conversion settings change', async () => {
  const photo = await createPhoto(20, 10).png().toBuffer();
  const first = await publishImage('a.png', photo);
  const spy = vi.spyOn(CONVERSION_SETTINGS.raster.webp, 'quality', 'get').mockReturnValue(50);
  onTestFinished(() => spy.mockRestore());

  const second = await publishImage('a.png', photo);

  expect(second.url).not.toBe(first.url);
});

it('finds an image whose file name has decomposed umlauts', async () => {
  const { url } = await publishImage('köpenick.svg'.normalize('NFD'), createSvg(''));

  expect((await app.request(url)).status).toBe(200);
});

describe('publishing', () => {
  function createIllustratedItem(id: string, radius: number) {
    return {
      ...createItem(`news/${id}`, { images: '[a.svg]' }),
      'images/a.svg': createSvg(`<circle r="${radius}"/>`),
    };
  }

  async function getStatuses({ url, thumbnailUrl }): Promise<number[]> {
    return [(await app.request(url)).status, (await app.request(thumbnailUrl)).status];
  }

  it('deletes an image that no item refers to any more', async () => {
    const image = await publishImage('a.svg', createSvg(''));

    await publish(createItem('news/a'));

    expect(await getStatuses(image)).toEqual([404, 404]);
  });

  it('keeps an image that only another origin refers to', async () => {
    await publish(createIllustratedItem('sample', 1), { origin: 'samples' });

    await publish(createItem('news/a'));

    expect(await getStatuses((await getItem('sample')).images[0])).toEqual([200, 200]);
  });

  it('keeps the images of concurrent runs', async () => {
    const ids = ['a', 'b', 'c', 'd'];

    await Promise.all(
      ids.map((id, index) => publish(createIllustratedItem(id, index + 10), { origin: id })),
    );

    expect(await database.$count(images)).toBe(2 * ids.length);
  });
});

it('does not convert an unchanged image again', async () => {
  await publishImage('a.svg', createSvg('<circle r="3"/>'));
  await database.update(images).set({ bytes: Buffer.from('stored earlier') });

  const { url } = await publishImage('a.svg', createSvg('<circle r="3"/>'));

  expect((await download(url)).toString()).toBe('stored earlier');
});

it('sends the credit and the alternative text of the language', async () => {
  const reference = '[{ file: a.svg, credit: Studio, alt: { en: A gate, de: Ein Tor } }]';
  await publish({ ...createItem('news/a', { images: reference }), 'images/a.svg': createSvg('') });

  expect((await getItem('a')).images).toMatchObject([{ credit: 'Studio', alt: 'A gate' }]);
});

it('does not load a file that an SVG refers to', async () => {
  const directory = writeFiles({ 'red.png': await createPhoto(6, 4).png().toBuffer() });
  const href = pathToFileURL(join(directory, 'red.png'));
  const svg = createSvg(
    `<rect width="6" height="4" fill="blue"/><image width="6" height="4" href="${href}"/>`,
  );

  const { channels } = await sharp(await convertToWebp(Buffer.from(svg), 60)).stats();

  expect(channels[0].max).toBe(0);
});

it.each([
  [
    'an SVG that refers to a file',
    async () => createSvg('<image href="red.png"/>'),
    'a self-contained SVG',
  ],
  ['a file that is no image', async () => 'text', 'an intact SVG, JPEG or PNG'],
  ['a GIF', () => createPhoto(2, 2).gif().toBuffer(), 'an intact SVG, JPEG or PNG'],
  [
    'a truncated JPEG',
    async () => (await createPhoto(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    'an intact',
  ],
  [
    'too many pixels',
    async () => createSvg('').replace('"6" height="4"', '"9000" height="9000"'),
    'an intact',
  ],
  ['an oversized file', async () => Buffer.alloc(15_000_001), 'at most 15 MB'],
])('reports %s', async (_name, createContent, expectation) => {
  await expect(publishImage('a.png', await createContent())).rejects.toThrow(
    `images/a.png: expected ${expectation}`,
  );
});

it.each([
  ['unknown.webp', 404, 'NOT_FOUND'],
  ['%00', 400, 'INVALID_PARAMETER'],
])('answers the name %s with %i', async (name, expectedStatus, expectedCode) => {
  const { status, body } = await getJson(`/images/${name}`);

  expect([status, body.error.code]).toEqual([expectedStatus, expectedCode]);
});
