import { fold } from '@allone/domain/search';
import type { ShiftPlan, ShiftTemplate } from '@allone/domain/shifts';
import { sortBy } from 'es-toolkit';
import type { Db } from '#platform/database/index';
import { notFound } from '#platform/errors';

const selectTemplates = (db: Db) =>
  db
    .selectFrom('shiftTemplates')
    .select(['id', 'companyId', 'name', 'siteId', 'capacity'])
    .select(['startTime', 'endTime', 'breakStart', 'breakEnd'])
    .where('removedAt', 'is', null);

export async function templatesInUse(db: Db): Promise<ShiftTemplate[]> {
  const templates = await selectTemplates(db).execute();
  return sortBy(templates, [({ name }) => fold(name), 'startTime']);
}

/** In the order of the ids. */
export async function requireTemplates(db: Db, ids: string[]): Promise<ShiftTemplate[]> {
  const found = await selectTemplates(db).where('id', 'in', ids).execute();
  return ids.map((id) => {
    const template = found.find((one) => one.id === id);
    if (!template) throw notFound('Shift template');
    return template;
  });
}

export async function requireTemplate(db: Db, id: string): Promise<ShiftTemplate> {
  const [template] = await requireTemplates(db, [id]);
  return template!;
}

export function planOf(template: ShiftTemplate): ShiftPlan {
  const { id, name, siteId, startTime, endTime, breakStart, breakEnd } = template;
  return { templateId: id, name, siteId, startTime, endTime, breakStart, breakEnd };
}
