import { datesIn, weekdayOf, type CalendarDate } from '@allone/domain/calendar';
import { shiftOn, type ShiftTemplate } from '@allone/domain/shifts';
import { omit, uniq } from 'es-toolkit';
import { sitesInUse } from '#modules/sites/index';
import { audit } from '#platform/audit';
import { perStatement } from '#platform/database/index';
import { conflict } from '#platform/errors';
import type { Change, Input } from '#platform/features/index';
import { newId } from '#platform/ids';
import { rangeLabel, shiftLabel } from '../labels';
import { planOf, requireTemplate, requireTemplates } from '../templates/template-queries';
import { presentSlot, requireSlot } from './slot-queries';

export interface NewSlot {
  id?: string;
  template: ShiftTemplate;
  date: CalendarDate;
  capacity?: number;
}

/** Returns the ids of those that were not there yet. */
export async function insertSlots(change: Change, slots: NewSlot[]) {
  const { db, company } = change;
  const siteIds = new Set((await sitesInUse(db)).map(({ id }) => id));
  const rows = slots.map(({ id = newId(), template, date, capacity = template.capacity }) => {
    if (!siteIds.has(template.siteId)) {
      throw conflict('site_removed', `The site of ${template.name} was removed. Give it another`);
    }
    const shift = shiftOn(company.zone, date, planOf(template));
    return { ...omit(shift, ['source', 'slotId']), id, capacity };
  });

  const created = [];
  for (const some of perStatement(rows)) {
    const inserted = db
      .insertInto('shiftSlots')
      .values(some)
      .onConflict((existing) => existing.doNothing());
    created.push(...(await inserted.returning('id').execute()));
  }
  if (created.length > 0) change.markStale('everyone', '/shifts/slots');
  return created.map(({ id }) => id);
}

export async function createSlot(change: Change, { body }: Input<'POST /shifts/slots'>) {
  const template = await requireTemplate(change.db, body.templateId);
  const [id] = await insertSlots(change, [{ ...body, template }]);
  if (!id)
    throw conflict('slot_exists', `${template.name} is already published on that date`, 'date');

  const slot = await requireSlot(change.db, id);
  const subject = { id, name: shiftLabel(slot) };
  await audit(change, {
    action: 'shiftSlot.published',
    subject,
    after: { capacity: slot.capacity },
  });
  return presentSlot(slot);
}

export async function publishSlots(
  change: Change,
  { body }: Pick<Input<'POST /shifts/slots/publish'>, 'body'>,
) {
  const templates = await requireTemplates(change.db, uniq(body.templateIds));
  const dates = datesIn(body).filter((date) => body.weekdays.includes(weekdayOf(date)));

  let created = 0;
  for (const template of templates) {
    const { length } = await insertSlots(
      change,
      dates.map((date) => ({ template, date })),
    );
    const after = { dates: rangeLabel(body), slots: length };
    if (length > 0)
      await audit(change, { action: 'shiftSlot.published', subject: template, after });
    created += length;
  }
  return { created, skipped: templates.length * dates.length - created };
}
