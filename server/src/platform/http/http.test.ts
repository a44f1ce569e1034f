import { routes } from '@allone/domain/contract';
import { expect, test } from 'vitest';
import { OFFICE, setUp } from '#testing/vitest';

const site = { name: 'Depot', ...OFFICE, radiusM: 100 };

test('an invalid body is a 400 that names the field', async () => {
  const { hr } = await setUp();
  const refusal = await hr.refusal('POST /sites', { body: { ...site, radiusM: 49, name: ' ' } });
  expect(refusal).toEqual({
    status: 400,
    code: 'invalid',
    message: 'name: Required; radiusM: Use a whole number from 50 to 1,000',
    fields: { name: 'Required', radiusM: 'Use a whole number from 50 to 1,000' },
  });
});

test.for([
  ['broken JSON', '{"name": "hunter2', 'application/json', 400],
  ['a list', '[]', 'application/json', 400],
  ['null', 'null', 'application/json', 400],
  ['a prototype', '{"__proto__": {"a": 1}}', 'application/json', 400],
  ['a NUL', JSON.stringify({ ...site, name: 'a\0b' }), 'application/json', 400],
  ['a form', 'name=Depot', 'application/x-www-form-urlencoded', 415],
  ['over 1 MB', JSON.stringify({ name: 'x'.repeat(1_100_000) }), 'application/json', 413],
])('%s is refused with a code and a message', async ([, body, type, status]) => {
  const { server, hr } = await setUp();
  const response = await fetch(`${server.url}/api/sites`, {
    method: 'POST',
    headers: { authorization: `Bearer ${hr.token()}`, 'content-type': type },
    body,
  });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
  expect(server.logLines.join()).not.toMatch(/hunter2|request failed/);
});

test('odd paths and cursors are refused, never failed on', async () => {
  const { server, hr } = await setUp();
  expect((await hr.refusal('GET /sites/:id', { params: { id: '%00' } })).status).toBe(404);
  expect((await hr.refusal('GET /sites/:id', { params: { id: '%zz' } })).status).toBe(400);
  expect(
    (await hr.refusal('GET /users', { query: { cursor: 'abc' } })).fields.cursor,
  ).toBeDefined();
  expect(await (await fetch(`${server.url}/api/nothing`)).json()).toMatchObject({
    code: 'not_found',
  });
});

test('a repeated Idempotency-Key gets the first result, for that person and route only', async () => {
  const { company, hr } = await setUp();
  const colleague = await company.hire({ role: 'hr_admin' });
  const request = { body: site, headers: { 'idempotency-key': 'one' } };

  const results = await Promise.all([1, 2, 3, 4].map(() => hr.call('POST /sites', request)));
  expect(new Set(results.map(({ id }) => id)).size).toBe(1);
  expect((await colleague.call('POST /sites', request)).id).not.toBe(results[0].id);
  expect((await hr.call('POST /departments', request)).name).toBe('Depot');
  expect((await hr.call('GET /sites')).items).toHaveLength(2);
});

test('a refusal is not remembered under its key', async () => {
  const { hr } = await setUp();
  const headers = { 'idempotency-key': 'one' };
  await hr.refusal('POST /departments', { body: { name: 'General' }, headers });
  const department = await hr.call('POST /departments', { body: { name: 'Sales' }, headers });
  expect(department.name).toBe('Sales');
});

test("one person's flood is refused for a minute, and does not touch others", async () => {
  const { company, hr, clock } = await setUp({ env: { RATE_LIMIT_SCALE: '0.005' } });
  const flooder = await company.hire();
  for (let call = 0; call < 6; call++) await flooder.call('GET /sites');
  expect((await flooder.refusal('GET /sites')).status).toBe(429);
  await hr.call('GET /sites');
  clock.advance(60_000);
  await flooder.call('GET /sites');
});

test('the API describes each of its routes', async () => {
  const { server } = await setUp();
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(Object.keys(routes).length);
  const { schema } = paths['/sites/{id}'].patch.requestBody.content['application/json'];
  expect(schema.properties.radiusM).toMatchObject({ minimum: 50, maximum: 1000 });
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
});

test('an unforeseen error is logged without the request, and told without details', async () => {
  const { server, hr } = await setUp();
  server.services.passwords.matches = () => {
    throw Object.assign(new Error('boom'), { detail: hr.credentials.password });
  };
  const body = { password: hr.credentials.password };
  expect(await hr.refusal('POST /auth/reverify', { body })).toEqual({
    status: 500,
    code: 'server_error',
    message: 'Something went wrong on the server. Try again',
  });
  const log = server.logLines.join();
  expect(log).toContain('boom');
  expect(log).not.toContain(body.password);
  expect(log).not.toContain(hr.token());
});
