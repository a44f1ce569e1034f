import { conversationActionsOf, type ConversationAction } from '@allone/domain/chat';
import { difference } from 'es-toolkit';
import { peopleByIds } from '#modules/staff/index';
import { forbidden, notFound } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { appendNotice } from '../append-message';
import { lockMembership, presentMembers, type Membership } from '../membership';
import { requireNewcomers } from './newcomers';
import { admit, dismiss } from './roster';

const NAMES_IN_NOTICE = 5;

function authorise({ actor }: Writing, conversation: Membership, action: ConversationAction) {
  if (conversationActionsOf(conversation, actor).includes(action)) return;
  if (conversation.type === 'direct') throw forbidden('A direct chat is between two people');
  if (!conversation.departmentId) throw forbidden("Only the group's owner can do this");
  throw forbidden(
    action === 'announce'
      ? "Only a manager can set a department's announcement"
      : "A department's group follows the staff list",
  );
}

async function requireMemberName(change: Writing, conversation: Membership, userId: string) {
  const isMember = (await presentMembers(change.db, conversation.id)).includes(userId);
  const person = isMember && (await peopleByIds(change.db, [userId])).get(userId);
  if (!person) throw notFound('Member');
  return person.fullName;
}

export async function updateGroup(
  change: Writing,
  { params: { id }, body }: Pick<Input<'PATCH /conversations/:id'>, 'params' | 'body'>,
) {
  const conversation = await lockMembership(change, id);
  const { title, ownerId } = body;
  const update = change.db.updateTable('conversations').where('id', '=', id);

  if (title !== undefined && title !== conversation.title) {
    authorise(change, conversation, 'manage');
    await update.set({ title }).execute();
    await appendNotice(change, id, { type: 'renamed', subject: title });
  }
  const announcement = body.announcement === undefined ? undefined : body.announcement || null;
  if (announcement !== undefined && announcement !== conversation.announcement) {
    authorise(change, conversation, 'announce');
    await update.set({ announcement }).execute();
    await appendNotice(change, id, { type: 'announced' });
  }
  if (ownerId !== undefined && ownerId !== conversation.ownerId) {
    authorise(change, conversation, 'manage');
    const subject = await requireMemberName(change, conversation, ownerId);
    await update.set({ ownerId }).execute();
    await appendNotice(change, id, { type: 'handedOver', subject });
  }
}

export async function addMembers(
  change: Writing,
  { params, body }: Pick<Input<'POST /conversations/:id/members'>, 'params' | 'body'>,
) {
  const conversation = await lockMembership(change, params.id);
  authorise(change, conversation, 'addMembers');
  const newIds = difference(body.memberIds, await presentMembers(change.db, conversation.id));
  const people = await requireNewcomers(change.db, newIds, conversation.memberCount);
  if (people.length === 0) return;

  await admit(change, conversation, newIds);
  const names = people.slice(0, NAMES_IN_NOTICE).map(({ fullName }) => fullName);
  const more = people.length - names.length;
  await appendNotice(change, params.id, { type: 'added', subject: names.join(', '), more });
}

export async function removeMember(
  change: Writing,
  { params: { id, userId } }: Input<'DELETE /conversations/:id/members/:userId'>,
) {
  const conversation = await lockMembership(change, id);
  if (userId === change.actor.id) {
    authorise(change, conversation, 'leave');
    // Only a member can write the notice, so it comes first.
    await appendNotice(change, id, { type: 'left' });
    await dismiss(change, conversation, [userId]);
  } else {
    authorise(change, conversation, 'manage');
    const subject = await requireMemberName(change, conversation, userId);
    await dismiss(change, conversation, [userId]);
    await appendNotice(change, id, { type: 'removed', subject });
  }
}
