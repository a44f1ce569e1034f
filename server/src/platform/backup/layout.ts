import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

// A backup holds its rows as a SQLite store, whichever engine they came from. An older backup is
// then brought up to date by the ordinary migrations.
export const STORE_ENTRY = 'allone.sqlite';

/** Only in an incomplete backup: the entries that it should have had, one a line. */
export const LOST_ENTRY = 'lost-files';

/** Each file is a round trip to a bucket or a disk sync, and is held in memory meanwhile. */
export const FILES_AT_ONCE = 8;

export const mediaEntry = (companyId: string, name: string) => `media/${companyId}/${name}`;

export function readMediaEntry(entry: string) {
  const [, companyId, name] = entry.match(/^media\/([\w-]+)\/(\w[\w.-]*)$/) ?? [];
  return companyId && name ? { companyId, name } : null;
}

/** Starts a stage of long work, and returns the function that counts what is done. */
export type Progress = (stage: string, total: number) => (done: number) => void;

/** Lends a private temporary folder, which goes even if the process is told to exit. */
export async function inScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
) {
  const folder = mkdtempSync(join(parent, 'allone-backup-'));
  const remove = () => rmSync(folder, { recursive: true, force: true });
  process.once('exit', remove);
  try {
    return await work(folder);
  } finally {
    process.off('exit', remove);
    remove();
  }
}
