import { existsSync, renameSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { chunk } from 'es-toolkit';
import { copyBetween, type Copying } from '../database/copy-rows';
import { openDatabase, type Database } from '../database/database';
import { countRows } from '../database/whole-company';
import { OperatorError } from '../errors';
import { storedNames, type MediaStore } from '../media';
import { syncFolder } from '../sync-folder';
import { entryOf, readInChunks, writeArchive } from './archive';
import {
  FILES_AT_ONCE,
  inScratchFolder,
  LOST_ENTRY,
  mediaEntry,
  STORE_ENTRY,
  type Progress,
} from './layout';

interface BackupRequest {
  database: Database;
  media: MediaStore;
  file: string;
  /** Left out, the backup is of the whole server. */
  companyId?: string;
  progress: Progress;
}

interface StoredFile {
  companyId: string;
  key: string;
  name: string;
}

/** Writes the store as it was at one moment, with its media. The server may be running. */
export async function backUp(request: BackupRequest) {
  const { file } = request;
  const folder = dirname(file);
  if (!existsSync(folder)) throw new OperatorError(`There is no folder ${folder}`);
  requireUnused(file);

  // Only a finished backup ever has the name that was asked for.
  return inScratchFolder(folder, async (beside) => {
    const partial = join(beside, 'partial');
    const summary = await inScratchFolder(tmpdir(), (dataDir) => write(partial, dataDir, request));
    requireUnused(file);
    renameSync(partial, file);
    await syncFolder(folder);
    return summary;
  });
}

function requireUnused(file: string) {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name`);
}

async function write(archive: string, dataDir: string, request: BackupRequest) {
  const { database, media, progress } = request;
  const copy = await openDatabase({ kind: 'sqlite', dataDir }, () => {});
  const { companies, rows, stored } = await copyBetween(database, copy, (copying) =>
    copyStore(copying, request),
  ).finally(() => copy.close());
  const summary = { companies, rows, files: 0, lost: [] as string[] };

  async function* entries() {
    const store = join(dataDir, STORE_ENTRY);
    const { size } = await stat(store);
    const content = reporting(readInChunks(store), progress('Packing rows, in bytes', size));
    yield { name: STORE_ENTRY, size, content };

    const advance = progress('Copying files', stored.length);
    const read = async (file: StoredFile) =>
      [file, await media.get(file.companyId, file.name)] as const;
    for (const some of chunk(stored, FILES_AT_ONCE)) {
      for (const [file, bytes] of await Promise.all(some.map(read))) {
        const name = mediaEntry(file.companyId, file.name);
        if (bytes) {
          yield entryOf(name, bytes);
          summary.files += 1;
        } else if (await isStillListed(database, file)) summary.lost.push(name);
        advance(1);
      }
    }
    if (summary.lost.length > 0) yield entryOf(LOST_ENTRY, Buffer.from(summary.lost.join('\n')));
  }

  await writeArchive(archive, entries());
  return summary;
}

async function* reporting(chunks: AsyncIterable<Buffer>, advance: (bytes: number) => void) {
  for await (const bytes of chunks) {
    yield bytes;
    advance(bytes.length);
  }
}

/** A file whose row has gone too was removed on purpose, while this backup ran. */
async function isStillListed(database: Database, { companyId, key }: StoredFile) {
  const listed = database.forCompany(companyId).selectFrom('media').select('key');
  return (await listed.where('key', '=', key).executeTakeFirst()) !== undefined;
}

async function copyStore({ from, to, copyRows }: Copying, { companyId, progress }: BackupRequest) {
  const all = await from.selectFrom('companies').select(['id', 'code']).orderBy('code').execute();
  const companies = all.filter(({ id }) => !companyId || id === companyId);
  if (companies.length === 0) {
    throw new OperatorError("There is no company. Use the server's DATA_DIR or DATABASE_URL");
  }

  const ids = companies.map(({ id }) => id);
  const rows = await countRows(from, ids);
  await copyRows(ids, progress('Copying rows', rows));

  // One company's backup may be handed to that company, so it holds none of the server's secrets.
  if (!companyId) {
    const settings = await from.selectFrom('settings').selectAll().execute();
    await to.insertInto('settings').values(settings).execute();
  }

  const media = await to.selectFrom('media').select(['companyId', 'key', 'kind']).execute();
  const stored = media.flatMap((row) => storedNames(row).map((name) => ({ ...row, name })));
  return { companies, rows, stored };
}
