import type { Database } from './database/database';
import { deleteRows } from './database/whole-company';
import type { MediaStore } from './media';

export async function eraseMedia(media: MediaStore, companyId: string) {
  for await (const { name } of media.list(companyId)) await media.remove(companyId, name);
}

/** The files go first, so that after a failure the company is still there to be erased again. */
export async function eraseCompany(database: Database, media: MediaStore, companyId: string) {
  await eraseMedia(media, companyId);
  await database.load((db) => deleteRows(db, companyId));
}
