import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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

export async function downloadCopy(name: string, url: string): Promise<string> {
  cached().create({ idempotent: true });
  // Android leaves half a file behind when a download breaks off.
  const partial = new File(cached(), `${name}.partial`);
  await File.downloadFileAsync(url, partial, { idempotent: true });
  const whole = new File(cached(), name);
  await partial.move(whole, { overwrite: true });
  return whole.uri;
}

/** Makes a downloaded copy last until it is removed. */
export async function keepCopy(name: string) {
  const place = new File(kept(), name);
  if (place.exists) return;
  kept().create({ idempotent: true });
  await new File(cached(), name).copy(place);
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
  const named = new File(shared(), fileName.replace(/^\.+|[/\\:*?"<>|#%]/g, '_'));
  await new File(uri).copy(named, { overwrite: true });
  await shareAsync(named.uri);
}
