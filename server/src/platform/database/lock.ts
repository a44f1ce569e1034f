import { BINDING, type Db } from './handle';
import { toSqlName } from './names';
import type { CompanyTables } from './tables';

type TableWithIds = {
  [Name in keyof CompanyTables]: 'id' extends keyof CompanyTables[Name] ? Name : never;
}[keyof CompanyTables];

/**
 * Makes other transactions that lock these rows wait until this one ends. Take it before checking
 * a rule that spans rows. SQLite has one writer at a time, so there it is already true.
 */
export async function lockRows(db: Db, table: TableWithIds, ids: string[]) {
  const { engine, connection, companyId } = db[BINDING];
  if (engine.name === 'sqlite') return;
  await connection.run({
    sql: `select 1 from ${toSqlName(table)}
          where ${table === 'companies' ? 'id' : 'company_id'} = $1 and id = any($2)
          order by id for no key update`,
    parameters: [companyId, ids],
    reused: true,
  });
}
