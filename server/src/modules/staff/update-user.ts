import { dateIn } from '@allone/domain/calendar';
import type { Change, Input } from '#platform/features/index';
import { lockStaffList, saveStaff } from './save-staff';
import { edited } from './staff-record';
import { presentUser, requireUser } from './user-queries';
import { checkEdit } from './user-rules';

export async function updateUser(
  change: Change,
  { params, body }: Pick<Input<'PATCH /users/:id'>, 'params' | 'body'>,
) {
  const { db, company, now } = change;
  await lockStaffList(change);

  const before = await requireUser(db, params.id);
  await checkEdit(change, before, body);
  const after = edited(before, body, dateIn(company.zone, now));
  await saveStaff(change, [{ before, after }]);
  return presentUser({ ...before, ...after });
}
