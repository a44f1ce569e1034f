import { invalid } from '#platform/errors';

const PNG_START = Buffer.from('\x89PNG\r\n', 'latin1');
const MOST_PIXELS = 8_000_000;
const KEPT_SIZE = { width: 480, height: 200 };
/** A stray dot is smaller than this both ways. */
const LEAST_STROKE = 24;

/** The drawing in grey on white, cropped to its ink. An empty one is refused. */
export async function readSignature(dataUrl: string) {
  const bytes = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  const isPng = bytes.subarray(0, PNG_START.length).equals(PNG_START);
  const drawn = isPng && (await cropToInk(bytes).catch(() => null));
  if (!drawn || Math.max(drawn.width, drawn.height) < LEAST_STROKE || !drawn.hasInk) {
    throw invalid('signature', 'Draw your signature');
  }
  const { default: sharp } = await import('sharp');
  const kept = await sharp(drawn.data)
    .resize({ ...KEPT_SIZE, fit: 'inside', withoutEnlargement: true })
    .toColourspace('b-w')
    .png()
    .toBuffer();
  return `data:image/png;base64,${kept.toString('base64')}`;
}

async function cropToInk(bytes: Buffer) {
  const { default: sharp } = await import('sharp');
  const onWhite = await sharp(bytes, { limitInputPixels: MOST_PIXELS })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
  const { channels } = await sharp(onWhite).stats();
  const hasInk = channels.some(({ min, max }) => max - min > 64);
  const { data, info } = await sharp(onWhite)
    .trim({ background: 'white' })
    .toBuffer({ resolveWithObject: true });
  return { data, hasInk, width: info.width, height: info.height };
}
