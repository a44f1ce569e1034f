import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { temporaryFolder } from '#testing/temporary-folder';
import { openSqlite } from './sqlite';

async function store() {
  const file = join(await temporaryFolder(), 'store.sqlite');
  const engine = openSqlite(file);
  onTestFinished(() => engine.close());
  const write = (sql) => engine.transaction((connection) => connection.script(sql));
  const read = async (sql) => (await engine.reader.run({ sql, parameters: [] })).rows;
  await write('create table notes (body blob)');
  return { engine, file, write, read };
}

test('the reader sees only what is committed, and cannot write', async () => {
  const { engine, read } = await store();
  await engine.transaction(async (connection) => {
    await connection.script("insert into notes values ('first')");
    expect(await read('select body from notes')).toEqual([]);
  });
  await expect(read('delete from notes')).rejects.toThrow('Writing takes a transaction');
  expect(await read('select body from notes')).toEqual([{ body: 'first' }]);
});

test('a long log is copied into the main file with no further write, and starts anew', async () => {
  const { file, write, read } = await store();
  const observer = new Sqlite(file);
  onTestFinished(() => observer.close());
  const pages = () => observer.pragma('wal_checkpoint(noop)')[0];

  await write('insert into notes values (zeroblob(40e6))');
  await vi.waitFor(() => expect(pages().checkpointed).toBe(pages().log), 25_000);
  await write("insert into notes values ('next')");
  expect(pages().log).toBeLessThan(10);
  expect(await read('select length(body) as size from notes')).toEqual([
    { size: 40e6 },
    { size: 4 },
  ]);
});

test('reads that run beside a write are planned with the latest statistics too', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { engine, write, read } = await store();
  await write(`create table companies (id); create table seats (number, hall, holder);
    create index by_number on seats (number); create index by_hall on seats (hall);
    analyze sqlite_schema`);
  const planBesideWrite = () =>
    engine.transaction(async () => {
      await read('select * from seats limit 1');
      const steps = await read(
        'explain query plan select * from seats where number = 1 and hall = 1',
      );
      return steps[0].detail;
    });
  expect(await planBesideWrite()).toContain('by_hall');

  await write(`with recursive numbers(n) as (select 1 union all select n + 1 from numbers limit 5000)
    insert into seats select n, 1, null from numbers`);
  vi.advanceTimersToNextTimer();
  await expect.poll(planBesideWrite).toContain('by_number');
});
