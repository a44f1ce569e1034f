import type { Media, MediaKind } from '@allone/domain/media';
import type { Scope, Unattended } from '#platform/features/index';
import { newId } from '#platform/ids';
import { thumbnailName } from '#platform/media/index';
import { uploadGuards } from './extension-points';
import { presentMedia } from './media-queries';

export interface PreparedMedia {
  kind: MediaKind;
  name: string;
  contentType: string;
  bytes: Buffer;
  thumbnail?: Buffer;
  width?: number;
  height?: number;
  pageCount?: number;
}

/**
 * Stores a file as that person's upload, outside any transaction. The row comes first, so a failure
 * leaves no bytes that nothing knows of, and nobody learns the key before the bytes are durable.
 */
export async function storeMedia(
  context: Unattended,
  uploaderId: string,
  { bytes, thumbnail, ...facts }: PreparedMedia,
): Promise<Media> {
  const key = newId();
  const storedBytes = bytes.length + (thumbnail?.length ?? 0);
  const row = await context.write(async (change) => {
    for (const guard of uploadGuards.providers(change)) await guard(change, storedBytes);
    return change.db
      .insertInto('media')
      .values({ ...facts, key, uploaderId, size: bytes.length, storedBytes, usedAt: change.now })
      .returningAll()
      .executeTakeFirstOrThrow();
  });

  const { media } = context.services;
  await Promise.all([
    media.put(context.company.id, key, bytes),
    thumbnail && media.put(context.company.id, thumbnailName(key), thumbnail),
  ]);
  return presentMedia(row);
}

/** The stored bytes, or null if they are gone. Call it outside any transaction. */
export function readMedia({ services, company }: Scope, key: string) {
  return services.media.get(company.id, key);
}
