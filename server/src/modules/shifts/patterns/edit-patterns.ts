import { addDays, dateIn, weekOf } from '@allone/domain/calendar';
import type { ShiftPlan } from '@allone/domain/shifts';
import { compact, isEqual } from 'es-toolkit';
import { audit } from '#platform/audit';
import type { Db } from '#platform/database/index';
import { invalid } from '#platform/errors';
import type { Change, Input } from '#platform/features/index';
import { newId } from '#platform/ids';
import { planOf, requireTemplates } from '../templates/template-queries';
import { endAssignments } from './assignments';
import { getPattern, lockPatterns, requirePattern } from './pattern-queries';
import { announcePattern, peopleOnPattern, saveVersion } from './versions';

const audited = (name: string, days: (ShiftPlan | null)[]) => ({
  name,
  days: days.map((day) => day?.name ?? 'Off').join(', '),
});

async function plansFor(db: Db, templateIds: (string | null)[], crews: number) {
  if (templateIds.length < crews) throw invalid('days', 'Use at least one day for each crew');
  const plans = (await requireTemplates(db, compact(templateIds))).map(planOf);
  return templateIds.map((id) => plans.find(({ templateId }) => templateId === id) ?? null);
}

export async function createPattern(
  change: Change,
  { body }: Pick<Input<'POST /shifts/patterns'>, 'body'>,
) {
  const { db, company, now } = change;
  const { id = newId(), name, crews = 1, startsOn = weekOf(dateIn(company.zone, now)).from } = body;
  await lockPatterns(change);
  const days = await plansFor(db, body.days, crews);
  await db.insertInto('shiftPatterns').values({ id, name, crews, startsOn }).execute();
  await saveVersion(change, { id, name }, days);

  const after = { ...audited(name, days), crews };
  await audit(change, { action: 'shiftPattern.created', subject: { id, name }, after });
  return getPattern(change, id);
}

export async function updatePattern(
  change: Change,
  { params, body }: Input<'PATCH /shifts/patterns/:id'>,
) {
  const { db } = change;
  await lockPatterns(change);
  const before = await requirePattern(db, params.id);
  const { id } = before;
  const name = body.name ?? before.name;
  const days = body.days ? await plansFor(db, body.days, before.crews) : before.days;
  await db.updateTable('shiftPatterns').set({ name }).where('id', '=', id).execute();
  if (!isEqual(days, before.days)) await saveVersion(change, { id, name }, days);

  const values = { before: audited(before.name, before.days), after: audited(name, days) };
  await audit(change, { action: 'shiftPattern.updated', subject: { id, name }, ...values });
  change.markStale('administer', '/shifts/patterns');
  return getPattern(change, id);
}

export async function removePattern(
  change: Change,
  { params }: Input<'DELETE /shifts/patterns/:id'>,
) {
  const { db, company, now } = change;
  await lockPatterns(change);
  const pattern = await requirePattern(db, params.id);
  const { id } = pattern;
  const tomorrow = addDays(dateIn(company.zone, now), 1);
  const userIds = await peopleOnPattern(db, id, tomorrow);
  await endAssignments(db, userIds, tomorrow, id);
  await db
    .updateTable('departmentPatterns')
    .set({ patternId: null })
    .where('patternId', '=', id)
    .execute();
  await db.updateTable('shiftPatterns').set({ removedAt: now }).where('id', '=', id).execute();

  await audit(change, { action: 'shiftPattern.removed', subject: pattern });
  await announcePattern(change, id, userIds, tomorrow);
}
