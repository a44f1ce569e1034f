import { endSessionsOf, findCredential, saveCredentials } from '#platform/auth/index';
import { lockRows } from '#platform/database/index';
import { invalid } from '#platform/errors';
import type { Input, Staging } from '#platform/features/index';
import { checkOwnPassword } from './check-password';
import { presentAccount } from './present-account';

export async function changePassword(
  context: Staging,
  { body }: Input<'POST /auth/change-password'>,
) {
  const { actor, company, services } = context;
  const checked = await checkOwnPassword(context, 'currentPassword', body.currentPassword);
  if (body.newPassword === body.currentPassword) {
    throw invalid('newPassword', 'Choose a password that differs from the current one');
  }
  const credential = await services.passwords.permanent(body.newPassword);

  return context.write(async (change) => {
    // The same order as a change to the staff list, such as a reset, which must not be undone.
    await lockRows(change.db, 'companies', [company.id]);
    await lockRows(change.db, 'users', [actor.id]);
    const current = await findCredential(change.db, actor.id);
    if (current?.passwordHash !== checked.passwordHash) {
      throw invalid('currentPassword', 'Wrong password');
    }

    await saveCredentials(change.db, [{ ...credential, userId: actor.id }]);
    await endSessionsOf(change, [actor.id], actor.sessionId);
    change.markStale([actor.id], '/sessions');
    if (actor.mustChangePassword) change.markStale('administer', '/users');
    return presentAccount(change, actor.id);
  });
}
