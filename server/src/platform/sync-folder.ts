import { open } from 'node:fs/promises';

/** A new name is durable only once its folder is. Windows neither needs nor allows this. */
export async function syncFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}
