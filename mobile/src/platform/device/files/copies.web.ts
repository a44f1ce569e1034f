// A browser may be shared, so its copies last only as long as the page.
const copies = new Map<string, string>();

export const canKeepCopies = false;

export const findCopy = (name: string) => copies.get(name);

export async function downloadCopy(name: string, url: string): Promise<string> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The download failed with ${response.status}`);
  const uri = URL.createObjectURL(await response.blob());
  copies.set(name, uri);
  return uri;
}

export const keepCopy = () => Promise.resolve();

export function removeCopies(names: string[]) {
  for (const name of names) {
    URL.revokeObjectURL(copies.get(name) ?? '');
    copies.delete(name);
  }
}

export const removeCachedCopies = () => removeCopies([...copies.keys()]);

export const removeAllCopies = () => removeCachedCopies();

export function offerCopy(uri: string, fileName: string) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}
