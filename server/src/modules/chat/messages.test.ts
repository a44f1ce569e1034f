import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { chatAs, startDirect, startGroup } from '#testing/chat';
import { companyRows } from '#testing/company-rows';
import { imageFile, upload } from '#testing/files';
import { setUp } from '#testing/vitest';
import { countUnread } from './index';

async function twoPeople(options?) {
  const context = await setUp(options);
  const ana = await context.company.hire({ fullName: 'Ana Silva' });
  const ben = await context.company.hire({ fullName: 'Ben Carter' });
  const chat = await startDirect(ana, ben);
  const params = { id: chat.id };
  return {
    ...context,
    ana,
    ben,
    chat,
    anas: await chatAs(ana),
    bens: await chatAs(ben),
    history: (person, query?) => person.call('GET /conversations/:id/messages', { params, query }),
    summary: (person) => person.call('GET /conversations/:id', { params }),
  };
}

const textsOf = ({ items }) => items.map(({ text }) => text);

test('a message is acknowledged, delivered and kept, and its markup stays text', async () => {
  const { ana, ben, chat, anas, bens, history, summary } = await twoPeople();
  const text = '<b>Xin chào</b> 👋';
  const ack = await anas.say(chat, { tempId: 'one', text });
  expect(ack).toMatchObject({ tempId: 'one', state: 'sent' });

  const delivered = await bens.next('message:new');
  expect(delivered).toMatchObject({ id: ack.id, senderId: ana.id, text, state: 'sent' });
  expect((await history(ben)).items).toEqual([delivered]);
  expect(await summary(ben)).toMatchObject({ unreadCount: 1, lastMessage: delivered });
  expect(await summary(ana)).toMatchObject({ unreadCount: 0, faces: [{ id: ben.id }] });
});

test('two people have one direct chat, even if both start it at once', async () => {
  const { company } = await setUp();
  const [ana, ben] = [await company.hire(), await company.hire()];
  const chats = await Promise.all(
    range(6).map((turn) => (turn % 2 ? startDirect(ana, ben) : startDirect(ben, ana))),
  );
  expect(new Set(chats.map(({ id }) => id)).size).toBe(1);
  expect(chats[0].memberIds.toSorted()).toEqual([ana.id, ben.id].sort());
});

test('a resend gets the first message: at the same moment, and after a restart', async () => {
  const { server, ana, ben, chat, history } = await twoPeople({ onDisk: true });
  const message = { tempId: 'once', text: 'First' };
  const devices = await Promise.all(range(4).map(() => chatAs(ana)));
  const acks = await Promise.all(devices.map((device) => device.say(chat, message)));
  await server.restart();
  acks.push(await (await chatAs(ana)).say(chat, { ...message, text: 'Second' }));

  expect(new Set(acks.map(({ id }) => id)).size).toBe(1);
  expect(await history(ben)).toMatchObject({ items: [{ text: 'First', seq: 1 }], lastSeq: 1 });
  await (await chatAs(ben)).say(chat, message);
  expect((await history(ben)).items).toHaveLength(2);
});

test('bad input gets a failed ack that says why, and stores nothing', async () => {
  const { ana, ben, chat, anas, history } = await twoPeople();
  const note = await upload(ana, { name: 'note.txt', bytes: Buffer.from('Hi') }, 'file');
  const refusals = [
    [' \n ', 'Write a message first'],
    ['x'.repeat(4001), 'Use at most 4,000 characters'],
    ['a\0b', 'Remove the characters that are not text'],
    [{ imageKey: await upload(ben) }, 'Upload not found'],
    [{ imageKey: note }, 'Choose an image'],
    [{ imageKey: await upload(ana), fileKey: note }, 'Send one image or file in each message'],
    [{ text: 'Hi', replyToId: chat.id }, 'Message not found'],
  ];
  for (const [content, message] of refusals) {
    expect(await anas.attempt(chat, content)).toMatchObject({ state: 'failed', message });
  }
  for (const payload of [null, 7, 'text', [], { tempId: {} }]) {
    for (const event of ['message:send', 'message:read', 'message:typing']) {
      expect(await anas.send(event, payload)).toMatchObject({ code: 'invalid' });
    }
  }
  expect(await history(ben)).toMatchObject({ items: [], lastSeq: 0 });
  await anas.say(chat, 'x'.repeat(4000));
});

test('an image over 10 MB is refused, also when it was uploaded as a file', async () => {
  const { ana, ben, chat, anas, history } = await twoPeople();
  const photo = await imageFile();
  const file = { ...photo, bytes: Buffer.concat([photo.bytes, Buffer.alloc(10 * 1024 * 1024)]) };
  expect(await ana.refusal('POST /media', { file, query: { kind: 'image' } })).toMatchObject({
    status: 413,
    message: 'The image is larger than 10 MB',
  });
  const imageKey = await upload(ana, file, 'file');
  expect(await anas.attempt(chat, { imageKey })).toMatchObject({ state: 'failed' });
  expect((await history(ben)).items).toEqual([]);
});

test('a flood is refused until the next minute', async () => {
  const { clock, chat, anas } = await twoPeople({ env: { RATE_LIMIT_SCALE: '0.1' } });
  for (const number of range(30)) await anas.say(chat, `Number ${number}`);
  const message = { tempId: 'late', text: 'One more' };
  expect(await anas.attempt(chat, message)).toMatchObject({ code: 'too_many_requests' });
  clock.set('2027-01-12T08:01:00+07:00');
  await anas.say(chat, message);
});

test('the read mark only moves forward, and own and recalled messages are never unread', async () => {
  const { server, company, ana, ben, chat, anas, bens, history, summary } = await twoPeople();
  const otherDevice = await ben.connect();
  const sent = [];
  for (const text of ['a', 'b', 'c', 'd']) sent.push(await anas.say(chat, text));
  await bens.say(chat, 'e');
  await ana.call('POST /messages/:id/recall', { params: { id: sent[3].id } });
  expect((await summary(ben)).unreadCount).toBe(3);

  for (const seq of [2, 1]) await bens.send('message:read', { conversationId: chat.id, seq });
  const mark = { conversationId: chat.id, userId: ben.id, seq: 2 };
  expect([await otherDevice.next('message:read'), await anas.next('message:read')]).toEqual([
    mark,
    mark,
  ]);
  expect(await summary(ben)).toMatchObject({ readSeq: 2, unreadCount: 1 });
  const readBy = (await history(ana)).items.map((message) => message.readBy);
  expect(readBy).toEqual([[], [], [], [ben.id], [ben.id]]);

  const onTab = () => countUnread({ db: server.services.readerOf(company.id), actor: ben });
  expect(await onTab()).toBe(1);
  const mute = { params: { id: chat.id }, body: { muted: true } };
  await ben.call('PATCH /conversations/:id/settings', mute);
  expect(await onTab()).toBe(0);

  // A mark from the future must not swallow what is sent later.
  await bens.send('message:read', { conversationId: chat.id, seq: 999 });
  await anas.say(chat, 'f');
  expect(await summary(ben)).toMatchObject({ unreadCount: 1, muted: true });
});

test('history is paged both ways, and changes list what was missed', async () => {
  const { ana, ben, chat, anas, history } = await twoPeople();
  const sent = [];
  for (const number of range(1, 8)) sent.push(await anas.say(chat, `${number}`));

  const latest = await history(ben, { limit: 3 });
  const older = await history(ben, { limit: 4, cursor: latest.nextCursor });
  expect([textsOf(latest), latest.hasNewer]).toEqual([['7', '6', '5'], false]);
  expect([textsOf(older), older.nextCursor, older.hasNewer]).toEqual([
    ['4', '3', '2', '1'],
    null,
    true,
  ]);
  const newer = await history(ben, { limit: 2, after: 4 });
  expect([textsOf(newer), newer.hasNewer]).toEqual([['6', '5'], true]);

  await ana.call('PATCH /messages/:id', { params: { id: sent[0].id }, body: { text: 'one' } });
  const like = { params: { id: sent[1].id }, body: { emoji: '👍', on: true } };
  for (const person of [ben, ben, ana]) await person.call('PUT /messages/:id/reactions', like);
  const changes = (after) =>
    ben.call('GET /conversations/:id/changes', { params: { id: chat.id }, query: { after } });
  expect(await changes(6)).toMatchObject({
    lastSeq: 10,
    items: [
      { text: 'one', version: 8, editedAt: expect.any(String) },
      { text: '2', version: 10, reactions: [{ emoji: '👍', userIds: [ben.id, ana.id] }] },
      { text: '7', version: 7 },
    ],
  });
  expect((await changes(10)).items).toEqual([]);
  expect((await changes(11)).items).toBeNull();
});

test('only the author edits, and a recall leaves nothing of the message in any table', async () => {
  const { server, company, ana, ben, chat, anas, bens, history } = await twoPeople();
  const file = { name: 'zebrafile.txt', bytes: Buffer.from('figures') };
  const fileKey = await upload(ana, file, 'file');
  const { id } = await anas.say(chat, { text: 'zebra draft', fileKey });
  await bens.say(chat, { text: 'Which?', replyToId: id });
  expect(textsOf(await ben.call('GET /messages', { query: { q: 'zebra' } }))).toHaveLength(1);

  const once = (key, body?) => ({ params: { id }, body, headers: { 'idempotency-key': key } });
  const edit = once('edit', { text: 'zebra final' });
  expect(await ben.refusal('PATCH /messages/:id', edit)).toMatchObject({ status: 403 });
  expect(await ben.refusal('POST /messages/:id/recall', once('no'))).toMatchObject({ status: 403 });
  await ana.call('PATCH /messages/:id', edit);
  await ben.call('PUT /messages/:id/reactions', once('like', { emoji: '🙏', on: true }));
  expect((await history(ben)).items[0].replyTo.text).toBe('zebra final');

  await ana.call('POST /messages/:id/recall', once('recall'));
  await bens.next('message:changed', ({ recalledAt }) => recalledAt !== null);
  expect((await history(ben)).items).toMatchObject([
    { replyTo: { kind: 'recalled', text: null } },
    { text: null, attachment: null, reactions: [] },
  ]);
  await expect
    .poll(async () => (await companyRows(server, company.id)).join('\n'))
    .not.toContain('zebra');
  expect(server.logLines.join()).not.toContain('zebra');
  expect(await ana.refusal('PATCH /messages/:id', edit)).toMatchObject({ status: 409 });
  expect(await bens.attempt(chat, { forwardOfId: id })).toMatchObject({ code: 'recalled' });
});

test('a forwarded image can be opened in its new chat, and a mention is flagged', async () => {
  const { company, ana, ben, chat, anas, bens } = await twoPeople();
  const cleo = await company.hire({ fullName: 'Cleo Park' });
  const group = await startGroup(ben, [cleo]);
  const key = await upload(ana);
  const { id } = await anas.say(chat, { imageKey: key });
  const link = { params: { key } };
  expect(await cleo.refusal('GET /media/:key/url', link)).toMatchObject({ status: 404 });
  const stolen = await (await chatAs(cleo)).attempt(group, { forwardOfId: id });
  expect(stolen).toMatchObject({ code: 'not_found' });

  await bens.say(group, { forwardOfId: id });
  await cleo.call('GET /media/:key/url', link);
  const ofCleo = () => cleo.call('GET /conversations/:id', { params: { id: group.id } });
  expect(await ofCleo()).toMatchObject({
    isMentioned: false,
    lastMessage: { isForwarded: true, attachment: { key, width: 80 } },
  });

  for (const mention of [{ text: '@Cleo Park, look', mentionIds: [cleo.id] }, 'Hi @everyone']) {
    const sent = await bens.say(group, mention);
    expect((await ofCleo()).isMentioned).toBe(true);
    await ben.call('POST /messages/:id/recall', { params: { id: sent.id } });
    expect((await ofCleo()).isMentioned).toBe(false);
  }
});
