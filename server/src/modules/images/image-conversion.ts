import sharp, { type Sharp } from 'sharp';

export const MAX_IMAGE_BYTES = 15_000_000;
const MAX_IMAGE_PIXELS = 50_000_000;
const SUPPORTED_FORMATS = ['svg', 'jpeg', 'png'];

/** Rendered from a buffer, an SVG cannot load these references: they would be left blank. */
const EXTERNAL_REFERENCE = /<(?:image|use|feImage|\w+:include)\b[^<>]*href\s*=\s*["'](?!#|data:)/;

/** Part of each stored image's name, so that a change here converts all images again. */
export const CONVERSION_SETTINGS = {
  autoOrient: true,
  maxHeightPerWidth: 2,
  // Lossy WebP halves the colour resolution, which blurs the edges of flat artwork.
  vector: { resize: { fit: 'inside' }, webp: { lossless: true } },
  raster: { resize: { fit: 'inside', withoutEnlargement: true }, webp: { quality: 82 } },
} as const;

function openImage(bytes: Buffer): Sharp {
  return sharp(bytes, {
    autoOrient: CONVERSION_SETTINGS.autoOrient,
    limitInputPixels: MAX_IMAGE_PIXELS,
  });
}

/** Decodes the image, and returns why it cannot be published, if so. */
export async function findImageProblem(bytes: Buffer): Promise<string | undefined> {
  const expectation = `expected an intact SVG, JPEG or PNG of at most ${MAX_IMAGE_PIXELS / 1e6} megapixels`;
  try {
    const { format } = await openImage(bytes).metadata();
    if (!SUPPORTED_FORMATS.includes(format)) return `${expectation}, found ${format}`;
    if (format === 'svg' && EXTERNAL_REFERENCE.test(bytes.toString())) {
      return 'expected a self-contained SVG, found a reference to another file: embed it';
    }
    await openImage(bytes).resize(8, 8).raw().toBuffer();
    return undefined;
  } catch (error) {
    return `${expectation} (${String(error).split('\n')[0]})`;
  }
}

/** sharp drops all metadata, including the GPS position of a photo. */
export async function convertToWebp(bytes: Buffer, width: number): Promise<Buffer> {
  const isVector = (await openImage(bytes).metadata()).format === 'svg';
  const { resize, webp } = isVector ? CONVERSION_SETTINGS.vector : CONVERSION_SETTINGS.raster;
  return openImage(bytes)
    .resize({ width, height: CONVERSION_SETTINGS.maxHeightPerWidth * width, ...resize })
    .webp(webp)
    .toBuffer();
}
