import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';
import { updateSqliteStatistics } from './statistics';

test('SQLite learns how many rows a company has, beyond the size of its sample', async () => {
  const { server, company } = await setUp({ env: { DATABASE_URL: '' } });
  await server.createCompany();
  const fill = `with recursive numbers(n) as (select 1 union all select n + 1 from numbers limit 20000)
    insert into search_terms select '${company.id}', 'notes', 'word', n from numbers`;

  const { rows } = await server.app().database.engine.transaction(async (connection) => {
    await connection.script(`delete from search_terms; ${fill}`);
    await updateSqliteStatistics(connection);
    const sql = "select stat from sqlite_stat1 where idx = 'search_terms'";
    return connection.run({ sql, parameters: [] });
  });
  const [total, perCompany] = rows[0].stat.split(' ').map(Number);
  expect([total, perCompany]).toEqual([20_000, 10_000]);
});
