import { limitAsync, once } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { unusableFile } from '#platform/media/index';
import type { Bitmap } from '#platform/pdf/index';
import type { PreparedMedia } from './store-media';

/** More than a phone's camera saves, and little enough to decode in bounded memory. */
const MAX_MEGAPIXELS = 64;
const LONG_SIDE = 4096;
const THUMBNAIL_SIDE = 640;
const JPEG_QUALITY = 85;
/** Half of Node's thread pool, which sign-ins and file reads share. */
const AT_ONCE = 2;

// Loaded at first use, so that a server that sees no image never pays for it.
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  // No image comes twice, so a cache would only hold memory.
  sharp.cache(false);
  return sharp;
});

const within = (side: number) =>
  ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;

/** Decodes and encodes again, which turns the image upright and drops all but its pixels. */
export const prepareImage = limitAsync(async (name: string, bytes: Buffer) => {
  const sharp = await loadSharp();
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height, format, hasAlpha } = await image.metadata().catch(refuseDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw unusableFile('image_too_large', `The image has over ${MAX_MEGAPIXELS} megapixels`);
  }
  const output = format === 'png' || hasAlpha ? 'png' : 'jpeg';
  return encode(name, image.resize(within(LONG_SIDE)), output).catch(refuseDamaged);
}, AT_ONCE);

/** An image that the server drew itself. Without a thumbnail it is only kept, as a file is. */
export const prepareBitmap = limitAsync(
  async (name: string, bitmap: Bitmap, { thumbnail = true } = {}): Promise<PreparedMedia> => {
    const sharp = await loadSharp();
    const { pixels, ...size } = bitmap;
    const image = sharp(pixels, { raw: { ...size, channels: 4 } }).removeAlpha();
    if (thumbnail) return encode(name, image, 'jpeg');
    // Optimised coding would double the work, to save a tenth of the bytes.
    const bytes = await image.jpeg({ quality: JPEG_QUALITY, optimiseCoding: false }).toBuffer();
    return { kind: 'file', name: `${name}.jpg`, contentType: 'image/jpeg', bytes, ...size };
  },
  AT_ONCE,
);

async function encode(name: string, image: Sharp, format: 'png' | 'jpeg'): Promise<PreparedMedia> {
  const sharp = await loadSharp();
  const encoder = format === 'png' ? image.png() : image.jpeg({ quality: JPEG_QUALITY });
  const { data, info } = await encoder.toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(data).resize(within(THUMBNAIL_SIDE)).webp({ effort: 0 }).toBuffer();
  return {
    kind: 'image',
    name: `${name.replace(/\.[^.]*$/, '')}.${format === 'png' ? 'png' : 'jpg'}`,
    contentType: `image/${format}`,
    bytes: data,
    thumbnail,
    width: info.width,
    height: info.height,
  };
}

function refuseDamaged(): never {
  throw unusableFile('image_damaged', 'This image is damaged. Choose another');
}
