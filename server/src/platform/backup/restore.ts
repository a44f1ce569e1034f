import { stat } from 'node:fs/promises';
import type { Database } from '../database/database';
import type { UnscopedDb } from '../database/handle';
import { copyRows, countRows, deleteRows } from '../database/whole-company';
import { eraseMedia } from '../erase-company';
import { OperatorError } from '../errors';
import type { MediaStore } from '../media';
import { bytesOf, readArchive } from './archive';
import { readMediaEntry, type Progress } from './layout';
import type { Backup } from './open-backup';

interface RestoreRequest {
  database: Database;
  media: MediaStore;
  /** Which of the backup's companies to restore. */
  companies: Backup['companies'];
  /** Whether those that are here already may be overwritten. */
  replace: boolean;
  progress: Progress;
}

/** Stores all of the companies or none. Their files go first, since no row may lack its file. */
export async function restore(backup: Backup, request: RestoreRequest) {
  const { database, media, companies, progress } = request;
  const ids = companies.map(({ id }) => id);
  const from = backup.store.unscoped;
  await companiesInTheWay(database.unscoped, request);

  const advanceBytes = progress('Restoring files, in bytes read', (await stat(backup.file)).size);
  await readArchive(backup.file, advanceBytes, async ({ name, content }) => {
    const file = readMediaEntry(name);
    if (file && ids.includes(file.companyId)) {
      await media.put(file.companyId, file.name, await bytesOf(content));
    }
  });

  const rows = await countRows(from, ids);
  const advanceRows = progress('Restoring rows', rows);
  const { replaced, tookSecrets } = await database.load(async (to) => {
    const replaced = await companiesInTheWay(to, request);
    for (const { id } of replaced) await deleteRows(to, id);
    const tookSecrets = ids.length === backup.companies.length && (await takeSecrets(from, to));
    for (const id of ids) await copyRows({ from, to }, id, advanceRows);
    return { replaced, tookSecrets };
  });

  for (const { id } of replaced) if (!ids.includes(id)) await eraseMedia(media, id);
  return { rows, needsRestart: tookSecrets || replaced.length > 0 };
}

async function companiesInTheWay(db: UnscopedDb, { companies, replace }: RestoreRequest) {
  const present = await db.selectFrom('companies').select(['id', 'code']).orderBy('code').execute();
  const inTheWay = present.filter((one) =>
    companies.some(({ id, code }) => one.id === id || one.code === code),
  );
  if (inTheWay.length === 0 || replace) return inTheWay;
  const codes = inTheWay.map(({ code }) => code).join(', ');
  throw new OperatorError(
    `This server already has ${codes}. Nothing was changed. Add --replace to overwrite it`,
  );
}

/** A server with no other company becomes the one that was backed up, so people stay signed in. */
async function takeSecrets(from: UnscopedDb, to: UnscopedDb) {
  const settings = await from.selectFrom('settings').selectAll().execute();
  const other = await to.selectFrom('companies').select('id').executeTakeFirst();
  if (other || settings.length === 0) return false;
  await to.deleteFrom('settings').execute();
  await to.insertInto('settings').values(settings).execute();
  return true;
}
