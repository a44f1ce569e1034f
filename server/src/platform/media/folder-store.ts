import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { syncFolder } from '../sync-folder';
import type { MediaStore } from './media-store';

/** Keeps media in `<dataDir>/media/<company>/`. */
export function createFolderStore(dataDir: string): MediaStore {
  const pathOf = (companyId: string, name: string) => join(dataDir, 'media', companyId, name);

  return {
    async put(companyId, name, bytes) {
      const path = pathOf(companyId, name);
      const folder = dirname(path);
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) {
        await Promise.all([syncFolder(dirname(folder)), syncFolder(dataDir)]);
      }

      const partial = `${path}.${randomUUID()}.partial`;
      try {
        await writeFile(partial, bytes, { mode: 0o600, flush: true });
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await syncFolder(folder);
    },

    get: (companyId, name) => readFile(pathOf(companyId, name)).catch(nullIfMissing),

    async stream(companyId, name) {
      const file = await open(pathOf(companyId, name)).catch(nullIfMissing);
      return file && { size: (await file.stat()).size, content: file.createReadStream() };
    },

    remove: (companyId, name) => rm(pathOf(companyId, name), { force: true }),

    async *list(companyId) {
      for (const name of (await readdir(pathOf(companyId, '')).catch(nullIfMissing)) ?? []) {
        const file = await stat(pathOf(companyId, name)).catch(nullIfMissing);
        if (file) yield { name, size: file.size, modifiedAt: file.mtimeMs };
      }
    },
  };
}

function nullIfMissing(error: NodeJS.ErrnoException) {
  if (error.code === 'ENOENT') return null;
  throw error;
}
