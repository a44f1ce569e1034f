import { inspect } from 'node:util';
import { clientEvents, routes } from '@allone/domain/contract';
import { errorReply } from '@allone/domain/wire';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { companyRows, UUID } from '#testing/company-rows';
import { filesLike, inputsLike, paramsLike } from '#testing/generated-input';
import { startTestServer } from '#testing/index';
import { probes } from '#testing/probes/index';

// For a deeper search: INPUTS=500 SEED=7 npm run test:unit -- generated-input
const numRuns = Number(process.env.INPUTS ?? 25);
const seed = Number(process.env.SEED ?? 1);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const idsIn = (rows) => [...new Set(rows.join().match(UUID))];

function requestsLike(name, working, ids) {
  const { query, body = clientEvents[name]?.payload } = routes[name] ?? {};
  // A query string has room for text only.
  const asQuery = (values) =>
    Object.fromEntries(
      Object.entries(values instanceof Object ? values : {}).map(([key, value]) => [
        key,
        [value].flat().map((item) => (typeof item === 'string' ? item : JSON.stringify(item))),
      ]),
    );
  return fc.record({
    params: paramsLike(working.params ?? {}, ids),
    query: inputsLike(working.query, query, ids).map(asQuery),
    body: inputsLike(working.body, body, ids),
    file: working.file ? filesLike(working.file) : fc.constant(undefined),
  });
}

/** Checks the answer's form, and returns its text. */
async function answerTo(name, { person, socket }, request) {
  if (name in clientEvents) {
    const refusal = await socket.send(name, request.body ?? null);
    expect(refusal?.code).not.toBe('server_error');
    return JSON.stringify([refusal, socket.received.splice(0)]);
  }

  const response = await person.send(name, request);
  const text = await response.text();
  expect(response.status, text).toBeLessThan(500);
  const schema = response.ok ? routes[name].reply : errorReply;
  if (schema && schema !== 'file') schema.parse(JSON.parse(text));
  return text;
}

test.for([...Object.keys(routes), ...Object.keys(clientEvents)])(
  '%s answers any input without failing, and with nothing of another company',
  { timeout: 30_000 + numRuns * 2000 },
  async (name) => {
    const probe = probes[name];
    expect(probe, `Add a probe for ${name} in testing/probes`).toBeDefined();
    const [company, other] = [await server.createCompany(), await server.createCompany()];
    const { as: prober = company.hr, ...working } = await probe(company);
    await probe(other);

    const callers = [];
    for (const person of [prober, await company.hire({ role: 'manager' })]) {
      callers.push({ person, socket: name in clientEvents && (await person.connect()) });
    }
    const theirRows = await companyRows(server, other.id);
    const ownIds = idsIn(await companyRows(server, company.id));
    const theirIds = idsIn(theirRows).filter((id) => !ownIds.includes(id));
    const requests = requestsLike(name, working, [...ownIds, ...ownIds, ...theirIds]);
    const sent = new Set();
    const samples = uniqBy(fc.sample(requests, { numRuns, seed }), (one) => JSON.stringify(one));

    for (const [index, request] of samples.entries()) {
      for (const id of idsIn([JSON.stringify(request)])) sent.add(id);
      const caller = callers[index % 4 === 3 ? 1 : 0];
      const text = await answerTo(name, caller, request).catch((error) => {
        const input = inspect(request, { depth: 5, maxStringLength: 60, breakLength: 120 });
        throw new Error(`${error.message}\nThe input was ${input}`);
      });
      expect(theirIds.filter((id) => !sent.has(id) && text.includes(id))).toEqual([]);
    }

    expect(await companyRows(server, other.id)).toEqual(theirRows);
    expect(server.logLines.splice(0).filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  },
);
