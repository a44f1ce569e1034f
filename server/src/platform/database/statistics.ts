import type { Connection } from './engine';

const BY_COMPANY = /* sql */ `
select idx, stat, (select count(*) from companies) as companies from main.sqlite_stat1
where (select name from pragma_index_info(idx) where seqno = 0) = 'company_id'`;

const SAVE = 'update main.sqlite_stat1 set stat = ? where idx = ?';

/** Makes the table of statistics if there is none, and has the planner read it again. */
const RELOAD = 'analyze main.sqlite_schema';

/**
 * Has SQLite sample the tables that have grown. A sample of a thousand rows says that a company has
 * a thousand, and the planner would then walk through millions to save itself a sort. So that
 * figure is replaced with the true average.
 */
export async function updateSqliteStatistics(connection: Connection) {
  await connection.script(`pragma main.optimize = 0x10012; ${RELOAD}`);
  const { rows } = await connection.run({ sql: BY_COMPANY, parameters: [] });
  for (const { idx, stat, companies } of rows as IndexStatistics[]) {
    const [total, perCompany, ...rest] = stat.split(' ');
    const average = Math.floor(Number(total) / Math.max(companies, 1));
    if (average <= Number(perCompany)) continue;
    await connection.run({ sql: SAVE, parameters: [[total, average, ...rest].join(' '), idx] });
  }
  await connection.script(RELOAD);
}

interface IndexStatistics {
  idx: string;
  /** The index's rows, then how many share a value of its first column, its first two, and so on. */
  stat: string;
  companies: number;
}
