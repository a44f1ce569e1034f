import { audit } from '#platform/audit';
import { wholeList, type Db } from '#platform/database/index';
import { invalid } from '#platform/errors';
import type { Input, Scope, Writing } from '#platform/features/index';
import { handOver, type HandOverPart, type StaffChange } from './extension-points';
import { isAbove } from './reporting-lines';
import { lockStaffList, saveStaff } from './save-staff';
import { requireActiveUser, requireUser } from './user-queries';

const MOST_EXAMPLES = 5;

export async function listHoldings(scope: Scope, { params }: Input<'GET /users/:id/hand-over'>) {
  const leaver = await requireUser(scope.db, params.id);
  const parts = [];
  for (const part of handOver.providers(scope)) {
    const held = await part.heldBy(scope, leaver);
    const examples = held.slice(0, MOST_EXAMPLES).map(({ title }) => title);
    parts.push({ kind: part.kind, count: held.length, examples, needsSuccessor: 'move' in part });
  }
  return wholeList(parts.filter(({ count }) => count > 0));
}

export async function handOverPart(
  change: Writing,
  { params, body: { kind, successorId } }: Input<'POST /users/:id/hand-over'>,
) {
  const part = handOver.providers(change).find((each) => each.kind === kind);
  if (!part) throw invalid('kind', 'There is no such part');
  await lockStaffList(change);
  const leaver = await requireUser(change.db, params.id);
  const count = (await part.heldBy(change, leaver)).length;

  if ('release' in part) await part.release(change, leaver);
  else if (!successorId || successorId === leaver.id) {
    throw invalid('successorId', 'Choose somebody else to take over');
  } else {
    await part.move(change, leaver, await requireActiveUser(change.db, successorId, 'successorId'));
  }

  change.markStale('administer', '/users');
  if (count === 0) return;
  await audit(change, {
    action: 'user.handed_over',
    subject: { id: leaver.id, name: leaver.fullName },
    after: { area: kind, count, ...('move' in part && { successorId }) },
  });
}

const reportsOf = (db: Db, managerId: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('managerId', '=', managerId)
    .where('status', '=', 'active')
    .orderBy('sortName')
    .execute();

export const directReports: HandOverPart = {
  kind: 'staff',
  async heldBy({ db }, leaver) {
    return (await reportsOf(db, leaver.id)).map(({ id, fullName }) => ({ id, title: fullName }));
  },
  async move(change, leaver, successor) {
    const reports = (await reportsOf(change.db, leaver.id)).filter(({ id }) => id !== successor.id);
    const changes: StaffChange[] = reports.map((before) => ({
      before,
      after: { ...before, managerId: successor.id },
    }));
    // Somebody promoted from within the team takes the leaver's place, or there would be a cycle.
    if (await isAbove(change.db, leaver.id, successor.id)) {
      changes.push({ before: successor, after: { ...successor, managerId: leaver.managerId } });
    }
    await saveStaff(change, changes);
  },
};
