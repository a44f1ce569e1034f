import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { join } from 'node:path';
import { io } from 'socket.io-client';
import { expect, test, vi } from 'vitest';
import { upload } from '#testing/files';
import { temporaryFolder } from '#testing/temporary-folder';
import { setUp } from '#testing/vitest';

async function loggedRequest(server, response) {
  const id = response.headers.get('x-request-id');
  return vi.waitFor(() => JSON.parse(server.logLines.find((line) => line.includes(id))), 30_000);
}

test('a request is logged under the id in its reply, by its route and not its URL', async () => {
  const { server, hr } = await setUp();
  const response = await hr.send('GET /users', { query: { q: 'a private search' } });
  expect(await loggedRequest(server, response)).toMatchObject({
    route: 'GET /api/users',
    status: 200,
    company: 'ACME',
    user: hr.id,
  });
  expect(server.logLines.join()).not.toMatch(/private|Bearer/);

  const disguised = await fetch(`${server.url}/%61pi/me`);
  expect(await loggedRequest(server, disguised)).toMatchObject({ route: 'GET /api/me' });
});

// Left to itself, a socket waits 30 seconds for an answer to its goodbye.
test('a phone that has gone silent does not hold up a restart', { timeout: 19_000 }, async () => {
  const { server, hr } = await setUp({ onDisk: true });
  const headers = {
    connection: 'upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const request = get(`${server.url}/socket.io/?EIO=4&transport=websocket`, { headers });
  const [, silent] = await once(request, 'upgrade');
  await server.restart();
  silent.destroy();
  await hr.call('GET /me');
});

test.for([
  ['no proxy is named', '', '127.0.0.1', false],
  ['another machine is the proxy', '192.0.2.0/24', '127.0.0.1', false],
  ['the proxy is named', '::1, 127.0.0.1', '203.0.113.7', true],
])('forwarding headers when %s', async ([, TRUST_PROXY, address, overHttps]) => {
  const { server, hr } = await setUp({ env: { TRUST_PROXY } });
  // The client made the first address up, and the proxy added the second.
  const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.7', 'x-forwarded-proto': 'https' };
  const response = await hr.send('GET /me', { headers });
  expect(await loggedRequest(server, response)).toMatchObject({ address });
  expect(response.headers.has('strict-transport-security')).toBe(overHttps);
});

test('metrics need their token, and do not exist without one', async () => {
  const METRICS_TOKEN = 'sixteen-or-more-characters';
  const { server, hr } = await setUp({ env: { METRICS_TOKEN } });
  const scrape = ({ url }, token) =>
    fetch(`${url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
  await hr.call('GET /users/:id', { params: { id: hr.id } });
  await (await hr.connect()).send('dashboard:unwatch');
  await server.sweep();

  const text = await (await scrape(server, METRICS_TOKEN)).text();
  expect(text).toContain('allone_request_seconds_count{route="GET /api/users/:id",status="200"} 1');
  expect(text).toContain('allone_event_seconds_count{event="dashboard:unwatch",outcome="done"} 1');
  expect(text).toContain('allone_sweep_seconds_count{sweep="forgetOldReplies",outcome="done"} 1');
  expect(text).toContain('allone_sockets 1');
  expect(text).not.toContain(hr.id);
  expect((await scrape(server, hr.token())).status).toBe(401);
  expect((await scrape((await setUp()).server, '')).status).toBe(404);
});

test("the page's policy names Google only in a build with a Maps key", async () => {
  const webRoot = await temporaryFolder();
  await writeFile(join(webRoot, 'index.html'), '<title>AllOne</title>');
  async function policyOf(path) {
    const { server } = await setUp({ webRoot });
    const { headers } = await fetch(`${server.url}${path}`, { headers: { accept: 'text/html' } });
    return headers.get('content-security-policy');
  }

  expect(await policyOf('/tasks/1')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(await policyOf('/')).not.toContain('https:');
  await writeFile(join(webRoot, '.google-maps'), '');
  expect(await policyOf('/')).toMatch(/script-src[^;]* https:\/\/maps\.googleapis\.com/);
  expect(await policyOf('/api/me')).toBe("default-src 'none'; frame-ancestors 'none'");
});

test('an app that is too old is told to update, at sign-in and on the socket too', async () => {
  const { server, hr } = await setUp({ env: { MIN_APP_VERSION: '1.10.0' } });
  const from = (version) => ({ headers: { 'x-app-version': version } });
  const tooOld = { status: 426, code: 'app_too_old' };
  expect(await hr.refusal('GET /me', from('1.9.12'))).toMatchObject(tooOld);
  expect(await hr.refusal('POST /auth/login', from('0.20.0'))).toMatchObject(tooOld);
  for (const version of ['1.10.0', '2.0.0']) await hr.call('GET /me', from(version));

  const auth = { token: hr.token(), appVersion: '1.9.0' };
  const socket = io(server.url, { auth, transports: ['websocket'], forceNew: true });
  const error = await new Promise((resolve) => socket.on('connect_error', resolve));
  socket.close();
  expect(error.data.code).toBe('app_too_old');
});

test("one company's flood of sign-ins does not hold up another's from the same address", async () => {
  const { server, hr } = await setUp({ env: { RATE_LIMIT_SCALE: '1' } });
  const other = await server.createCompany();
  const { passwords, rateLimiter } = server.services;
  const { matches } = passwords;
  const checks = [];
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  passwords.matches = (password, credential) =>
    password === 'flood' ? (checks.push(password), held) : matches(password, credential);

  const signIn = (body) => server.client().send('POST /auth/login', { body });
  const flood = Array.from({ length: 40 }, (_, index) =>
    signIn({ companyCode: 'ACME', login: `${index}`, password: 'flood' }),
  );
  await vi.waitFor(() => expect(checks).toHaveLength(4), { timeout: 20_000 });
  expect((await signIn(other.hr.credentials)).status).toBe(200);
  expect(checks).toHaveLength(4);
  letThrough(false);
  await Promise.all(flood);

  // The same flood, carried on until the address has used up its minute.
  const { count } = rateLimiter;
  rateLimiter.count = (key, perMinute) => count(key, Math.min(perMinute, 40));
  expect((await signIn(hr.credentials)).status).toBe(429);
  expect((await signIn(other.hr.credentials)).status).toBe(200);
});

test("one company's downloads do not use up another's from the same address", async () => {
  const { server, hr } = await setUp({ env: { RATE_LIMIT_SCALE: '1' } });
  const other = await server.createCompany();
  async function linkOf(person) {
    const params = { key: await upload(person) };
    return new URL((await person.call('GET /media/:key/url', { params })).url, server.url);
  }
  const [ours, theirs] = [await linkOf(hr), await linkOf(other.hr)];
  const { rateLimiter } = server.services;
  const { count } = rateLimiter;
  rateLimiter.count = (key) => count(key, 1);

  const statuses = [];
  for (const link of [ours, ours, theirs]) statuses.push((await fetch(link)).status);
  expect(statuses).toEqual([200, 429, 200]);
});
