import { createReadStream } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase, type Database } from '../database/database';
import type { UnscopedDb } from '../database/handle';
import { copyRows, countRows } from '../database/whole-company';
import { OperatorError } from '../errors';
import { storedNames, type MediaStore } from '../media';
import { entryOf, writeArchive } from './archive';
import { inScratchFolder, mediaEntry, STORE_ENTRY, type Progress } from './layout';

/** An upload that was cut short leaves a row with no file, so a few may be missing. */
const MISSING_FILES_TOLERATED = 20;

interface BackupRequest {
  database: Database;
  media: MediaStore;
  file: string;
  /** Left out, the backup is of the whole server. */
  companyId?: string;
  progress: Progress;
}

/** Writes the store as it was at one moment, with its media. The server may be running. */
export function backUp(request: BackupRequest) {
  const { database, media, file, progress } = request;

  return inScratchFolder(async (dataDir) => {
    const copy = await openDatabase({ kind: 'sqlite', dataDir }, () => {});
    const { companies, rows, stored } = await database
      .snapshot((from) => copy.load((to) => copyStore(from, to, request)))
      .finally(() => copy.close());
    const summary = { companies, rows, files: 0, missingFiles: 0 };

    async function* entries() {
      const store = join(dataDir, STORE_ENTRY);
      yield { name: STORE_ENTRY, size: (await stat(store)).size, content: createReadStream(store) };

      const advance = progress('Copying files', stored.length);
      for (const { companyId, name } of stored) {
        const bytes = await media.get(companyId, name);
        if (bytes) yield entryOf(mediaEntry(companyId, name), bytes);
        summary[bytes ? 'files' : 'missingFiles'] += 1;
        advance(1);
      }
      if (summary.missingFiles > Math.max(summary.files, MISSING_FILES_TOLERATED)) {
        throw new OperatorError(
          "Most files are missing. Use the server's DATA_DIR and S3 settings",
        );
      }
    }

    // Only a finished backup ever has the name that was asked for.
    const partial = `${file}.partial`;
    try {
      await writeArchive(partial, entries());
      await rename(partial, file);
    } finally {
      await rm(partial, { force: true });
    }
    return summary;
  });
}

async function copyStore(from: UnscopedDb, to: UnscopedDb, { companyId, progress }: BackupRequest) {
  const all = await from.selectFrom('companies').select(['id', 'code']).orderBy('code').execute();
  const companies = all.filter(({ id }) => !companyId || id === companyId);
  if (companies.length === 0) {
    throw new OperatorError("There is no company. Use the server's DATA_DIR or DATABASE_URL");
  }

  const ids = companies.map(({ id }) => id);
  const rows = await countRows(from, ids);
  const advance = progress('Copying rows', rows);
  for (const id of ids) await copyRows({ from, to }, id, advance);

  // One company's backup may be handed to that company, so it holds none of the server's secrets.
  if (!companyId) {
    const settings = await from.selectFrom('settings').selectAll().execute();
    await to.insertInto('settings').values(settings).execute();
  }

  const media = await to.selectFrom('media').select(['companyId', 'key', 'kind']).execute();
  const stored = media.flatMap((row) =>
    storedNames(row).map((name) => ({ companyId: row.companyId, name })),
  );
  return { companies, rows, stored };
}
