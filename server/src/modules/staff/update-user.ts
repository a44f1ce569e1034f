import { fold } from '@allone/domain/search';
import { audit } from '#platform/audit';
import { accessChanged, endSessionsOf } from '#platform/auth/index';
import type { Change, Input } from '#platform/features/index';
import { staffChanges } from './extension-points';
import { loginKey, presentUser, requireUser } from './user-queries';
import { checkAnAdminRemains, checkUser, lockStaffList } from './user-rules';

export async function updateUser(
  change: Change,
  { params: { id }, body }: Pick<Input<'PATCH /users/:id'>, 'params' | 'body'>,
) {
  const { db } = change;
  await lockStaffList(change);

  const before = await requireUser(db, id);
  const after = { ...before, ...body };
  await checkUser(db, after, before);
  await db
    .updateTable('users')
    .set({ ...body, sortName: fold(after.fullName), codeKey: loginKey(after.employeeCode) })
    .where('id', '=', id)
    .execute();
  if (before.role === 'hr_admin') await checkAnAdminRemains(db);

  if (after.status === 'disabled') await endSessionsOf(change, [id]);
  else if (after.role !== before.role) await accessChanged(change);

  await audit(change, {
    action: 'user.updated',
    subject: { id, name: after.fullName },
    before,
    after: body,
  });
  for (const react of staffChanges.providers(change)) await react(change, [{ before, after }]);
  change.markStale('everyone', '/users');
  change.markStale([id], '/me');
  return presentUser(after);
}
