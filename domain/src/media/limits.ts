export const MEGABYTE = 1024 * 1024;

/** An image is re-encoded and shown. A PDF is checked and kept as it is. A file is only kept. */
export const mediaKinds = ['image', 'pdf', 'file'] as const;
export type MediaKind = (typeof mediaKinds)[number];

export const maxMegabytes: Record<MediaKind, number> = { image: 10, pdf: 50, file: 25 };

export const MAX_PDF_PAGES = 1000;

export const MAX_KEYS_PER_REQUEST = 200;

const nouns: Record<MediaKind, string> = { image: 'image', pdf: 'PDF', file: 'file' };

/** Why a file of this many bytes cannot be uploaded, or null if it can. */
export function sizeProblem(kind: MediaKind, size: number) {
  if (size <= maxMegabytes[kind] * MEGABYTE) return null;
  return `The ${nouns[kind]} is larger than ${maxMegabytes[kind]} MB`;
}
