import { toCodeName } from '#platform/database/names';
import type { TestServer } from './test-server';

const tableLists = {
  sqlite: "select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'",
  postgres: 'select tablename as name from pg_tables where schemaname = current_schema()',
};

const serverTables = ['migrations', 'settings', 'socket_io_attachments', 'throttles'];

/** Every table that belongs to companies, found by asking the database. */
export async function companyTables(server: TestServer) {
  const { engine } = server.app().database;
  const { rows } = await engine.reader.run({ sql: tableLists[engine.name], parameters: [] });
  const names = (rows as { name: string }[]).map(({ name }) => name);
  return names.filter((name) => !serverTables.includes(name)).sort();
}

/** All that is stored for one company, as sorted lines of text. */
export async function companyRows(server: TestServer, companyId: string) {
  const db = server.services.readerOf(companyId);
  const lines = [];
  for (const table of await companyTables(server)) {
    const name = toCodeName(table) as 'companies';
    const rows = await db.selectFrom(name).selectAll().execute();
    lines.push(...rows.map((row) => `${table} ${JSON.stringify(row)}`));
  }
  return lines.sort();
}
