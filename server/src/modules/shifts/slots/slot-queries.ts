import { toIso } from '@allone/domain/calendar';
import type { Shift, ShiftSlot } from '@allone/domain/shifts';
import type { InferResult } from 'kysely';
import { lockRows, type Db } from '#platform/database/index';
import { notFound } from '#platform/errors';

/** Slots that were called off are included. */
export const selectSlots = (db: Db) =>
  db
    .selectFrom('shiftSlots')
    .innerJoin('sites', 'sites.id', 'shiftSlots.siteId')
    .select(['shiftSlots.id', 'shiftSlots.name', 'shiftSlots.date', 'sites.name as siteName'])
    .select(['templateId', 'siteId', 'capacity', 'approvedCount'])
    .select(['shiftSlots.startsAt', 'endsAt', 'breakStartsAt', 'breakEndsAt']);

export const publishedSlots = (db: Db) => selectSlots(db).where('shiftSlots.removedAt', 'is', null);

export type SlotRow = InferResult<ReturnType<typeof selectSlots>>[number];

export async function requireSlot(db: Db, id: string): Promise<SlotRow> {
  const slot = await publishedSlots(db).where('shiftSlots.id', '=', id).executeTakeFirst();
  if (!slot) throw notFound('Shift');
  return slot;
}

/** A slot owns its registrations and requests for cover. Lock the people concerned first. */
export async function lockSlot(db: Db, id: string): Promise<SlotRow> {
  await lockRows(db, 'shiftSlots', [id]);
  return requireSlot(db, id);
}

export function slotShift(slot: SlotRow): Shift {
  const { date, name, templateId, siteId, startsAt, endsAt, breakStartsAt, breakEndsAt } = slot;
  const times = { startsAt, endsAt, breakStartsAt, breakEndsAt };
  return { date, name, templateId, siteId, ...times, source: 'slot', slotId: slot.id };
}

export function presentTimes(shift: Omit<Shift, 'source' | 'slotId'>) {
  return {
    startsAt: toIso(shift.startsAt),
    endsAt: toIso(shift.endsAt),
    breakStartsAt: toIso(shift.breakStartsAt),
    breakEndsAt: toIso(shift.breakEndsAt),
  };
}

export function presentSlot(slot: SlotRow): ShiftSlot {
  return { ...slot, ...presentTimes(slot) };
}
