import { toIso, weekOf } from '@allone/domain/calendar';
import { percentOf, type CountedSlot } from '@allone/domain/dashboard';
import { omit, sumBy } from 'es-toolkit';
import type { Input } from '#platform/features/index';
import { pageOf } from './page-of';
import type { View } from './view';

/** The slots of the date's week, earliest first. A pattern's shifts take no slot. */
async function slotsOfWeek({ db, now, kept, date, filter }: View) {
  const { from, to } = weekOf(date);
  const { value: all } = await kept.get('slots', from, now, async () => ({
    value: await db
      .selectFrom('shiftSlots')
      .select(['id', 'name', 'date', 'siteId', 'startsAt', 'endsAt', 'capacity', 'approvedCount'])
      .where((slot) => slot.between('date', from, to))
      .where('removedAt', 'is', null)
      .orderBy('date')
      .orderBy('startsAt')
      .orderBy('id')
      .execute(),
  }));
  return all
    .map((slot, rank) => ({
      ...slot,
      rank,
      short: now < slot.startsAt && slot.approvedCount < slot.capacity,
    }))
    .filter(({ siteId }) => !filter.siteId || siteId === filter.siteId);
}

export async function shiftFigures(view: View) {
  const slots = await slotsOfWeek(view);
  const short = slots.filter((slot) => slot.short);
  const approved = sumBy(slots, (slot) => slot.approvedCount);
  const capacity = sumBy(slots, (slot) => slot.capacity);
  return {
    until: short[0]?.startsAt,
    value: {
      ...weekOf(view.date),
      slots: slots.length,
      approved,
      capacity,
      fillRate: percentOf(approved, capacity),
      short: short.length,
    },
  };
}

export async function listSlots(view: View, query: Input<'GET /dashboard/lists/slots'>['query']) {
  const slots = (await slotsOfWeek(view)).filter(({ short }) => short || !query.short);
  const { rows, nextCursor } = pageOf(slots, query, ({ rank }) => rank);
  const items = rows.map((slot): CountedSlot => ({
    ...omit(slot, ['rank']),
    startsAt: toIso(slot.startsAt),
    endsAt: toIso(slot.endsAt),
  }));
  return { items, nextCursor };
}
