import { createWriteStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { openDatabase, type Database } from '../database/database';
import { OperatorError } from '../errors';
import { bytesOf, damaged, readArchive } from './archive';
import { inScratchFolder, LOST_ENTRY, readMediaEntry, STORE_ENTRY, type Progress } from './layout';

export interface Backup {
  file: string;
  /** Its rows, brought up to this version. */
  store: Database;
  companies: { id: string; code: string; name: string; files: number }[];
  /** The files that the media store had lost when this backup was made. */
  lost: string[];
}

/** Reads and checks all of a backup, and only then lends it out. */
export function withBackup<Result>(
  file: string,
  progress: Progress,
  work: (backup: Backup) => Promise<Result>,
) {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}`);

  return inScratchFolder(tmpdir(), async (dataDir) => {
    const { fileCounts, lost } = await unpackStore(file, join(dataDir, STORE_ENTRY), progress);
    const store = await openDatabase({ kind: 'sqlite', dataDir }, () => {});
    try {
      await checkStore(file, store);
      const companies = await store.unscoped
        .selectFrom('companies')
        .select(['id', 'code', 'name'])
        .orderBy('code')
        .execute();
      const counted = companies.map((one) => ({ ...one, files: fileCounts.get(one.id) ?? 0 }));
      return await work({ file, store, companies: counted, lost });
    } finally {
      await store.close();
    }
  });
}

async function unpackStore(file: string, storeFile: string, progress: Progress) {
  const fileCounts = new Map<string, number>();
  let lost: string[] = [];
  const advance = progress('Checking bytes', (await stat(file)).size);

  await readArchive(file, advance, async ({ name, content }) => {
    if (name === STORE_ENTRY) return pipeline(content, createWriteStream(storeFile));
    if (name === LOST_ENTRY) {
      lost = (await bytesOf(content)).toString().split('\n');
      return;
    }
    const { companyId } = readMediaEntry(name) ?? {};
    if (!companyId) throw damaged(file, `it holds ${JSON.stringify(name)}`);
    fileCounts.set(companyId, (fileCounts.get(companyId) ?? 0) + 1);
  });
  if (!existsSync(storeFile)) throw damaged(file, 'it holds no store');
  return { fileCounts, lost };
}

async function checkStore(file: string, { engine }: Database) {
  const faults = `select 1 from pragma_quick_check where quick_check <> 'ok'
    union all select 1 from pragma_foreign_key_check limit 1`;
  const { rows } = await engine.reader.run({ sql: faults, parameters: [] });
  if (rows.length > 0) throw damaged(file, 'its rows do not fit together');
}
