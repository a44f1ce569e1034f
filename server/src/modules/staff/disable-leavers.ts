import { dateIn } from '@allone/domain/calendar';
import type { Change, Scope, Unattended } from '#platform/features/index';
import { activeAdminIds } from './authority';
import { lastShiftEnd } from './extension-points';
import { lockStaffList, saveStaff } from './save-staff';

/** Disables people once their last day and its last shift have ended. */
export async function disableLeavers(context: Unattended) {
  for (const { id } of await pastTheirLastDay(context).select('id').execute()) {
    if (await whoIsDue(context, id)) await context.write((change) => disable(change, id));
  }
}

function pastTheirLastDay({ db, company, now }: Scope) {
  return db
    .selectFrom('users')
    .where('lastDay', '<', dateIn(company.zone, now))
    .where('status', '=', 'active');
}

async function whoIsDue(scope: Scope, id: string) {
  const person = await pastTheirLastDay(scope).selectAll().where('id', '=', id).executeTakeFirst();
  if (!person?.lastDay) return null;
  // The last HR admin stays until there is another.
  if (person.role === 'hr_admin' && (await activeAdminIds(scope.db)).length === 1) return null;
  for (const endOfLastShift of lastShiftEnd.providers(scope)) {
    if (((await endOfLastShift(scope, id, person.lastDay)) ?? 0) > scope.now) return null;
  }
  return person;
}

async function disable(change: Change, id: string) {
  await lockStaffList(change);
  const before = await whoIsDue(change, id);
  if (before) await saveStaff(change, [{ before, after: { ...before, status: 'disabled' } }]);
}
