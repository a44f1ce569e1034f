import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { plainFileName } from './plain-file-name';

// Downloaded media. The system empties the cache when space runs short; kept copies outlast that.
const cached = () => new Directory(Paths.cache, 'media');
const kept = () => new Directory(Paths.document, 'media');
const shared = () => new Directory(Paths.cache, 'shared');

const placesOf = (name: string) => [new File(kept(), name), new File(cached(), name)];

export const canKeepCopies: boolean = true;

/** An address from which the copy can be shown. */
export function findCopy(name: string): string | undefined {
  return placesOf(name).find((file) => file.exists)?.uri;
}

/** Writing can break off, so a file gets its name only once it is whole. */
async function writeWhole(folder: Directory, name: string, write: (to: File) => Promise<unknown>) {
  folder.create({ idempotent: true });
  const [partial, whole] = [new File(folder, `${name}.partial`), new File(folder, name)];
  await write(partial);
  await partial.move(whole, { overwrite: true });
  return whole.uri;
}

export function downloadCopy(name: string, url: string): Promise<string> {
  return writeWhole(cached(), name, (to) => File.downloadFileAsync(url, to, { idempotent: true }));
}

/** Makes a downloaded copy last until it is removed. */
export async function keepCopy(name: string) {
  if (new File(kept(), name).exists) return;
  await writeWhole(kept(), name, (to) => new File(cached(), name).copy(to, { overwrite: true }));
}

export function removeCopies(names: string[]) {
  for (const place of [...names.flatMap(placesOf), shared()]) if (place.exists) place.delete();
}

/** All but those that are kept. */
export function removeCachedCopies() {
  for (const folder of [cached(), shared()]) if (folder.exists) folder.delete();
}

export function removeAllCopies() {
  removeCachedCopies();
  if (kept().exists) kept().delete();
}

/** Hands a copy to the person, under its real name, to open or save with another app. */
export async function offerCopy(uri: string, fileName: string) {
  shared().create({ idempotent: true });
  const named = new File(shared(), plainFileName(fileName));
  await new File(uri).copy(named, { overwrite: true });
  await shareAsync(named.uri);
}
