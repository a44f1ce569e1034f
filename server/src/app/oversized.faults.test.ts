import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { routes } from '@allone/domain/contract';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { createCompanyIn, startServerProcess } from '#testing/server-process';
import { createTestStore } from '#testing/test-store';

const MEGABYTE = 1024 * 1024;
const MEMORY_CAP = 450 * MEGABYTE;
const ENDLESS = 2048 * MEGABYTE;

/** Sends a body with no stated length until the server answers, and says how much that took. */
function sendEndlessly(url, headers, opening) {
  let sent = 0;
  function* body() {
    yield opening;
    for (const chunk = Buffer.alloc(64 * 1024, 'a'); sent < ENDLESS; sent += chunk.length) {
      yield chunk;
    }
  }
  return new Promise((resolve) => {
    const outgoing = request(url, { method: 'POST', headers, agent: false }, ({ statusCode }) => {
      resolve({ status: statusCode, sent });
      outgoing.destroy();
    });
    outgoing.on('error', ({ code }) => resolve({ status: code, sent }));
    Readable.from(body()).pipe(outgoing);
  });
}

async function cappedServer() {
  const { env, remove } = await createTestStore('');
  onTestFinished(remove);
  const server = await startServerProcess({ ...env, NODE_OPTIONS: '--max-old-space-size=128' });
  return { server, ...(await createCompanyIn(env, server, 0)) };
}

async function peakMemoryOf({ pid }) {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return status.match(/VmHWM:\s+(\d+) kB/)[1] * 1024;
}

test('input past each limit is refused without being taken in, under a memory cap', async () => {
  const { server, hr } = await cappedServer();
  const authorization = `Bearer ${hr.token()}`;
  const params = new Proxy({}, { get: () => hr.id });

  // What is in the connection's buffers has been sent too.
  async function expectCutOff(path, type, opening, limit) {
    const headers = { authorization, 'content-type': type };
    const { status, sent } = await sendEndlessly(`${server.url}/api${path}`, headers, opening);
    expect([413, 'EPIPE', 'ECONNRESET'], path).toContain(status);
    expect(sent, path).toBeLessThan(limit + 40 * MEGABYTE);
  }
  await expectCutOff('/sites', 'application/json', '{"name": "', MEGABYTE);
  await expectCutOff('/auth/login', 'application/json', '{"login": "', 0);

  for (const [name, { upload, body }] of Object.entries(routes)) {
    if (upload) {
      const path = name.split(' ')[1].replace(/:\w+/g, hr.id);
      for (const part of ['name="file"; filename="a"', 'name="note"']) {
        const opening = `--x\r\ncontent-disposition: form-data; ${part}\r\n\r\n`;
        await expectCutOff(path, 'multipart/form-data; boundary=x', opening, upload.maxBytes);
      }
    }
    const { properties = {} } = body ? z.toJSONSchema(body, { io: 'input' }) : {};
    for (const [field, { type }] of Object.entries(properties)) {
      if (type !== 'array') continue;
      for (const list of [Array(300_000).fill({}), Array(24_000).fill({})]) {
        const { status } = await hr.refusal(name, { params, body: { [field]: list } });
        expect([400, 413], `${name} ${field}`).toContain(status);
      }
    }
  }

  const create = { width: 16_000, height: 16_000, channels: 3, background: '#fff' };
  const vastImage = await sharp({ create }).toColourspace('b-w').png().toBuffer();
  const image = await hr.refusal('POST /media', { file: { name: 'a.png', bytes: vastImage } });
  expect(image.message).toMatch(/pixel/i);

  const vastSheet = zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(600 * MEGABYTE) });
  const sheet = await hr.refusal('POST /users/import', {
    file: { name: 'staff.xlsx', bytes: vastSheet },
  });
  expect([400, 413]).toContain(sheet.status);

  expect(await server.status(`/api/users?q=${'a'.repeat(100_000)}`)).toBe(431);
  const socket = await server.as(hr).connect();
  await expect(socket.send('message:send', { text: 'a'.repeat(MEGABYTE) })).rejects.toThrow();

  await hr.call('GET /me');
  expect(await peakMemoryOf(server)).toBeLessThan(MEMORY_CAP);
});

test('many slow downloads of a large file stay under the memory cap', async () => {
  const { server, hr } = await cappedServer();
  const file = { name: 'video.bin', bytes: Buffer.alloc(24 * MEGABYTE, 'a') };
  const { key } = await hr.call('POST /media', { query: { kind: 'file' }, file });
  const { url } = await hr.call('GET /media/:key/url', { params: { key } });

  const unread = [];
  while (unread.length < 40) unread.push(await fetch(new URL(url, server.url)));
  expect(await peakMemoryOf(server)).toBeLessThan(MEMORY_CAP);
  expect(file.bytes.equals(Buffer.from(await unread.pop().arrayBuffer()))).toBe(true);

  await Promise.all(unread.map(({ body }) => body.cancel()));
  await hr.call('GET /me');
  expect(server.output()).not.toContain('"level":50');
});

test('many large bodies that arrive slowly stay under the memory cap', async () => {
  const { server, hr } = await cappedServer();
  const headers = { authorization: `Bearer ${hr.token()}`, 'content-type': 'application/json' };
  const opening = Buffer.from(`{"name": "${'a'.repeat(1_000_000)}`);
  const unfinished = [];
  while (unfinished.length < 300) {
    const outgoing = request(`${server.url}/api/sites`, { method: 'POST', headers, agent: false });
    outgoing.write(opening);
    unfinished.push({ outgoing, answered: once(outgoing, 'response') });
    await hr.call('GET /me');
  }

  // Those that give up must leave their room to the others, whether they had it yet or not.
  const statuses = unfinished.map(({ outgoing, answered }, index) => {
    if (index % 2 === 0) outgoing.end('"}');
    else outgoing.destroy();
    return answered.then(
      ([response]) => response.resume().statusCode,
      () => 'gave up',
    );
  });
  expect(new Set(await Promise.all(statuses))).toEqual(new Set([400, 'gave up']));
  expect(await peakMemoryOf(server)).toBeLessThan(MEMORY_CAP);
});
