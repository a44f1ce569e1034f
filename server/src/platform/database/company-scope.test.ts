import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';
import { companyTables } from './catalogue';
import { toSqlName } from './names';
import { prepare } from './prepare';

async function twoCompanies() {
  const { server, company } = await setUp();
  const other = await server.createCompany();
  await other.hire({ fullName: 'Stranger' });
  const write = (work) =>
    server.app().database.transaction((handles) => work(handles.forCompany(company.id)));
  return { server, company, other, db: company.db(), write };
}

const names = (rows) => rows.map((row) => row.fullName);

test('a select sees one company, whatever its conditions', async () => {
  const { db } = await twoCompanies();
  const users = db.selectFrom('users as u').select('u.fullName');
  expect(names(await users.execute())).toEqual(['Hana Reyes']);
  expect(names(await users.where(sql`1 = 0 or 1 = 1`).execute())).toEqual(['Hana Reyes']);
  expect(await db.selectFrom('companies').select('code').execute()).toEqual([{ code: 'ACME' }]);
});

test('joins, subqueries, unions and with clauses see one company', async () => {
  const { db } = await twoCompanies();
  const everyone = (query) => query.selectFrom('users').select('fullName');
  const queries = [
    db
      .selectFrom('departments')
      .innerJoin('users', (join) => join.onTrue())
      .select('fullName'),
    db
      .selectFrom('departments')
      .leftJoin('users', (join) => join.onTrue())
      .select('fullName'),
    db.selectFrom(['departments', 'users']).select('fullName'),
    db.selectFrom((query) => everyone(query).as('inner')).select('fullName'),
    db.selectNoFrom((query) => everyone(query).orderBy('fullName', 'desc').limit(1).as('fullName')),
    everyone(db).union(everyone),
    db.with('named', everyone).selectFrom('named').selectAll(),
  ];
  for (const query of queries) expect(names(await query.execute())).toEqual(['Hana Reyes']);
});

test('writes touch one company', async () => {
  const { company, other, write } = await twoCompanies();
  await write(async (db) => {
    await db.updateTable('users').set({ fullName: 'Changed' }).execute();
    await db.deleteFrom('sessions').execute();
    await db
      .insertInto('departments')
      .columns(['id', 'name', 'nameKey'])
      .expression((query) => query.selectFrom('users').select(['id', 'fullName', 'codeKey']))
      .execute();
  });
  const departments = (of) => of.db().selectFrom('departments').select('name').orderBy('name');
  expect(await departments(company).execute()).toEqual([{ name: 'Changed' }, { name: 'General' }]);
  expect(await departments(other).execute()).toEqual([{ name: 'General' }]);
  expect(names((await other.hr.call('GET /users')).items)).toEqual(['Hana Reyes', 'Stranger']);
});

test('a prepared query follows the handle that it is given', async () => {
  const { company, other } = await twoCompanies();
  const find = prepare((db, { ids }) => db.selectFrom('users').select('id').where('id', 'in', ids));
  const ids = [company.hr.id, other.hr.id];
  expect(await find(company.db(), { ids })).toEqual([{ id: company.hr.id }]);
  expect(await find(other.db(), { ids })).toEqual([{ id: other.hr.id }]);
});

test('what cannot be confined is refused', async () => {
  const { db } = await twoCompanies();
  const users = db.selectFrom('users').selectAll();
  expect(() => users.where(sql`exists (select 1 from users)`).compile()).toThrow('Raw SQL');
  expect(() => users.fullJoin('sites', 'sites.id', 'users.id').compile()).toThrow('left joins');
});

const serverTables = ['migrations', 'settings', 'throttles', 'socket_io_attachments'];

const tableLists = {
  sqlite: "select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'",
  postgres: 'select tablename as name from pg_tables where schemaname = current_schema()',
};

const keyQueries = {
  sqlite: `select 'primary' as kind, name as first from pragma_table_info(?1) where pk = 1
           union all select 'foreign', "from" from pragma_foreign_key_list(?1) where seq = 0`,
  postgres: `select case contype when 'p' then 'primary' else 'foreign' end as kind, attname as first
             from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
             where conrelid = $1::regclass and contype in ('p', 'f')`,
};

test("every table's primary and foreign keys start with the company", async () => {
  const { server } = await setUp();
  const { engine } = server.app().database;
  const listed = await engine.reader.run({ sql: tableLists[engine.name], parameters: [] });
  const tables = listed.rows.map(({ name }) => name).filter((name) => !serverTables.includes(name));
  // What the catalogue lacks, a backup would lack too.
  const catalogued = (await companyTables()).map(({ name }) => toSqlName(name));
  expect(catalogued.toSorted()).toEqual(tables.toSorted());

  for (const table of tables) {
    if (table === 'companies') continue;
    const sql = keyQueries[engine.name].replaceAll(/\?1|\$1/g, `'${table}'`);
    const { rows } = await engine.reader.run({ sql, parameters: [] });
    expect(rows, table).toContainEqual({ kind: 'primary', first: 'company_id' });
    expect(
      rows.filter(({ first }) => first !== 'company_id'),
      table,
    ).toEqual([]);
  }
});
