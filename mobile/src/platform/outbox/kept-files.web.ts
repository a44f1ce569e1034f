import { del, delMany, get, keys, set } from 'idb-keyval';

import type { Upload } from '../api';
import type { KeptFile } from './types';

const prefixOf = (ownerId: string) => `outbox/${ownerId}/`;

export async function keepFile(ownerId: string, file: KeptFile, source: Upload): Promise<void> {
  await set(prefixOf(ownerId) + file.id, source);
}

export async function openFile(ownerId: string, file: KeptFile): Promise<Upload> {
  const kept = await get<Upload>(prefixOf(ownerId) + file.id);
  if (!kept) throw new Error(`The browser no longer has ${file.name}`);
  return kept;
}

export async function removeFile(ownerId: string, file: KeptFile): Promise<void> {
  await del(prefixOf(ownerId) + file.id);
}

export async function removeAllFiles(ownerId: string): Promise<void> {
  const all = await keys<string>();
  await delMany(all.filter((key) => key.startsWith(prefixOf(ownerId))));
}
