import { expect, test } from 'vitest';
import { openApp } from '#app/open-app';
import { setUp } from '#testing/vitest';
import { migrate } from './migrate';
import { migrations } from './migrations';
import { openSqlite } from './sqlite';

const later = { ...migrations, '900-later': 'alter table sites add column colour string' };

test('an upgrade that fails part of the way leaves the store as it was', async () => {
  const { server } = await setUp({ onDisk: true });
  const { engine } = server.app().database;
  await expect(
    migrate(engine, { ...later, '901-broken': 'alter table nothing' }),
  ).rejects.toThrow();
  await server.restart();
  await migrate(server.app().database.engine, later);
});

test('once a newer version has migrated the store, this one is not ready and will not start', async () => {
  const { server } = await setUp({ onDisk: true });
  const readiness = async () => (await fetch(`${server.url}/readyz`)).json();
  expect(await readiness()).toEqual({ status: 'ok' });
  await migrate(server.app().database.engine, later);
  expect(await readiness()).toEqual({ status: 'outdated' });
  await expect(openApp(server.app().config)).rejects.toThrow('written by a newer AllOne');
});

test('SQLite knows the size of an added index at once', async () => {
  const engine = openSqlite(':memory:');
  const notes = 'create table notes (text string); insert into notes values (1), (2)';
  const first = { ...migrations, '900': notes };
  await migrate(engine, first);
  await migrate(engine, { ...first, '901': 'create index notes_by_text on notes (text)' });
  const sql = "select stat from sqlite_stat1 where idx = 'notes_by_text'";
  expect((await engine.reader.run({ sql, parameters: [] })).rows).toEqual([{ stat: '2 1' }]);
  await engine.close();
});
