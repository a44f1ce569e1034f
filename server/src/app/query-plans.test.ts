import { clientEvents } from '@allone/domain/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '#testing/index';
import { probes } from '#testing/probes/index';
import { waysToAsk } from '#testing/ways-to-ask';

/** What everybody does all day, and what reads the longest table. */
const hotPaths = [
  'GET /me',
  'GET /home',
  'GET /attendance/status',
  'POST /attendance/check-in',
  'POST /attendance/check-out',
  'GET /attendance/month',
  'GET /attendance/timesheet',
  'GET /attendance/exceptions',
  'GET /attendance/unresolved',
  'GET /conversations',
  'GET /conversations/:id/messages',
  'message:send',
  'message:read',
  'GET /tasks',
  'GET /tasks/calendar',
  'PATCH /tasks/:id',
  'GET /shifts/mine',
  'GET /shifts/leave/team',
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

/** These stay short however long a company has been there: a few rows, or those that wait. */
const short =
  /^\w+ (sites|departments|timesheet_periods)\b|INDEX (\w+_waiting|attendance_to_review|one_open_record) /;

/** For an index: how many rows it has, how many a company has, and so on for each column. */
const statistics = [
  // While nobody is at work and nothing is waiting, the partial indexes are empty.
  { whole: '1000000 1000000 20 5 1', partial: '0 0 0 0 0' },
  // One company among several, in the middle of a day.
  { whole: '1000000 100000 200 5 1', partial: '1000 1000 50 1 1' },
];

const assuming = ({ whole, partial }) => /* sql */ `
analyze sqlite_schema;
delete from sqlite_stat1;
insert into sqlite_stat1
  select tables.name, iif(tables.wr and origin = 'pk', tables.name, indexes.name),
    iif(partial, '${partial}', '${whole}')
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

async function scansIn({ sql, parameters }, { whole }) {
  // The comment keeps a plan that was made with other statistics from being used again.
  const explain = { sql: `explain query plan ${sql} -- ${whole}`, parameters };
  const steps = (await transaction(({ run }) => run(explain))).rows.map(({ detail }) => detail);
  const subqueries = steps.map((step) => /^(?:CO-ROUTINE|MATERIALIZE) (\w+)/.exec(step)?.[1]);
  const harmless = [...subqueries, 'json_each'];
  const scans = steps.filter(
    (step) =>
      unbounded.some((pattern) => pattern.test(step)) &&
      !short.test(step) &&
      !harmless.includes(step.split(' ')[1]),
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
  for (const assumed of statistics) {
    await transaction(({ script }) => script(assuming(assumed)));
    const scans = await Promise.all(made.map((statement) => scansIn(statement, assumed)));
    expect(scans.flat(), assumed.whole).toEqual([]);
  }
});
