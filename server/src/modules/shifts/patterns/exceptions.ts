import type { CalendarDate } from '@allone/domain/calendar';
import { busyObstacle, heldOn, type Shift } from '@allone/domain/shifts';
import { requireDecider } from '#modules/approvals/index';
import { notify } from '#modules/notifications/index';
import { requireActiveUser, requireUser } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { lockRows, type Db } from '#platform/database/index';
import { conflict } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { shiftLabel } from '../labels';
import { refuseOn } from '../obstacles';
import { commitmentsOf } from '../places/commitments';
import { announceSchedules } from '../schedule/changes';
import { schedulesOf } from '../schedule/schedules';

const dayOf = (date: CalendarDate) => ({ from: date, to: date });

function exceptionsOn(db: Db, userId: string, date: CalendarDate, kind: 'skipped' | 'added') {
  return db
    .selectFrom('patternExceptions')
    .select(['id', 'shift'])
    .where('userId', '=', userId)
    .where('date', '=', date)
    .where('kind', '=', kind)
    .execute();
}

async function addException(
  db: Db,
  userId: string,
  kind: 'skipped' | 'added',
  shift: Shift,
  reason: string,
) {
  const row = { id: newId(), userId, date: shift.date, kind, shift: JSON.stringify(shift), reason };
  await db.insertInto('patternExceptions').values(row).execute();
  return row.id;
}

export async function removeFromPatternShift(
  change: Writing,
  { body }: Input<'POST /shifts/roster/remove'>,
) {
  const { db } = change;
  const { userId, date, reason, replacementId } = body;
  const person = await requireUser(db, userId);
  const replacement =
    replacementId && (await requireActiveUser(db, replacementId, 'replacementId'));
  const userIds = replacement ? [userId, replacement.id] : [userId];
  for (const id of userIds) await requireDecider(change, id);
  await lockRows(db, 'users', userIds);

  const held = (await schedulesOf(change, [userId], dayOf(date))).daysOf(userId).flatMap(heldOn);
  const startsAt = Date.parse(body.startsAt);
  const shift = held.find((one) => one.source === 'pattern' && one.startsAt === startsAt);
  if (!shift) throw conflict('not_on_shift', `${person.fullName} is no longer on this shift`);

  if (replacement) {
    const commitments = await commitmentsOf(change, [replacement.id], dayOf(date));
    refuseOn(busyObstacle(shift, commitments.get(replacement.id)!));
    const subjectId = await addException(db, replacement.id, 'added', shift, reason);
    await notify(change, [replacement.id], { kind: 'shifts.standIn', subjectId });
  }

  const added = await exceptionsOn(db, userId, date, 'added');
  const standIn = added.find((one) => one.shift.startsAt === startsAt);
  if (standIn) {
    await db
      .updateTable('patternExceptions')
      .set({ kind: 'dropped', reason })
      .where('id', '=', standIn.id)
      .execute();
  }
  const subjectId = standIn?.id ?? (await addException(db, userId, 'skipped', shift, reason));
  await notify(change, [userId], { kind: 'shifts.stoodDown', subjectId });

  await audit(change, {
    action: 'shift.personRemoved',
    subject: { id: userId, name: person.fullName },
    after: { shift: shiftLabel(shift), replacement: replacement ? replacement.fullName : null },
  });
  await announceSchedules(change, userIds, dayOf(date));
}

export async function restorePatternShift(
  change: Writing,
  { body }: Input<'POST /shifts/roster/restore'>,
) {
  const { db } = change;
  const { userId, date } = body;
  const person = await requireUser(db, userId);
  await requireDecider(change, userId);
  await lockRows(db, 'users', [userId]);
  const [skipped] = await exceptionsOn(db, userId, date, 'skipped');
  if (!skipped)
    throw conflict('not_removed', `${person.fullName} was not taken off a shift that day`);

  const commitments = await commitmentsOf(change, [userId], dayOf(date));
  refuseOn(busyObstacle(skipped.shift, commitments.get(userId)!));
  await db
    .updateTable('patternExceptions')
    .set({ kind: 'dropped' })
    .where('id', '=', skipped.id)
    .execute();

  await notify(change, [userId], { kind: 'shifts.standIn', subjectId: skipped.id });
  await audit(change, {
    action: 'shift.personRestored',
    subject: { id: userId, name: person.fullName },
    after: { shift: shiftLabel(skipped.shift) },
  });
  await announceSchedules(change, [userId], dayOf(date));
}
