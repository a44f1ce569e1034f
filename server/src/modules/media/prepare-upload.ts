import { sizeProblem, type MediaKind } from '@allone/domain/media';
import { fileTypeFromBuffer } from 'file-type';
import { tooLarge } from '#platform/errors';
import type { UploadedFile } from '#platform/features/index';
import { unusableFile } from '#platform/media/index';
import { inspectPdf } from '#platform/pdf/index';
import { blankLocation } from './blank-location';
import { prepareImage } from './prepare-image';
import type { PreparedMedia } from './store-media';

const IMAGE_TYPES = ['jpeg', 'png', 'apng', 'webp', 'gif', 'avif'].map((type) => `image/${type}`);
const UNKNOWN_TYPE = 'application/octet-stream';
/** Enough for the signatures of images and PDFs, and too little to unpack an archive. */
const SIGNATURE_BYTES = 4100;

/** Judges a file by its content and never by its name. Slow, so it comes before a transaction. */
export async function prepareUpload(
  file: UploadedFile,
  expected?: MediaKind,
): Promise<PreparedMedia> {
  const { bytes } = file;
  const name = file.name.trim() || 'file';
  if (bytes.length === 0) throw unusableFile('empty_file', 'The file is empty');

  const found = await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES)).catch(() => null);
  const contentType = found?.mime ?? UNKNOWN_TYPE;
  const actual = kindOf(contentType);
  const kind = expected ?? actual;
  const problem = sizeProblem(kind, bytes.length);
  if (problem) throw tooLarge(problem);

  switch (kind) {
    case 'image':
      if (actual === 'image') return prepareImage(name, bytes);
      throw unusableFile('not_image', 'Choose a JPEG, PNG, WebP, GIF or AVIF image');
    case 'pdf':
      return { kind, name, bytes, contentType: 'application/pdf', ...(await inspectPdf(bytes)) };
    case 'file': {
      const kept = contentType.startsWith('image/') ? blankLocation(bytes, contentType) : bytes;
      return { kind, name, bytes: kept, contentType: UNKNOWN_TYPE };
    }
  }
}

function kindOf(contentType: string): MediaKind {
  if (IMAGE_TYPES.includes(contentType)) return 'image';
  return contentType === 'application/pdf' ? 'pdf' : 'file';
}
