import { dateIn, type CalendarDate } from '@allone/domain/calendar';
import type { DashboardFilter } from '@allone/domain/dashboard';
import { fold } from '@allone/domain/search';
import { pick, sortBy } from 'es-toolkit';
import { sitesInUse } from '#modules/sites/index';
import { invalid } from '#platform/errors';
import type { Scope } from '#platform/features/index';
import type { Memories, Memory } from './memory/memories';

export interface Named {
  id: string;
  name: string;
}

/** A company, seen through a filter. */
export interface View extends Scope, Pick<Memory, 'register' | 'kept'> {
  filter: DashboardFilter;
  date: CalendarDate;
  today: CalendarDate;
  sites: Named[];
  departments: Named[];
}

/** Refuses a filter that names nothing in this company, or a day that is yet to come. */
export async function openView(memories: Memories, scope: Scope, asked: DashboardFilter) {
  const { db, company, now, services } = scope;
  const { register, kept } = memories.of(company);
  const { value: names } = await kept.get('names', 'all', now, () => readNames(scope));

  const filter = pick(asked, ['siteId', 'departmentId', 'date']);
  const today = dateIn(company.zone, now);
  const { siteId, departmentId, date = today } = filter;
  const lacks = (all: Named[], wanted?: string) => wanted && !all.some(({ id }) => id === wanted);
  if (lacks(names.sites, siteId)) throw invalid('siteId', 'There is no such site');
  if (lacks(names.departments, departmentId)) {
    throw invalid('departmentId', 'There is no such department');
  }
  if (date > today) throw invalid('date', 'Choose today or an earlier day');

  const view: View = { db, company, now, services, register, kept, filter, date, today, ...names };
  return view;
}

async function readNames({ db }: Scope) {
  const sites = (await sitesInUse(db)).map(({ id, name }) => ({ id, name }));
  const departments = await db.selectFrom('departments').select(['id', 'name']).execute();
  return { value: { sites, departments: sortBy(departments, [({ name }) => fold(name)]) } };
}

/** The same text for filters that mean the same. */
export function keyOf({ siteId, departmentId, date }: DashboardFilter) {
  return [siteId, departmentId, date].join();
}
