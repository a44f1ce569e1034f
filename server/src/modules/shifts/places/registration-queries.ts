import { toIso } from '@allone/domain/calendar';
import type { RegistrationStatus, ShiftRegistration } from '@allone/domain/shifts';
import type { InferResult } from 'kysely';
import { lockRows, type Db } from '#platform/database/index';
import { notFound } from '#platform/errors';
import { lockSlot } from '../slots/slot-queries';

export const LIVE: RegistrationStatus[] = ['pending', 'approved'];

export const selectRegistrations = (db: Db) =>
  db
    .selectFrom('shiftRegistrations')
    .select(['shiftRegistrations.id', 'slotId', 'userId', 'shiftRegistrations.status'])
    .select(['decidedBy', 'reason', 'selfApproved', 'shiftRegistrations.createdAt']);

export type RegistrationRow = InferResult<ReturnType<typeof selectRegistrations>>[number];

export async function requireRegistration(db: Db, id: string): Promise<RegistrationRow> {
  const row = await selectRegistrations(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('Registration');
  return row;
}

/** Locks its person, any others who are involved, and its slot, and then reads it afresh. */
export async function lockRegistration(db: Db, id: string, otherUserIds: string[] = []) {
  const { userId, slotId } = await requireRegistration(db, id);
  await lockRows(db, 'users', [userId, ...otherUserIds]);
  const slot = await lockSlot(db, slotId);
  return { registration: await requireRegistration(db, id), slot };
}

export function presentRegistration(row: RegistrationRow): ShiftRegistration {
  return { ...row, createdAt: toIso(row.createdAt) };
}

export async function getRegistration(db: Db, id: string) {
  return presentRegistration(await requireRegistration(db, id));
}
