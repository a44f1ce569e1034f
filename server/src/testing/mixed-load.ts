import { createHash, randomUUID } from 'node:crypto';
import { errorReply } from '@allone/domain/wire';
import { expect } from 'vitest';
import { openApp } from '#app/open-app';
import { readConfig } from '#platform/config';
import { fixAt } from './places';
import type { ServerProcess } from './server-process';
import type { TestSocket } from './socket-client';
import type { TestPerson } from './test-company';

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** The server said no, which is not the same as saying nothing. */
export class Refused extends Error {}

async function replyTo(request: Promise<Response>) {
  const response = await request;
  const reply: unknown = await response.json();
  if (!response.ok) throw new Refused(errorReply.parse(reply).code);
  return reply as { id: string; key: string };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/**
 * Four kinds of write, as one person's phone makes them. Each is repeated under the same key until
 * it is acknowledged, and only then remembered.
 */
export async function createPhone(server: ServerProcess, person: TestPerson, colleagueId: string) {
  const { call } = server.as(person);
  const chat = await call('POST /conversations', {
    body: { type: 'direct', memberIds: [colleagueId] },
  });
  const task = await call('POST /tasks', { body: { title: 'Stocktake' } });

  const acknowledged = {
    punches: [] as string[],
    messages: [] as string[],
    edits: [] as string[],
    uploads: [] as { key: string; hash: string }[],
  };
  const keyOf = (done: unknown[]) => `${person.id} ${done.length}`;
  const headersOf = (done: unknown[]) => ({ 'idempotency-key': keyOf(done) });

  function writesTo(server: ServerProcess, socket: TestSocket) {
    const { send } = server.as(person);
    const { punches, messages, edits, uploads } = acknowledged;
    return {
      async punch() {
        const way = punches.length % 2 === 0 ? 'check-in' : 'check-out';
        const request = { body: fixAt(10), headers: headersOf(punches) };
        punches.push((await replyTo(send(`POST /attendance/${way}`, request))).id);
      },
      async message() {
        const text = keyOf(messages);
        const payload = { tempId: text, conversationId: chat.id, text };
        const refusal = await socket.send('message:send', payload);
        if (refusal) throw new Refused(refusal.code);
        messages.push(text);
      },
      async edit() {
        const text = keyOf(edits);
        const body = { description: text, comment: text };
        const request = { params: { id: task.id }, body, headers: headersOf(edits) };
        await replyTo(send('PATCH /tasks/:id', request));
        edits.push(text);
      },
      async upload() {
        const bytes = Buffer.from(randomUUID().repeat(1000));
        const request = { query: { kind: 'file' }, file: { name: 'notes.txt', bytes } };
        uploads.push({
          key: (await replyTo(send('POST /media', request))).key,
          hash: sha256(bytes),
        });
      },
    };
  }

  return { id: person.id, acknowledged, writesTo };
}

/** The store holds each acknowledged write once, and no punch, message or edit besides. */
export async function expectStoredOnce(settings: NodeJS.ProcessEnv, phones: Phone[]) {
  const app = await openApp(readConfig(settings));
  try {
    const [{ id: companyId = '' } = {}] = await app.services.companies.all();
    const db = app.services.readerOf(companyId);
    const records = await db.selectFrom('attendanceRecords').selectAll().execute();
    const messages = await db.selectFrom('messages').selectAll().orderBy('seq').execute();
    const comments = await db.selectFrom('comments').selectAll().orderBy('id').execute();
    const tasks = await db.selectFrom('tasks').selectAll().execute();
    const keys = (await db.selectFrom('media').select('key').execute()).map(({ key }) => key);

    for (const { id, acknowledged } of phones) {
      const punches = records
        .filter(({ userId }) => userId === id)
        .flatMap((record) => (record.checkOutAt === null ? [record.id] : [record.id, record.id]));
      const textsOf = (rows: { text: string | null }[]) =>
        rows.map(({ text }) => text).filter((text) => text?.startsWith(id));

      expect(punches.sort()).toEqual(acknowledged.punches.toSorted());
      expect(textsOf(messages)).toEqual(acknowledged.messages);
      expect(textsOf(comments).sort()).toEqual(acknowledged.edits.toSorted());
      expect(tasks.find(({ creatorId }) => creatorId === id)?.description).toBe(
        acknowledged.edits.at(-1),
      );
      for (const { key, hash } of acknowledged.uploads) {
        const bytes = await app.services.media.get(companyId, key);
        expect([keys.includes(key), bytes && sha256(bytes)]).toEqual([true, hash]);
      }
    }
  } finally {
    await app.close();
  }
}
