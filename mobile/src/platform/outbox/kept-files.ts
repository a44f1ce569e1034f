import { Directory, File, Paths } from 'expo-file-system';

import type { Upload } from '../api';
import type { KeptFile } from './types';

// Pickers leave files in the cache, which the system may empty. Only ids are saved, because iOS
// moves the documents folder at each update.
const folderOf = (ownerId: string) => new Directory(Paths.document, 'outbox', ownerId);
const placeOf = (ownerId: string, { id }: KeptFile) => new File(folderOf(ownerId), id);

export async function keepFile(ownerId: string, file: KeptFile, source: Upload): Promise<void> {
  if (!('uri' in source)) throw new TypeError('A phone names its files by URI');
  folderOf(ownerId).create({ intermediates: true, idempotent: true });
  await new File(source.uri).copy(placeOf(ownerId, file));
}

export async function openFile(ownerId: string, file: KeptFile): Promise<Upload> {
  return { uri: placeOf(ownerId, file).uri, name: file.name, type: file.type };
}

export async function removeFile(ownerId: string, file: KeptFile): Promise<void> {
  const place = placeOf(ownerId, file);
  if (place.exists) place.delete();
}

export async function removeAllFiles(ownerId: string): Promise<void> {
  const folder = folderOf(ownerId);
  if (folder.exists) folder.delete();
}
