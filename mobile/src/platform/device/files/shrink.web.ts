import type { Upload } from '../../api';
import { JPEG_QUALITY, renamed, type PickedImage } from './types';

export async function shrink(source: Upload, longSide: number): Promise<PickedImage> {
  if ('uri' in source) throw new TypeError('A browser hands over the file itself');
  const original = await createImageBitmap(source);
  const scale = Math.min(1, longSide / Math.max(original.width, original.height));
  const width = Math.max(1, Math.round(original.width * scale));
  const height = Math.max(1, Math.round(original.height * scale));

  const png = source.type === 'image/png';
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas');
  // JPEG would turn what is transparent black.
  pen.fillStyle = png ? 'transparent' : 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(original, 0, 0, width, height);
  original.close();

  const type = png ? 'image/png' : 'image/jpeg';
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY });
  const file = new File([blob], renamed(source.name, png ? 'png' : 'jpg'), { type });
  return { file, uri: URL.createObjectURL(file), width, height, size: file.size };
}
