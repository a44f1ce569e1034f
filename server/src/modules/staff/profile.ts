import { claimMedia, type MediaHolder } from '#modules/media/index';
import type { Input, Scope, Writing } from '#platform/features/index';
import { lockStaffList, saveStaff } from './save-staff';
import { presentUser, requireUser } from './user-queries';

export async function updateProfile(change: Writing, { body }: Pick<Input<'PATCH /me'>, 'body'>) {
  await lockStaffList(change);
  const before = await requireUser(change.db, change.actor.id);
  const { phone = before.phone, avatarKey = before.avatarKey } = body;
  if (body.avatarKey) {
    await claimMedia(change, [body.avatarKey], { kind: 'image', field: 'avatarKey' });
  }

  const after = { ...before, phone, avatarKey };
  await saveStaff(change, [{ before, after }]);
  return presentUser(after);
}

async function avatarsAmong({ db }: Scope, keys: string[]) {
  const people = await db
    .selectFrom('users')
    .select('avatarKey')
    .where('avatarKey', 'in', keys)
    .where('avatarKey', 'is not', null)
    .execute();
  return people.flatMap(({ avatarKey }) => avatarKey ?? []);
}

/** Everyone in the company may see everyone's photo. */
export const avatars: MediaHolder = { readable: avatarsAmong, referenced: avatarsAmong };
