import type { Database } from './database/database';
import { eraseRows } from './database/whole-company';
import type { MediaStore } from './media';

/** The company's own row goes last, so that after a failure it is still there to be erased again. */
export async function eraseCompany(database: Database, media: MediaStore, companyId: string) {
  for await (const { name } of media.list(companyId)) await media.remove(companyId, name);
  await eraseRows(database, companyId);
}
