import { timesProblem, type ShiftTemplate } from '@allone/domain/shifts';
import { isEqual, omit } from 'es-toolkit';
import { requireSite } from '#modules/sites/index';
import { audit } from '#platform/audit';
import { conflict, invalid } from '#platform/errors';
import type { Change, Input } from '#platform/features/index';
import { newId } from '#platform/ids';
import { lockPatterns, patternsHolding } from '../patterns/pattern-queries';
import { saveVersion } from '../patterns/versions';
import { planOf, requireTemplate } from './template-queries';

const audited = (template: ShiftTemplate) => omit(template, ['id', 'companyId']);

export async function createTemplate(
  change: Change,
  { body }: Pick<Input<'POST /shifts/templates'>, 'body'>,
) {
  await requireSite(change.db, body.siteId);
  const { id = newId(), breakStart = null, breakEnd = null } = body;
  const fields = { ...body, id, breakStart, breakEnd };
  await change.db.insertInto('shiftTemplates').values(fields).execute();

  const template: ShiftTemplate = { ...fields, companyId: change.company.id };
  await audit(change, {
    action: 'shiftTemplate.created',
    subject: template,
    after: audited(template),
  });
  change.markStale('leadTeam', '/shifts/templates');
  return template;
}

export async function updateTemplate(
  change: Change,
  { params, body }: Input<'PATCH /shifts/templates/:id'>,
) {
  const { db } = change;
  await lockPatterns(change);
  const before = await requireTemplate(db, params.id);
  const template: ShiftTemplate = { ...before, ...body };
  if (template.siteId !== before.siteId) await requireSite(db, template.siteId);
  const problem = timesProblem(template);
  if (problem) throw invalid(...problem);
  await db
    .updateTable('shiftTemplates')
    .set(audited(template))
    .where('id', '=', template.id)
    .execute();

  const plan = planOf(template);
  if (!isEqual(plan, planOf(before))) {
    for (const pattern of await patternsHolding(db, template.id)) {
      const days = pattern.days.map((day) => (day?.templateId === template.id ? plan : day));
      await saveVersion(change, pattern, days);
    }
  }

  const values = { before: audited(before), after: audited(template) };
  await audit(change, { action: 'shiftTemplate.updated', subject: template, ...values });
  change.markStale('leadTeam', '/shifts/templates');
  return template;
}

export async function removeTemplate(
  change: Change,
  { params }: Input<'DELETE /shifts/templates/:id'>,
) {
  const { db, now } = change;
  await lockPatterns(change);
  const template = await requireTemplate(db, params.id);
  const [pattern] = await patternsHolding(db, template.id);
  if (pattern)
    throw conflict('template_in_use', `Take it out of the pattern ${pattern.name} first`);
  await db
    .updateTable('shiftTemplates')
    .set({ removedAt: now })
    .where('id', '=', template.id)
    .execute();

  await audit(change, {
    action: 'shiftTemplate.removed',
    subject: template,
    before: audited(template),
  });
  change.markStale('leadTeam', '/shifts/templates');
}
