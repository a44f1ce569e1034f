import { notify, type SubjectSource } from '#modules/notifications/index';
import {
  activeAdmins,
  findUserByLogin,
  hasNeverSignedIn,
  lockStaffList,
  prepareSlip,
  prepareSlips,
  requireDepartment,
  requireUser,
  selectUsers,
} from '#modules/staff/index';
import { audit } from '#platform/audit';
import { endSessionsOf, saveCredentials } from '#platform/auth/index';
import { lockRows, type Db } from '#platform/database/index';
import { conflict, forbidden, OperatorError } from '#platform/errors';
import type { Change, Input, Staging } from '#platform/features/index';

/** Whoever resets a password can enter that account, so its owner is always told who it was. */
export async function resetPassword(change: Change, userId: string) {
  const { db, actorId } = change;
  await lockStaffList(change);
  await lockRows(db, 'users', [userId]);
  const user = await requireUser(db, userId);
  if (userId === actorId) throw forbidden('Change your own password under More');
  if (user.status === 'disabled') throw conflict('has_left', `Re-enable ${user.fullName} first`);

  const department = await requireDepartment(db, user.departmentId);
  const { slip, credential } = prepareSlip(change, user, department.name);
  await saveCredentials(db, [credential]);
  if (user.temporaryUntil === null) {
    await db
      .updateTable('credentials')
      .set({ hadOwnPassword: true })
      .where('userId', '=', userId)
      .execute();
  }
  await endSessionsOf(change, [userId]);

  const subject = { id: userId, name: user.fullName };
  await audit(change, { action: 'user.password_reset', subject });
  const kind = actorId ? 'accounts.passwordReset' : 'accounts.passwordResetByOperator';
  await notify(change, [userId], { kind, subjectId: userId });
  change.markStale('administer', '/users');
  return slip;
}

export const passwordResets: SubjectSource = {
  kinds: ['accounts.passwordReset', 'accounts.passwordResetByOperator'],
  async describe({ db, actor }) {
    const { fullName } = await requireUser(db, actor.id);
    return new Map([[actor.id, { title: fullName, path: '/devices' }]]);
  },
};

/** For the operator. The login may be left out where the company has one HR admin. */
export async function resetAdminPassword(change: Change, login: string | undefined) {
  const admins = await activeAdmins(change.db);
  const named = login === undefined ? undefined : await findUserByLogin(change.db, login);
  const [admin, another] = admins.filter(({ id }) => login === undefined || id === named?.id);
  if (!admin || another) {
    const logins = admins.map((each) => each.login).join(', ');
    throw new OperatorError(`Name one of the HR admins with --login: ${logins}`);
  }
  return resetPassword(change, admin.id);
}

const neverSignedIn = (db: Db) =>
  selectUsers(db).where('status', '=', 'active').where(hasNeverSignedIn);

/** Replaces the slips that were lost or have expired. The old ones stop working. */
export async function reissueSlips(context: Staging, { body }: Input<'POST /users/slips'>) {
  const { db, company } = context;
  const department = body.departmentId ? await requireDepartment(db, body.departmentId) : null;
  let people = neverSignedIn(db);
  if (department) people = people.where('departmentId', '=', department.id);
  const departments = await db.selectFrom('departments').selectAll().execute();
  const prepared = await prepareSlips(context, await people.execute(), departments);

  return context.write(async (change) => {
    await lockStaffList(change);
    // Somebody who has set their password in the meantime keeps it.
    const still = await neverSignedIn(change.db).clearSelect().select('users.id').execute();
    const waiting = new Set(still.map(({ id }) => id));
    const issued = prepared.filter(({ slip }) => waiting.has(slip.id));
    if (issued.length === 0) return { slips: [] };

    const ids = issued.map(({ slip }) => slip.id);
    await lockRows(change.db, 'users', ids);
    await saveCredentials(
      change.db,
      issued.map(({ credential }) => credential),
    );
    await endSessionsOf(change, ids);
    const subject = department ?? company;
    await audit(change, { action: 'slips.issued', subject, after: { people: ids.length } });
    return { slips: issued.map(({ slip }) => slip) };
  });
}
