import { subtle } from 'node:crypto';
import { readMedia } from '#modules/media/index';
import type { Scope } from '#platform/features/index';

/** The SHA-256 of the bytes that are in the store now, or null if they are gone. */
export async function storedHash(scope: Scope, fileKey: string) {
  const bytes = await readMedia(scope, fileKey);
  return bytes && Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
}
