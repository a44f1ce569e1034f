import { chatAs, startGroup } from '../chat';
import { upload } from '../files';
import type { TestCompany, TestPerson } from '../test-company';
import { unique, type Probe, type Probes } from './probe';

/** A group of the HR admin's, with a colleague and one message. */
async function addGroup(company: TestCompany) {
  const { id: memberId } = await company.hire();
  const { id } = await startGroup(company.hr, [{ id: memberId }]);
  const message = await (await chatAs(company.hr)).say({ id }, 'Hello');
  // The search index is filled here, and not by a timer while the walk compares rows.
  await company.hr.call('GET /messages', { query: { q: 'hello' } });
  return { id, memberId, messageId: message.id };
}

const thumbsUp = { emoji: '👍', on: true };

async function addChangedMessage(person: TestPerson, conversationId: string) {
  const { id } = await (await chatAs(person)).say({ id: conversationId }, 'And another thing');
  await person.call('PUT /messages/:id/reactions', { params: { id }, body: thumbsUp });
}

type Group = Awaited<ReturnType<typeof addGroup>>;

const inGroup =
  (request: (group: Group, company: TestCompany) => ReturnType<Probe>): Probe =>
  async (company) =>
    request(await addGroup(company), company);

const ofGroup = inGroup(({ id }) => ({ params: { id } }));
const ofMessage = inGroup(({ messageId }) => ({ params: { id: messageId } }));
const aboutGroup = inGroup(({ id }) => ({ body: { conversationId: id } }));

export const chatProbes: Probes = {
  'GET /conversations': inGroup(() => ({})),
  'GET /conversations/:id': ofGroup,
  'POST /conversations': inGroup(({ memberId }) => ({
    body: { type: 'direct', memberIds: [memberId] },
  })),
  'PATCH /conversations/:id': inGroup(({ id, memberId }) => ({
    params: { id },
    body: { ownerId: memberId },
  })),
  'PATCH /conversations/:id/settings': inGroup(({ id }) => ({
    params: { id },
    body: { muted: true },
  })),
  'GET /conversations/:id/members': inGroup(({ id }, { hr, hire }) => ({
    params: { id },
    async addRow() {
      const body = { memberIds: [(await hire()).id] };
      await hr.call('POST /conversations/:id/members', { params: { id }, body });
    },
  })),
  'POST /conversations/:id/members': inGroup(async ({ id }, company) => ({
    params: { id },
    body: { memberIds: [(await company.hire()).id] },
  })),
  'DELETE /conversations/:id/members/:userId': inGroup(({ id, memberId }) => ({
    params: { id, userId: memberId },
  })),
  'GET /conversations/:id/messages': inGroup(({ id }, { hr }) => ({
    params: { id },
    addRow: () => addChangedMessage(hr, id),
  })),
  'GET /conversations/:id/changes': inGroup(({ id }, { hr }) => ({
    params: { id },
    query: { after: 0 },
    addRow: () => addChangedMessage(hr, id),
  })),
  'GET /messages': inGroup(({ id }) => ({ query: { q: 'hello', conversationId: id } })),
  'GET /messages/:id': ofMessage,
  'PATCH /messages/:id': inGroup(({ messageId, memberId }) => ({
    params: { id: messageId },
    body: { text: 'Hello @Person 1', mentionIds: [memberId] },
  })),
  'POST /messages/:id/recall': ofMessage,
  'PUT /messages/:id/reactions': inGroup(({ messageId }) => ({
    params: { id: messageId },
    body: thumbsUp,
  })),
  'message:send': inGroup(async ({ id: conversationId, messageId, memberId }, { hr }) => ({
    body: {
      tempId: unique('reply'),
      conversationId,
      text: '@Person 1',
      mentionIds: [memberId],
      replyToId: messageId,
      imageKey: await upload(hr),
    },
    variants: [
      { tempId: 'file', conversationId, fileKey: await upload(hr) },
      { tempId: 'forward', conversationId, forwardOfId: messageId },
    ],
  })),
  'message:read': aboutGroup,
  'message:typing': aboutGroup,
};
