import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Upload } from '../../api';
import { JPEG_QUALITY, renamed, type PickedImage } from './types';

/** Encodes an image again, within that many pixels a side. This is also what converts HEIC. */
export async function shrink(source: Upload, longSide: number): Promise<PickedImage> {
  if (!('uri' in source)) throw new TypeError('A phone names its files by URI');
  const loading = ImageManipulator.manipulate(source.uri);
  const original = await loading.renderAsync();
  const scale = Math.min(1, longSide / Math.max(original.width, original.height));
  const resizing = ImageManipulator.manipulate(original);
  const scaled = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  // Given one side, iOS works out a fraction for the other, and leaves the last row half drawn.
  const smaller = await resizing
    .resize({ width: scaled(original.width), height: scaled(original.height) })
    .renderAsync();

  const png = source.type === 'image/png';
  const format = png ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await smaller.saveAsync({ format, compress: JPEG_QUALITY });
  // A photo takes 50 MB unpacked, which must not wait for the garbage collector.
  for (const holder of [loading, original, resizing, smaller]) holder.release();

  const file = { uri, name: renamed(source.name, png ? 'png' : 'jpg'), type: `image/${format}` };
  return { file, uri, width, height, size: new File(uri).size };
}
