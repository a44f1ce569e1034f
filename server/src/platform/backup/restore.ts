import { stat } from 'node:fs/promises';
import { copyBetween } from '../database/copy-rows';
import type { Database } from '../database/database';
import type { UnscopedDb } from '../database/handle';
import { countRows, deleteRows } from '../database/whole-company';
import { OperatorError } from '../errors';
import type { MediaStore } from '../media';
import { bytesOf, readArchive } from './archive';
import { FILES_AT_ONCE, readMediaEntry, type Progress } from './layout';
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
  const { database, companies, progress } = request;
  const ids = companies.map(({ id }) => id);
  await companiesToReplace(database.unscoped, request);
  await restoreFiles(backup, ids, request);

  const rows = await countRows(backup.store.unscoped, ids);
  const advance = progress('Restoring rows', rows);
  return copyBetween(backup.store, database, async ({ from, to, copyRows }) => {
    const replaced = await companiesToReplace(to, request);
    for (const { id } of replaced) await deleteRows(to, id);
    const tookSecrets = ids.length === backup.companies.length && (await takeSecrets(from, to));
    await copyRows(ids, advance);
    return { rows, needsRestart: tookSecrets || replaced.length > 0 };
  });
}

async function restoreFiles(backup: Backup, ids: string[], { media, progress }: RestoreRequest) {
  const waiting: (() => Promise<void>)[] = [];
  const putWaiting = () => Promise.all(waiting.splice(0).map((put) => put()));

  const advance = progress('Restoring files, in bytes read', (await stat(backup.file)).size);
  await readArchive(backup.file, advance, async ({ name, content }) => {
    const file = readMediaEntry(name);
    if (!file || !ids.includes(file.companyId)) return;
    const bytes = await bytesOf(content);
    waiting.push(() => media.put(file.companyId, file.name, bytes));
    if (waiting.length === FILES_AT_ONCE) await putWaiting();
  });
  await putWaiting();
}

async function companiesToReplace(db: UnscopedDb, { companies, replace }: RestoreRequest) {
  const present = await db.selectFrom('companies').select(['id', 'code']).orderBy('code').execute();
  const isRestored = (one: { id: string }) => companies.some(({ id }) => id === one.id);

  const namesake = present.find(
    (one) => !isRestored(one) && companies.some(({ code }) => code === one.code),
  );
  if (namesake) {
    throw new OperatorError(
      `The code ${namesake.code} belongs to a different company on this server. Nothing was changed. Delete that one first, or restore elsewhere`,
    );
  }

  const replaced = present.filter(isRestored);
  if (replaced.length === 0 || replace) return replaced;
  const codes = replaced.map(({ code }) => code).join(', ');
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
