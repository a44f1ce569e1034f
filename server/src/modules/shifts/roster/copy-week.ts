import { addDays, DAY, weekOf, type CalendarDate, type DateRange } from '@allone/domain/calendar';
import { can } from '@allone/domain/permissions';
import type { BulkOutcome } from '@allone/domain/shifts';
import { chunk, differenceBy, keyBy, uniq } from 'es-toolkit';
import { requireDepartment, teamOf } from '#modules/staff/index';
import { audit } from '#platform/audit';
import type { Db } from '#platform/database/index';
import type { Input, Reading, Staging, Writing } from '#platform/features/index';
import { arrangeableAmong } from '../authority';
import { rangeLabel } from '../labels';
import { assignPlaces } from '../places/assign';
import type { Wish } from '../places/seat';
import { insertSlots } from '../slots/publish-slots';
import { publishedSlots, type SlotRow } from '../slots/slot-queries';
import { templatesInUse } from '../templates/template-queries';

/** Short transactions, so that check-ins are not kept waiting. */
const PLACES_AT_ONCE = 250;
const WEEK = 7 * DAY;
const NOT_PUBLISHED = { code: 'not_published', message: 'Not published that week' };

function slotsIn(db: Db, { from, to }: DateRange) {
  return publishedSlots(db)
    .where((eb) => eb.between('shiftSlots.date', from, to))
    .execute();
}

async function placesToRepeat(context: Reading, slots: SlotRow[], departmentId?: string) {
  const { db, actor } = context;
  const places = await db
    .selectFrom('shiftRegistrations')
    .innerJoin('users', 'users.id', 'shiftRegistrations.userId')
    .select(['slotId', 'userId', 'fullName'])
    .where(
      'slotId',
      'in',
      slots.map(({ id }) => id),
    )
    .where('shiftRegistrations.status', '=', 'approved')
    .where('users.status', '=', 'active')
    .$if(departmentId !== undefined, (all) => all.where('departmentId', '=', departmentId!))
    .$if(!can(actor, 'administer'), (all) => all.where('userId', 'in', teamOf(db, actor.id)))
    .orderBy('userId')
    .execute();
  const arrangeable = await arrangeableAmong(context, uniq(places.map(({ userId }) => userId)));
  return places.filter(({ userId }) => arrangeable.has(userId));
}

async function publishAgain(change: Writing, slots: SlotRow[], week: DateRange) {
  const templates = keyBy(await templatesInUse(change.db), ({ id }) => id);
  const repeats = slots.flatMap(({ templateId, date, capacity }) => {
    const template = templates[templateId];
    return template ? { template, date: addDays(date, 7), capacity } : [];
  });
  const { length } = await insertSlots(change, repeats);
  const subject = { id: change.company.id, name: rangeLabel(week) };
  if (length > 0)
    await audit(change, { action: 'shiftSlot.published', subject, after: { slots: length } });
  return length;
}

const keyOf = (templateId: string, date: CalendarDate) => `${templateId} ${date}`;

/** The slots that were called off, and have not been published anew. */
async function calledOffIn(db: Db, week: DateRange) {
  const removed = await db
    .selectFrom('shiftSlots')
    .select(['templateId', 'date'])
    .where((eb) => eb.between('date', week.from, week.to))
    .groupBy(['templateId', 'date'])
    .having((slots) => slots(slots.fn.count('removedAt'), '=', slots.fn.countAll()))
    .execute();
  return new Set(removed.map(({ templateId, date }) => keyOf(templateId, date)));
}

/** Leaves out whoever was taken off that slot, was refused it or cancelled. */
async function withoutEnded(db: Db, wishes: Wish[]) {
  const ended = await db
    .selectFrom('shiftRegistrations')
    .select(['slotId', 'userId'])
    .where('slotId', 'in', uniq(wishes.map(({ slotId }) => slotId)))
    .where('status', 'in', ['cancelled', 'rejected'])
    .execute();
  return differenceBy(wishes, ended, ({ slotId, userId }) => `${slotId} ${userId}`);
}

/** Safe to repeat: it undoes no decision about the week, and adds nothing to a shift that has begun. */
export async function copyLastWeek(context: Staging, { body }: Input<'POST /shifts/roster/copy'>) {
  const { db, actor, now } = context;
  const { departmentId } = body;
  if (departmentId) await requireDepartment(db, departmentId);
  const week = weekOf(body.date);
  const lastWeek = await slotsIn(db, weekOf(addDays(week.from, -7)));
  const calledOff = await calledOffIn(db, week);
  const originals = lastWeek.filter(
    ({ templateId, date, startsAt }) =>
      startsAt + WEEK >= now && !calledOff.has(keyOf(templateId, addDays(date, 7))),
  );
  const places = await placesToRepeat(context, originals, departmentId);

  const staffed = new Set(places.map(({ slotId }) => slotId));
  const toPublish = originals.filter(({ id }) => !departmentId || staffed.has(id));
  const published = can(actor, 'administer')
    ? await context.write((change) => publishAgain(change, toPublish, week))
    : 0;

  const originalOf = keyBy(originals, ({ id }) => id);
  const repeats = keyBy(await slotsIn(db, week), ({ templateId, date }) => keyOf(templateId, date));
  const outcome: BulkOutcome = { done: 0, failed: [] };
  const wishes: Wish[] = [];
  for (const { slotId, userId, fullName } of places) {
    const original = originalOf[slotId]!;
    const date = addDays(original.date, 7);
    const repeat = repeats[keyOf(original.templateId, date)];
    if (repeat) wishes.push({ userId, slotId: repeat.id });
    else
      outcome.failed.push({ ...NOT_PUBLISHED, userId, fullName, date, shiftName: original.name });
  }

  for (const some of chunk(await withoutEnded(db, wishes), PLACES_AT_ONCE)) {
    const { done, failed } = await context.write((change) => assignPlaces(change, some));
    outcome.done += done;
    outcome.failed.push(...failed);
  }
  return { ...outcome, published };
}
