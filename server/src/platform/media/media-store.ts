import type { Readable } from 'node:stream';

export interface MediaStream {
  size: number;
  /** Read it to its end, or destroy it. */
  content: Readable;
}

/**
 * Where the bytes of media lie. A name is a plain file name, unique in its company. What exists,
 * and how large it is, is in the `media` table.
 */
export interface MediaStore {
  /** Resolves once the bytes would survive a power cut. Nobody ever reads half of them. */
  put(companyId: string, name: string, bytes: Uint8Array): Promise<void>;
  get(companyId: string, name: string): Promise<Buffer | null>;
  /** For a reader who may be slow, so that the file does not wait in memory. */
  stream(companyId: string, name: string): Promise<MediaStream | null>;
  /** A name that is not there is no error. */
  remove(companyId: string, name: string): Promise<void>;
  list(companyId: string): AsyncIterable<{ name: string; size: number; modifiedAt: number }>;
}

export const thumbnailName = (key: string) => `${key}.thumbnail`;

/** All that is stored for one row of the `media` table. */
export function storedNames({ key, kind }: { key: string; kind: string }) {
  return kind === 'image' ? [key, thumbnailName(key)] : [key];
}
