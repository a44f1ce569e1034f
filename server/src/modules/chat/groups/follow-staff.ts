import { groupBy, uniq } from 'es-toolkit';
import type { StaffChange, StaffRecord } from '#modules/staff/index';
import { lockRows } from '#platform/database/index';
import type { Change } from '#platform/features/index';
import { presentMembers } from '../membership';
import { admit, dismiss } from './roster';

const departmentOf = (person: StaffRecord | null) =>
  person?.status === 'active' ? person.departmentId : null;

/** Keeps each department's group in step with its people, and takes leavers out of all groups. */
export async function followStaff(change: Change, changes: StaffChange[]) {
  const { db, now } = change;
  const moves = changes.filter(({ before, after }) => departmentOf(before) !== departmentOf(after));
  if (moves.length === 0) return;
  const arrivals = moves.map(({ after }) => after).filter(({ status }) => status === 'active');
  const departures = await departuresOf(change, moves);

  const departmentIds = uniq(arrivals.map(({ departmentId }) => departmentId)).sort();
  for (const id of departmentIds) {
    await db
      .insertInto('conversations')
      .values({ id, departmentId: id, type: 'group', lastMessageAt: now })
      .onConflict((existing) => existing.doNothing())
      .execute();
  }

  const ids = uniq([...departmentIds, ...departures.map(({ conversationId }) => conversationId)]);
  await lockRows(db, 'conversations', ids);
  const groups = await db
    .selectFrom('conversations')
    .select(['id', 'ownerId', 'departmentId', 'lastSeq'])
    .where('id', 'in', ids)
    .execute();
  const arriving = groupBy(arrivals, ({ departmentId }) => departmentId);
  const leaving = groupBy(departures, ({ conversationId }) => conversationId);

  for (const group of groups) {
    const leaverIds = leaving[group.id]?.map(({ userId }) => userId);
    const newcomerIds = arriving[group.id]?.map(({ id }) => id);
    if (leaverIds) await dismiss(change, group, leaverIds);
    // A caller chooses a department's id, and may have chosen that of a private chat.
    if (newcomerIds && group.departmentId) await admit(change, group, newcomerIds);
    // The rest of a department need not all fetch it again for each new colleague.
    if (!group.departmentId) await tellMembers(change, group.id);
  }
}

/** A department's group goes by the department's name. */
export const followDepartment = (change: Change, { id }: { id: string }) => tellMembers(change, id);

async function tellMembers(change: Change, conversationId: string) {
  const memberIds = await presentMembers(change.db, conversationId);
  change.publish(memberIds, 'conversation:changed', { conversationId });
}

async function departuresOf({ db }: Change, moves: StaffChange[]) {
  const statuses = new Map(moves.map(({ after }) => [after.id, after.status]));
  const memberships = await db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
    .select(['conversationId', 'userId', 'departmentId'])
    .where('userId', 'in', [...statuses.keys()])
    .where('type', '=', 'group')
    .execute();
  return memberships.filter(
    ({ userId, departmentId }) => departmentId !== null || statuses.get(userId) !== 'active',
  );
}
