import { groupBy, uniq } from 'es-toolkit';
import { notify, type SubjectSource } from '#modules/notifications/index';
import { approversOf, isAbove, teamsOf, type StaffChange } from '#modules/staff/index';
import { prepare, type Db } from '#platform/database/index';
import type { Change } from '#platform/features/index';

/** In place of an approver's id: whoever is an HR admin at the time. */
export const ANY_ADMIN = 'hr';

export interface NewRequest {
  /** The id of the feature's own record. */
  id: string;
  kind: string;
  userId: string;
  /** Notifies nobody, for what the server lists by itself. */
  quiet?: boolean;
}

async function routeOf(db: Db, userId: string) {
  const approvers = await approversOf(db, userId);
  const [nearest] = approvers;
  const isLeader = nearest !== undefined && (await isAbove(db, nearest, userId));
  return { approvers, approver: isLeader ? nearest : ANY_ADMIN };
}

/** Not every manager's: each app keeps its count loaded, and would fetch it for each request. */
function markInboxesStale(change: Change, approvers: string[]) {
  change.markStale(uniq(approvers), '/approvals');
  change.markStale('overseeCompany', '/approvals');
}

const insertRequest = prepare((db, row: NewRequest & { approver: string; createdAt: number }) =>
  db
    .insertInto('approvalRequests')
    .values({
      id: row.id,
      kind: row.kind,
      userId: row.userId,
      approver: row.approver,
      createdAt: row.createdAt,
    })
    .onConflict((existing) => existing.doNothing())
    .returning('id'),
);

/** Puts a request in the inbox. One that is already there keeps its place. */
export async function openRequest(change: Change, request: NewRequest) {
  const { approvers, approver } = await routeOf(change.db, request.userId);
  const added = await insertRequest(change.db, { ...request, approver, createdAt: change.now });
  if (added.length > 0 && !request.quiet) {
    await notify(change, approvers, { kind: 'approvals.requested', subjectId: request.id });
  }
  markInboxesStale(change, [approver]);
}

const deleteRequests = prepare((db, { ids }: { ids: string[] }) =>
  db.deleteFrom('approvalRequests').where('id', 'in', ids).returning('approver'),
);

/** Takes requests out of the inbox, and says how many were in it. */
export async function closeRequests(change: Change, ids: string[]) {
  const closed = ids.length > 0 ? await deleteRequests(change.db, { ids }) : [];
  if (closed.length > 0)
    markInboxesStale(
      change,
      closed.map(({ approver }) => approver),
    );
  return closed.length;
}

/** A waiting request follows its person's reporting line. */
export async function rerouteRequests(change: Change, changes: StaffChange[]) {
  const moved = changes.filter(
    ({ before, after }) =>
      before &&
      (['managerId', 'role', 'status'] as const).some((key) => before[key] !== after[key]),
  );
  if (moved.length === 0) return;

  const { db } = change;
  const movedIds = moved.map(({ after }) => after.id);
  const waiting = await db
    .selectFrom('approvalRequests')
    .innerJoin('users', 'users.id', 'approvalRequests.userId')
    .select(['userId', 'managerId'])
    .where((request) => request('userId', 'in', movedIds).or('userId', 'in', teamsOf(db, movedIds)))
    .execute();

  // People with one manager share a route.
  for (const team of Object.values(groupBy(waiting, ({ managerId }) => managerId ?? ''))) {
    const userIds = uniq(team.map(({ userId }) => userId));
    const { approver } = await routeOf(db, userIds[0]!);
    await db
      .updateTable('approvalRequests')
      .set({ approver })
      .where('userId', 'in', userIds)
      .execute();
  }
  change.markStale('leadTeam', '/approvals');
}

export const requestSubjects: SubjectSource = {
  kinds: ['approvals.requested'],
  describe: async (_, ids) =>
    new Map(ids.map((id) => [id, { title: 'Approvals', path: '/approvals' }])),
};
