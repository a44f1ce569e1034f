import { memoize } from 'es-toolkit';
import { companyTables } from '#platform/database/catalogue';
import { prepare } from '#platform/database/index';
import { toSqlName } from '#platform/database/names';
import type { TestServer } from './test-server';

export const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const readerOf = memoize((table: string) =>
  prepare((db) => db.selectFrom(table as 'companies').selectAll()),
);

/** All that is stored for one company, as sorted lines of text. */
export async function companyRows(server: Pick<TestServer, 'services'>, companyId: string) {
  const db = server.services.readerOf(companyId);
  const lines = [];
  for (const { name } of await companyTables()) {
    const rows = await readerOf(name)(db, {});
    lines.push(...rows.map((row) => `${toSqlName(name)} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}
