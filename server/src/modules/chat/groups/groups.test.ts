import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { chatAs, startDirect, startGroup } from '#testing/chat';
import { upload } from '#testing/files';
import { setUp } from '#testing/vitest';

async function withGroup() {
  const context = await setUp();
  const hire = (fullName) => context.company.hire({ fullName });
  const [ana, ben, cleo] = [await hire('Ana'), await hire('Ben'), await hire('Cleo')];
  const group = await startGroup(ana, [ben]);
  const params = { id: group.id };
  return {
    ...context,
    ana,
    ben,
    cleo,
    group,
    params,
    anas: await chatAs(ana),
    add: (by, ...people) =>
      by.call('POST /conversations/:id/members', {
        params,
        body: { memberIds: people.map(({ id }) => id) },
      }),
    removal: ({ id }) => ({ params: { ...params, userId: id } }),
  };
}

async function expectShutOut(person, group, messageId, key) {
  const params = { id: group.id };
  const ofMessage = { params: { id: messageId } };
  const requests = [
    ['GET /conversations/:id', { params }],
    ['GET /conversations/:id/messages', { params }],
    ['GET /conversations/:id/changes', { params, query: { after: 0 } }],
    ['GET /conversations/:id/members', { params }],
    ['POST /conversations/:id/members', { params, body: { memberIds: [person.id] } }],
    ['GET /messages', { query: { q: 'plan', conversationId: group.id } }],
    ['GET /messages/:id', ofMessage],
    ['POST /messages/:id/recall', ofMessage],
    ['PUT /messages/:id/reactions', { ...ofMessage, body: { emoji: '👍', on: true } }],
    ['GET /media/:key/url', { params: { key } }],
  ];
  for (const [route, request] of requests) {
    expect((await person.refusal(route, request)).status, route).toBe(404);
  }
  expect((await person.call('GET /messages', { query: { q: 'plan' } })).items).toEqual([]);
  expect(JSON.stringify(await person.call('GET /conversations'))).not.toContain(group.id);
  const socket = await chatAs(person);
  expect(await socket.attempt(group, 'Hello?')).toMatchObject({ code: 'not_found' });
  for (const event of ['message:read', 'message:typing']) {
    expect(await socket.send(event, { conversationId: group.id })).toMatchObject({
      code: 'not_found',
    });
  }
}

test('neither HR nor leadership can enter a conversation', async () => {
  const { company, hr, ana, anas, group } = await withGroup();
  const imageKey = await upload(ana);
  const { id } = await anas.say(group, { text: 'The plan', imageKey });
  await expectShutOut(hr, group, id, imageKey);
  await expectShutOut(await company.hire({ role: 'leadership' }), group, id, imageKey);
});

test("a department that is given a chat's id opens no way into that chat", async () => {
  const { company, hr, ana, ben, anas, group, params } = await withGroup();
  await hr.call('POST /departments', { body: { id: group.id, name: 'Sales' } });
  const newcomer = await company.hire({ departmentId: group.id });
  for (const departmentId of [group.id, ben.departmentId]) {
    await hr.call('PATCH /users/:id', { params: { id: ben.id }, body: { departmentId } });
  }
  const imageKey = await upload(ana);
  const { id } = await anas.say(group, { text: 'The plan', imageKey });
  await expectShutOut(newcomer, group, id, imageKey);
  expect((await ben.call('GET /conversations/:id', { params })).memberCount).toBe(2);
});

test("nobody can take the place of a department's group", async () => {
  const { hr, ana, ben } = await withGroup();
  const { id } = await hr.call('POST /departments', { body: { name: 'Board' } });
  const body = { id, type: 'group', title: 'Board', memberIds: [ben.id] };
  expect((await ana.refusal('POST /conversations', { body })).status).toBe(409);
});

test.for([0, 25])("a removed member's open socket gets nothing more (%i others)", async (more) => {
  const { company, ana, ben, cleo, anas, group, add, removal } = await withGroup();
  await add(ana, cleo, ...(await Promise.all(range(more).map(() => company.hire()))));
  const bens = await chatAs(ben);
  const imageKey = await upload(ana);
  const { id } = await anas.say(group, { text: 'The plan', imageKey });
  const own = await bens.say(group, { tempId: 'own', text: 'Agreed' });

  await ana.call('DELETE /conversations/:id/members/:userId', removal(ben));
  await bens.next('conversation:changed');
  const heard = bens.received.length;
  await anas.say(group, { text: 'A new plan', replyToId: own.id });
  await anas.send('message:typing', { conversationId: group.id });
  await anas.send('message:read', { conversationId: group.id });
  await ana.call('PATCH /messages/:id', { params: { id }, body: { text: 'The old plan' } });
  await ana.call('POST /messages/:id/recall', { params: { id: own.id } });

  // Events keep their order on one socket, so this ack comes after anything sent to it before.
  expect(await bens.say(group, { tempId: 'own', text: 'Agreed' })).toEqual(own);
  expect(bens.received.slice(heard).map(({ name }) => name)).toEqual(['message:ack']);
  await expectShutOut(ben, group, id, imageKey);
});

test('a new member sees nothing from before, in history, events, quotes or search', async () => {
  const { ana, ben, cleo, anas, group, params, add } = await withGroup();
  const imageKey = await upload(ana);
  const old = await anas.say(group, { text: 'Secret figures', imageKey });
  const [bens, cleos] = [await chatAs(ben), await chatAs(cleo)];
  await add(ben, cleo);
  await ana.call('PATCH /messages/:id', { params: { id: old.id }, body: { text: 'Secret sums' } });
  await anas.say(group, { text: 'See the sums', replyToId: old.id });

  const isReply = ({ replyTo }) => replyTo !== null;
  expect((await bens.next('message:new', isReply)).replyTo.text).toBe('Secret sums');
  expect((await cleos.next('message:new', isReply)).replyTo.kind).toBe('hidden');
  const seen = [
    cleos.received,
    await cleo.call('GET /conversations/:id/messages', { params }),
    await cleo.call('GET /conversations/:id/changes', { params, query: { after: 0 } }),
    await cleo.call('GET /conversations'),
    await cleo.call('GET /messages', { query: { q: 'sums' } }),
  ];
  for (const reply of seen) {
    expect(JSON.stringify(reply)).toContain('See the sums');
    expect(JSON.stringify(reply)).not.toContain('Secret');
  }
  const link = await cleo.refusal('GET /media/:key/url', { params: { key: imageKey } });
  expect(link.status).toBe(404);
});

test('the owner manages a group, hands it over, and is succeeded on leaving', async () => {
  const { ana, ben, cleo, params, add, removal } = await withGroup();
  await add(ben, cleo);
  for (const body of [{ title: 'Mine' }, { announcement: 'Hi' }, { ownerId: ben.id }]) {
    expect((await ben.refusal('PATCH /conversations/:id', { params, body })).status).toBe(403);
  }
  const REMOVE = 'DELETE /conversations/:id/members/:userId';
  expect((await ben.refusal(REMOVE, removal(cleo))).status).toBe(403);

  const body = { title: 'Tết launch', announcement: 'Doors at nine', ownerId: cleo.id };
  await ana.call('PATCH /conversations/:id', { params, body });
  expect(await ben.call('GET /conversations/:id', { params })).toMatchObject(body);
  await cleo.call(REMOVE, removal(cleo));
  expect(await ben.call('GET /conversations/:id', { params })).toMatchObject({
    ownerId: ana.id,
    memberCount: 2,
    unreadCount: 0,
  });
  const { items } = await ben.call('GET /conversations/:id/messages', { params });
  expect(items.map(({ notice }) => notice.type).reverse()).toEqual([
    'added',
    'renamed',
    'announced',
    'handedOver',
    'left',
  ]);

  const direct = { id: (await startDirect(ana, ben)).id };
  const third = { params: direct, body: { memberIds: [cleo.id] } };
  expect((await ana.refusal('POST /conversations/:id/members', third)).status).toBe(403);
});

test("a department's group follows the staff list, and a leaver leaves all groups", async () => {
  const { company, hr, ana, ben, params } = await withGroup();
  const { id } = await hr.call('POST /departments', { body: { name: 'Sales' } });
  const lead = await company.hire({ fullName: 'Lina', departmentId: id, role: 'manager' });
  const update = (person, body) => hr.call('PATCH /users/:id', { params: { id: person.id }, body });
  const names = async (person, conversation) =>
    (await person.call('GET /conversations/:id/members', { params: conversation })).items.map(
      ({ fullName }) => fullName,
    );

  await update(ana, { departmentId: id });
  await hr.call('PATCH /departments/:id', { params: { id }, body: { name: 'Export' } });
  expect(await names(lead, { id })).toEqual(['Ana', 'Lina']);
  expect(await names(ben, { id: ben.departmentId })).not.toContain('Ana');
  const announce = { params: { id }, body: { announcement: 'Targets are out' } };
  expect((await ana.refusal('PATCH /conversations/:id', announce)).status).toBe(403);
  await lead.call('PATCH /conversations/:id', announce);
  expect(await ana.call('GET /conversations/:id', { params: { id } })).toMatchObject({
    title: 'Export',
    announcement: 'Targets are out',
    actions: [],
  });

  await update(ana, { status: 'disabled' });
  expect(await names(lead, { id })).toEqual(['Lina']);
  expect(await ben.call('GET /conversations/:id', { params })).toMatchObject({
    memberIds: [ben.id],
    ownerId: ben.id,
  });
  await update(ana, { status: 'active' });
  expect(await names(lead, { id })).toEqual(['Ana', 'Lina']);
});
