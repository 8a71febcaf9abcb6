// Renders the app's icon and bundled posters from their SVG sources.
// To bundle another poster, pass its name: npm run assets:render -- <name>
import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';

import sharp from 'sharp';

const ASSETS_DIRECTORY = join(import.meta.dirname, '../../assets');
const POSTER_SOURCE_DIRECTORY = join(import.meta.dirname, '../content/images');
const BRAND_COLOR = '#2747D9';

const logoPath = join(ASSETS_DIRECTORY, 'logo.svg');
await sharp(logoPath).toFile(join(ASSETS_DIRECTORY, 'logo.png'));
// The logo has the margin of an Android adaptive icon; the iOS icon is cropped closer.
await sharp(logoPath, { density: 144 })
  .extract({ left: 324, top: 324, width: 1400, height: 1400 })
  .resize(1024)
  .flatten({ background: BRAND_COLOR })
  .toFile(join(ASSETS_DIRECTORY, 'icon.png'));

const bundledFiles = await readdir(join(ASSETS_DIRECTORY, 'posters'));
for (const name of [...bundledFiles.map((file) => parse(file).name), ...process.argv.slice(2)]) {
  await sharp(join(POSTER_SOURCE_DIRECTORY, `${name}.svg`), { density: 144 })
    .webp({ lossless: true })
    .toFile(join(ASSETS_DIRECTORY, 'posters', `${name}.webp`));
}
