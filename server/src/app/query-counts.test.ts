import { AsyncLocalStorage } from 'node:async_hooks';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { routes } from '@allone/domain/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '#testing/index';
import { probes } from '#testing/probes/index';
import { waysToAsk } from '#testing/ways-to-ask';

const lists = Object.keys(routes).filter(
  (name) => name.startsWith('GET ') && routes[name].reply?.shape?.items,
);

// Timers read the store too, so a query counts only if a request led to it.
const ofRequest = new AsyncLocalStorage();
let latest = [];
const onRequest = () => ofRequest.enterWith((latest = []));

let server;
beforeAll(async () => {
  server = await startTestServer();
  const { reader } = server.app().database.engine;
  const { run } = reader;
  reader.run = (statement) => {
    ofRequest.getStore()?.push(statement.sql);
    return run(statement);
  };
  subscribe('http.server.request.start', onRequest);
});
afterAll(async () => {
  unsubscribe('http.server.request.start', onRequest);
  await server.close();
});

async function askEachWay(name, person, { params, query }) {
  const answers = [];
  for (const way of waysToAsk(name, query)) {
    const reply = await person.call(name, { params, query: way.query });
    answers.push({ label: way.label, reply, queries: [...latest] });
  }
  return answers;
}

test.for(['GET /home', ...lists])('%s makes no more queries for more rows', async (name) => {
  const company = await server.createCompany();
  const probe = () => probes[name](company);
  const { as: person = company.hr, addRow = probe, ...request } = await probe();
  await addRow();
  const few = await askEachWay(name, person, request);
  await addRow();
  await addRow();
  const more = await askEachWay(name, person, request);

  const replies = (answers) => answers.map(({ reply }) => reply);
  expect(replies(more), 'Give the probe an addRow that shows here').not.toEqual(replies(few));
  for (const [index, { label, queries }] of more.entries()) {
    expect(queries.length, label).toBeGreaterThan(0);
    expect(queries.length, [label, ...queries].join('\n')).toBeLessThanOrEqual(
      few[index].queries.length,
    );
  }
});
