import { dateIn, weekOf, type DateRange } from '@allone/domain/calendar';
import {
  cancelObstacle,
  registerObstacle,
  startedObstacle,
  type CalendarSlot,
  type SlotDetail,
} from '@allone/domain/shifts';
import { keyBy } from 'es-toolkit';
import { peopleByIds } from '#modules/staff/index';
import { fetchPage, prepare } from '#platform/database/index';
import type { Input, Reading } from '#platform/features/index';
import { arrangeableAmong } from '../authority';
import { openCoversOf } from '../cover/cover-queries';
import { commitmentsOf, datesSpanning } from '../places/commitments';
import { LIVE, presentRegistration, selectRegistrations } from '../places/registration-queries';
import { presentSlot, publishedSlots, requireSlot, slotShift, type SlotRow } from './slot-queries';

const registrationsOf = prepare((db, { userId, from, to }: DateRange & { userId: string }) =>
  selectRegistrations(db)
    .where('userId', '=', userId)
    .where((eb) => eb.between('date', from, to)),
);

/** The slots as the actor sees them: with their own status, and their button. */
async function forActor(context: Reading, slots: SlotRow[]): Promise<CalendarSlot[]> {
  if (slots.length === 0) return [];
  const { db, actor, now } = context;
  const dates = datesSpanning(slots);
  const person = (await commitmentsOf(context, [actor.id], dates)).get(actor.id)!;
  const own = await registrationsOf(db, { userId: actor.id, ...dates });
  // Ids rise with time, so the latest for each slot is the one that is kept.
  own.sort((first, second) => first.id.localeCompare(second.id));
  const latest = keyBy(own, ({ slotId }) => slotId);

  return slots.map((slot) => {
    const mine = latest[slot.id];
    const isLive = mine !== undefined && LIVE.includes(mine.status);
    return {
      ...presentSlot(slot),
      mine: mine ? presentRegistration(mine) : null,
      action: isLive ? 'cancel' : 'register',
      obstacle: isLive
        ? (startedObstacle(slot, now) ?? cancelObstacle(slot, now))
        : registerObstacle({ ...slot, ...slotShift(slot) }, person, now),
    };
  });
}

export async function listSlots(context: Reading, { query }: Input<'GET /shifts/slots'>) {
  const { db, company, now } = context;
  const week = weekOf(query.from ?? query.to ?? dateIn(company.zone, now));
  const { from = week.from, to = week.to, siteId } = query;
  const slots = publishedSlots(db)
    .where((eb) => eb.between('shiftSlots.date', from, to))
    .$if(siteId !== undefined, (all) => all.where('siteId', '=', siteId!))
    .$if(query.withGaps === true, (all) => all.whereRef('approvedCount', '<', 'capacity'));
  const { rows, nextCursor } = await fetchPage(slots, query, {
    by: [
      ['shiftSlots.date', 'string'],
      ['shiftSlots.startsAt', 'number'],
      ['shiftSlots.id', 'string'],
    ],
    keyOf: (slot) => [slot.date, slot.startsAt, slot.id],
  });
  return { items: await forActor(context, rows), nextCursor };
}

export async function getSlot(context: Reading, id: string): Promise<SlotDetail> {
  const { db, actor, now } = context;
  const slot = await requireSlot(db, id);
  const view = (await forActor(context, [slot]))[0]!;
  const registrations = await selectRegistrations(db)
    .innerJoin('users', 'users.id', 'shiftRegistrations.userId')
    .where('slotId', '=', id)
    .where('shiftRegistrations.status', 'in', LIVE)
    .orderBy('shiftRegistrations.status')
    .orderBy('sortName')
    .execute();
  const covers = startedObstacle(slot, now) ? [] : await openCoversOf(db, slot);

  const userIds = [
    ...registrations.map(({ userId }) => userId),
    ...covers.map(({ askedBy }) => askedBy),
  ];
  const people = await peopleByIds(db, userIds);
  const arrangeable = await arrangeableAmong(context, userIds);
  const isOffered = covers.some(({ registrationId }) => registrationId === view.mine?.id);
  return {
    ...view,
    people: registrations
      .filter(({ userId, status }) => status === 'approved' || arrangeable.has(userId))
      .map(({ id, userId, status }) => ({
        registrationId: id,
        person: people.get(userId)!,
        status: status === 'approved' ? 'approved' : 'pending',
        canArrange: arrangeable.has(userId),
      })),
    covers: covers
      .filter(({ askedBy }) => askedBy === actor.id || arrangeable.has(askedBy))
      .map(({ id, askedBy, askedCount }) => ({ id, askedBy: people.get(askedBy)!, askedCount })),
    canOffer: view.mine?.status === 'approved' && !isOffered && !startedObstacle(slot, now),
  };
}
