import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { backUp } from '#platform/backup/back-up';
import { withBackup } from '#platform/backup/open-backup';
import { restore } from '#platform/backup/restore';
import { companyRows } from './company-rows';
import { storedFiles } from './every-route';
import { temporaryFolder } from './temporary-folder';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

const progress = () => () => {};

/** A server with no company, and a store that can be backed up or restored into. */
export async function emptyServer(options?: TestServerOptions) {
  const server = await startTestServer({ onDisk: true, ...options });
  onTestFinished(() => server.close());
  return server;
}

export function backUpTo(server: TestServer, file: string, companyId?: string) {
  const { database, services } = server.app();
  return backUp({ database, media: services.media, file, companyId, progress });
}

export async function backupOf(server: TestServer, companyId?: string) {
  const file = join(await temporaryFolder(), 'backup.tar.gz');
  await backUpTo(server, file, companyId);
  return file;
}

export async function restoreInto(server: TestServer, file: string, { replace = false } = {}) {
  const { database, services } = server.app();
  await withBackup(file, progress, (backup) => {
    const { companies } = backup;
    return restore(backup, { database, media: services.media, companies, replace, progress });
  });
  await server.restart();
}

export async function contentsOf(server: TestServer, companyIds: string[]) {
  const rows = [];
  for (const id of companyIds) rows.push(...(await companyRows(server, id)));
  return { rows, files: await storedFiles(server, companyIds) };
}
