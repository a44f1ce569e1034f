import { clientEvents, routes } from '@allone/domain/contract';
import { cloneDeep, flattenObject } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { companyRows, UUID } from '#testing/company-rows';
import { probes } from '#testing/probes/index';
import { setUp, startTestServer } from '#testing/vitest';

const publicRoutes = Object.keys(routes).filter((name) => routes[name].access === 'public');
const guardedRoutes = Object.keys(routes).filter((name) => !publicRoutes.includes(name));

/** The dotted paths of the ids that a schema accepts, with `0` for an item of a list. */
function idPaths(schema, path) {
  if (schema.format === 'uuid') return [path];
  return [
    ...[...(schema.anyOf ?? []), ...(schema.oneOf ?? [])].flatMap((one) => idPaths(one, path)),
    ...(schema.items ? idPaths(schema.items, `${path}.0`) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, one]) =>
      idPaths(one, `${path}.${key}`),
    ),
  ];
}

/** The ids of existing records. A field named `id` or `tempId` is the app's own, for a new one. */
function referencesOf(name) {
  const { query, body = clientEvents[name]?.payload } = routes[name] ?? {};
  return Object.entries({ query, body })
    .filter(([, schema]) => schema)
    .flatMap(([part, schema]) => idPaths(z.toJSONSchema(schema, { io: 'input' }), part))
    .filter((path) => !/\.(id|tempId)$/.test(path));
}

const idsIn = ({ params, query, body }) =>
  Object.entries(flattenObject({ params, query, body }))
    .filter(([, value]) => typeof value === 'string' && value.match(UUID))
    .map(([path]) => path);

const withVariants = ({ variants = [], ...request }) => [
  request,
  ...variants.map((body) => ({ ...request, body })),
];

async function attempt(name, person, request) {
  if (name in routes) {
    const response = await person.send(name, request);
    const text = await response.text();
    return { outcome: response.ok ? 'done' : JSON.parse(text).code, text };
  }
  const socket = await person.connect();
  const refusal = await socket.send(name, request.body);
  return { outcome: refusal?.code ?? 'done', text: JSON.stringify([refusal, socket.received]) };
}

test('only these routes need no token', () => {
  expect(publicRoutes).toEqual([
    'POST /auth/login',
    'POST /auth/refresh',
    'POST /auth/logout',
    'GET /media/:key/content',
  ]);
});

test('every other route refuses a request with no token or a made-up one', async () => {
  const { server, hr } = await setUp();
  const params = new Proxy({}, { get: () => hr.id });
  for (const name of guardedRoutes) {
    for (const token of [undefined, `${hr.token().slice(0, -4)}AAAA`]) {
      const refusal = await server.client(token).refusal(name, { params });
      expect(refusal, name).toMatchObject({ status: 401, code: 'unauthenticated' });
    }
  }
  await expect(server.connect()).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
});

describe("another company's ids", () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  test.for([...guardedRoutes, ...Object.keys(clientEvents)])('%s', async (name) => {
    const probe = probes[name];
    expect(probe, `Add a probe for ${name} in testing/probes`).toBeDefined();

    const [company, other] = [await server.createCompany(), await server.createCompany()];
    const { as: person = company.hr, ignoresUnknownIds, ...own } = await probe(company);
    const requests = withVariants(own);
    const theirRequests = withVariants(await probe(other));
    expect(requests.flatMap(idsIn), 'The probe fills every id').toEqual(
      expect.arrayContaining(referencesOf(name)),
    );

    const theirSocket = await other.hr.connect();
    const theirRows = await companyRows(server, other.id);
    const theirIds = [...new Set(theirRows.join().match(UUID))];
    const leaked = (text, sent) => theirIds.filter((id) => id !== sent && text.includes(id));

    for (const [index, request] of requests.entries()) {
      for (const path of idsIn(request)) {
        const theirId = get(theirRequests[index], path);
        if (!theirIds.includes(theirId.match(UUID)[0])) continue;
        const { outcome, text } = await attempt(
          name,
          person,
          set(cloneDeep(request), path, theirId),
        );
        if (ignoresUnknownIds) expect(outcome, path).not.toBe('server_error');
        else expect(outcome, path).toBe('not_found');
        expect(leaked(text, theirId), path).toEqual([]);
      }

      // Unchanged, the request works, so it was the foreign id that each refusal answered.
      const { outcome, text } = await attempt(name, person, request);
      expect(outcome, text).toBe('done');
      expect(leaked(text)).toEqual([]);
    }

    expect(await companyRows(server, other.id)).toEqual(theirRows);
    await theirSocket.send('dashboard:unwatch');
    expect(theirSocket.received).toEqual([]);
  });
});
