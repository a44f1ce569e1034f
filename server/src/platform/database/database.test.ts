import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';

async function store(options) {
  const { server, company } = await setUp(options);
  const write = (work) =>
    server.app().database.transaction((handles) => work(handles.forCompany(company.id)));
  const add = (db, name) =>
    db.insertInto('departments').values({ id: name, name, nameKey: name }).execute();
  const names = async () =>
    (await company.db().selectFrom('departments').select('name').orderBy('name').execute()).map(
      ({ name }) => name,
    );
  return { server, company, write, add, names };
}

test('a failed write is undone, and those sent with it are kept', async () => {
  const { write, add, names } = await store();
  const results = await Promise.allSettled([
    write((db) => add(db, 'a')),
    write((db) => add(db, 'b').then(() => add(db, 'b'))),
    write((db) => add(db, 'c')),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await names()).toEqual(['General', 'a', 'c']);
});

test('while a restore is writing, reads go on and a write waits for its turn', async () => {
  const { server, write, add, names } = await store({ onDisk: true });
  let writing;
  await server.app().database.load(async () => {
    writing = write((db) => add(db, 'patient'));
    expect(await server.client().refusal('GET /me')).toMatchObject({ status: 401 });
    expect(await names()).toContain('General');
  });
  await writing;
  expect(await names()).toEqual(['General', 'patient']);
});

test('a handle stops working when its transaction ends', async () => {
  const { write, add } = await store();
  const { db } = await write(async (db) => ({ db }));
  await expect(add(db, 'late')).rejects.toThrow('This transaction has ended');
});

test('a list may be empty or longer than the limit on parameters', async () => {
  const { company } = await store();
  const users = company.db().selectFrom('users').select('id');
  const many = [...Array.from({ length: 70_000 }, (_, n) => `id${n}`), company.hr.id];
  expect(await users.where('id', 'in', []).execute()).toEqual([]);
  expect(await users.where('id', 'not in', []).execute()).toEqual([{ id: company.hr.id }]);
  expect(await users.where('id', 'in', many).execute()).toEqual([{ id: company.hr.id }]);
});

test('booleans, instants and counts read alike on both engines', async () => {
  const { company, server } = await store();
  const row = await company
    .db()
    .selectFrom('companies')
    .select(['browserCheckIn', 'createdAt', ({ fn }) => fn.countAll().over().as('count')])
    .executeTakeFirst();
  expect(row).toEqual({ browserCheckIn: false, createdAt: server.clock.now(), count: 1 });
});

test('data and sessions outlast a restart', async () => {
  const { server, company, write, add, names } = await store({ onDisk: true });
  const token = company.hr.token();
  await write((db) => add(db, 'kept'));
  await server.restart();
  expect(await names()).toEqual(['General', 'kept']);
  expect((await server.client(token).call('GET /me')).user.id).toBe(company.hr.id);
});
