import { groupBy, once, sortBy } from 'es-toolkit';
import { migrate } from './migrate';
import { toCodeName } from './names';
import { openSqlite } from './sqlite';

export interface CompanyTable {
  name: string;
  /** The column that holds the company's id. */
  owner: string;
  columns: { name: string; type: string }[];
  primaryKey: string[];
}

interface ColumnRow {
  table: string;
  name: string;
  type: string;
  keyPosition: number;
}

const COLUMNS = /* sql */ `
select t.name as "table", c.name, lower(c.type) as type, c.pk as key_position
from sqlite_schema t, pragma_table_info(t.name) c
where t.type = 'table'
order by t.rowid, c.cid`;

/**
 * The tables that hold companies' data, oldest first. Both engines are made by the same migrations,
 * so an empty SQLite store describes either.
 */
export const companyTables = once(async (): Promise<CompanyTable[]> => {
  const engine = openSqlite(':memory:');
  await migrate(engine);
  const { rows } = await engine.reader.run({ sql: COLUMNS, parameters: [] });
  await engine.close();

  const columns = (rows as ColumnRow[]).map((row) => ({ ...row, name: toCodeName(row.name) }));
  return Object.entries(groupBy(columns, ({ table }) => toCodeName(table)))
    .map(([name, own]) => ({
      name,
      owner: name === 'companies' ? 'id' : 'companyId',
      columns: own,
      primaryKey: sortBy(own, ['keyPosition'])
        .filter(({ keyPosition }) => keyPosition > 0)
        .map((column) => column.name),
    }))
    .filter(({ owner, columns }) => columns.some(({ name }) => name === owner));
});
