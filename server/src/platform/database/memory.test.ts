import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { temporaryFolder } from '#testing/temporary-folder';
import { openDatabase } from './database';
import { prepare, prepareRemembered } from './prepare';

const queries = [
  (db, { id }) => db.selectFrom('teams').select('name').where('id', '=', id),
  (db, { id }) => db.selectFrom('teams').selectAll().where('id', '=', id),
  (db, { id }) => db.selectFrom('seats').select('teamId').where('teamId', '=', id),
  (db, { id }) =>
    db
      .selectFrom('teams')
      .leftJoin('seats', 'seats.teamId', 'teams.id')
      .select(['score', 'teamId'])
      .where('id', '=', id),
].map((build) => ({ remembered: prepareRemembered(build), fresh: prepare(build) }));

const team = (db, id) => db.updateTable('teams').where('id', '=', id);
const writes = {
  add: (db, id, name) =>
    db
      .insertInto('teams')
      .values({ id, name, score: 0 })
      .onConflict((existing) => existing.doUpdateSet({ name })),
  rename: (db, id, name) => team(db, id).set({ name }),
  score: (db, id) => team(db, id).set((row) => ({ score: row('score', '+', 1) })),
  seat: (db, id) =>
    db
      .insertInto('seats')
      .columns(['teamId'])
      .expression(db.selectFrom('teams').select('id').where('id', '=', id)),
  remove: (db, id) => db.deleteFrom('teams').where('id', '=', id),
};

/** One store, opened twice, as by a server and by the command line. */
async function twoProcesses() {
  const location = { kind: 'sqlite', dataDir: await temporaryFolder() };
  const server = await openDatabase(location);
  const command = await openDatabase(location);
  onTestFinished(() => Promise.all([command.close(), server.close()]));
  await server.engine.transaction(({ script }) =>
    script(`create table teams (company_id, id, name, score, primary key (company_id, id));
      create table seats (company_id, team_id,
        foreign key (company_id, team_id) references teams on delete cascade)`),
  );
  return { server, command };
}

const [companies, ids] = [
  ['one', 'two'],
  ['a', 'b'],
];

async function expectTrueAnswers(handles) {
  for (const db of companies.map(handles.forCompany)) {
    for (const { remembered, fresh } of queries) {
      for (const id of ids) expect(await remembered(db, { id })).toEqual(await fresh(db, { id }));
    }
  }
}

test('a remembered answer is always what the store would say', async () => {
  const processes = await twoProcesses();
  const step = fc.record({
    by: fc.constantFrom('server', 'server', 'command'),
    write: fc.constantFrom(...Object.keys(writes)),
    company: fc.constantFrom(...companies),
    id: fc.constantFrom(...ids),
    name: fc.uuid(),
    isUndone: fc.boolean(),
  });
  const undone = new Error('Undone');

  for (const { by, write, company, id, name, isUndone } of fc.sample(step, {
    seed: 1,
    numRuns: 150,
  })) {
    const writing = processes[by].transaction(async (handles) => {
      await writes[write](handles.forCompany(company), id, name).execute();
      await expectTrueAnswers(handles);
      await expectTrueAnswers(processes.server);
      if (isUndone) throw undone;
    });
    await (isUndone ? expect(writing).rejects.toBe(undone) : writing);
    await expectTrueAnswers(processes.server);
  }
});

test('an answer is kept through writes to other tables and columns', async () => {
  const { server } = await twoProcesses();
  const write = (build) =>
    server.transaction((handles) => build(handles.forCompany('one')).execute());
  const read = () => queries[0].remembered(server.forCompany('one'), { id: 'a' });
  await write((db) => writes.add(db, 'a', 'Night'));

  const first = await read();
  await write((db) => writes.seat(db, 'a'));
  await write((db) => team(db, 'a').set({ score: 5 }));
  expect(await read()).toBe(first);
});
