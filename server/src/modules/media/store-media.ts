import type { Media, MediaKind } from '@allone/domain/media';
import type { Scope, Unattended } from '#platform/features/index';
import { newId } from '#platform/ids';
import { thumbnailName } from '#platform/media/index';
import { outageOf } from '#platform/outages';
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
 * Stores a file as that person's upload, outside any transaction. The bytes come first, so that no
 * row ever lacks its file. What a crash leaves in between is swept away later.
 */
export async function storeMedia(
  context: Unattended,
  uploaderId: string,
  { bytes, thumbnail, ...facts }: PreparedMedia,
): Promise<Media> {
  const { media } = context.services;
  const companyId = context.company.id;
  const key = newId();
  const files = new Map([[key, bytes]]);
  if (thumbnail) files.set(thumbnailName(key), thumbnail);

  async function takeBack() {
    await Promise.allSettled([...files.keys()].map((name) => media.remove(companyId, name)));
  }

  const puts = [...files].map(([name, content]) => media.put(companyId, name, content));
  await Promise.all(puts).catch(async (error: unknown) => {
    await Promise.allSettled(puts).then(takeBack);
    throw error;
  });

  const storedBytes = bytes.length + (thumbnail?.length ?? 0);
  try {
    const row = await context.write(async (change) => {
      for (const guard of uploadGuards.providers(change)) await guard(change, storedBytes);
      return change.db
        .insertInto('media')
        .values({ ...facts, key, uploaderId, size: bytes.length, storedBytes, usedAt: change.now })
        .returningAll()
        .executeTakeFirstOrThrow();
    });
    return presentMedia(row);
  } catch (error) {
    // A database that gave no answer may still have stored the row.
    if (outageOf(error) !== 'unreachable') await takeBack();
    throw error;
  }
}

/** The stored bytes, or null if they are gone. Call it outside any transaction. */
export function readMedia({ services, company }: Scope, key: string) {
  return services.media.get(company.id, key);
}
