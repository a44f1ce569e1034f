import { clientEvents } from '@allone/domain/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '#testing/index';
import { probes } from '#testing/probes/index';
import { waysToAsk } from '#testing/ways-to-ask';

/** What everybody does all day. */
const hotPaths = [
  'GET /me',
  'GET /home',
  'GET /attendance/status',
  'POST /attendance/check-in',
  'POST /attendance/check-out',
  'GET /attendance/month',
  'GET /attendance/timesheet',
  'GET /conversations',
  'GET /conversations/:id/messages',
  'message:send',
  'message:read',
  'GET /tasks',
  'GET /tasks/calendar',
  'PATCH /tasks/:id',
  'GET /shifts/mine',
  'GET /posts',
  'GET /notifications',
];

/** Steps that read a whole table, all of a company's rows, or all of a person's years or a chat. */
const unbounded = [
  /^SCAN [a-z]/,
  /\(company_id=\?\)/,
  /attendance_by_user \(company_id=\? AND user_id=\?\)/,
  /^SEARCH messages .*\(company_id=\? AND conversation_id=\?\)/,
];

/** These stay short, however many people a company has and however long it has been there. */
const shortTables = ['sites', 'timesheet_periods'];

// SQLite is told that the company has a million rows in each table, and few for any other value.
// It finds a partial index empty when it looks while nobody is at work, or nothing is waiting.
const STATISTICS = /* sql */ `
analyze sqlite_schema;
delete from sqlite_stat1;
insert into sqlite_stat1
  select tables.name, iif(tables.wr and origin = 'pk', tables.name, indexes.name),
    iif(partial, '0 0 0 0 0', '1000000 1000000 20 5 1')
  from pragma_table_list as tables, pragma_index_list(tables.name) as indexes
  where 'company_id' in (select name from pragma_table_info(tables.name));
analyze sqlite_schema`;

let server, company, transaction;
let statements = [];

function recording({ run, ...connection }) {
  return { ...connection, run: (statement) => (statements.push(statement), run(statement)) };
}

beforeAll(async () => {
  server = await startTestServer({ env: { DATABASE_URL: '' } });
  company = await server.createCompany();
  const { engine } = server.app().database;
  ({ transaction } = engine);
  await transaction(({ script }) => script(STATISTICS));
  Object.assign(engine.reader, recording(engine.reader));
  engine.transaction = (work) => transaction((connection) => work(recording(connection)));
});
afterAll(() => server.close());

async function statementsOf(name) {
  const { as: person = company.hr, ...request } = await probes[name](company);
  const socket = name in clientEvents && (await person.connect());
  statements = [];
  if (socket) await socket.send(name, request.body);
  else if (!name.startsWith('GET ')) await person.call(name, request);
  else {
    for (const { query } of waysToAsk(name, request.query)) {
      await person.call(name, { ...request, query });
    }
  }
  return [...statements];
}

async function scansIn({ sql, parameters }) {
  const explain = { sql: `explain query plan ${sql}`, parameters };
  const steps = (await transaction(({ run }) => run(explain))).rows.map(({ detail }) => detail);
  const subqueries = steps.map((step) => /^(?:CO-ROUTINE|MATERIALIZE) (\w+)/.exec(step)?.[1]);
  const harmless = [...shortTables, ...subqueries, 'json_each'];
  const scans = steps.filter(
    (step) =>
      unbounded.some((pattern) => pattern.test(step)) && !harmless.includes(step.split(' ')[1]),
  );
  // A page that is read in the order of an index ends early.
  const isPage = / limit [^()]*$/.test(sql) && !steps.join().includes('FOR ORDER BY');
  return (isPage ? scans.filter((step) => step !== steps[0]) : scans).map(
    (step) => `${step} in ${sql}`,
  );
}

test.for(hotPaths)('%s reads no long table from end to end', async (name) => {
  const made = await statementsOf(name);
  expect(made).not.toEqual([]);
  expect((await Promise.all(made.map(scansIn))).flat()).toEqual([]);
});
