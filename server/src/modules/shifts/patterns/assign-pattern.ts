import { dateIn, type CalendarDate } from '@allone/domain/calendar';
import { uniq } from 'es-toolkit';
import { peopleByIds, requireDepartment } from '#modules/staff/index';
import { audit } from '#platform/audit';
import { lockRows, type Db } from '#platform/database/index';
import { invalid, notFound } from '#platform/errors';
import type { Change, Input } from '#platform/features/index';
import { endAssignments, sparingBegunShifts, startAssignments } from './assignments';
import { departmentRulesFrom, lockPatterns, requirePattern } from './pattern-queries';
import { announcePattern } from './versions';

type Request = Pick<Input<'POST /shifts/patterns/:id/assign'>, 'params' | 'body'>;

/** Finds and locks the pattern and the people that a request names. */
async function resolve(change: Change, { params, body }: Request) {
  const { db, company, now } = change;
  const today = dateIn(company.zone, now);
  const { from = today } = body;
  const [named, departmentIds] = [uniq(body.userIds ?? []), uniq(body.departmentIds ?? [])];

  await lockPatterns(change);
  const pattern = await requirePattern(db, params.id);
  if ((await peopleByIds(db, named)).size < named.length) throw notFound('Person');
  const departments = [];
  for (const id of departmentIds) departments.push((await requireDepartment(db, id)).name);
  if (from < today) throw invalid('from', 'The past cannot be changed. Choose today or later');

  const people = await db
    .selectFrom('users')
    .select('id')
    .where('status', '=', 'active')
    .where((eb) => eb.or([eb('id', 'in', named), eb('departmentId', 'in', departmentIds)]))
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const userIds = people.map(({ id }) => id);
  await lockRows(db, 'users', userIds);
  const audited = { from, people: userIds.length, departments };
  return { pattern, from, userIds, departmentIds, audited };
}

function setDepartmentRule(
  db: Db,
  rule: {
    departmentId: string;
    fromDate: CalendarDate;
    patternId: string | null;
    crew: number | null;
  },
) {
  return db
    .insertInto('departmentPatterns')
    .values(rule)
    .onConflict((existing) =>
      existing.columns(['companyId', 'departmentId', 'fromDate']).doUpdateSet(rule),
    )
    .execute();
}

export async function assignPattern(change: Change, request: Request) {
  const { db } = change;
  const { pattern, from, userIds, departmentIds, audited } = await resolve(change, request);
  const crew = request.body.crew ?? null;
  if (crew !== null && crew > pattern.crews) throw invalid('crew', 'This pattern has no such crew');

  for (const starters of await sparingBegunShifts(change, { userIds, from })) {
    await startAssignments(db, starters, { ...pattern, crew });
  }
  await db
    .deleteFrom('departmentPatterns')
    .where('departmentId', 'in', departmentIds)
    .where('fromDate', '>', from)
    .execute();
  for (const departmentId of departmentIds) {
    await setDepartmentRule(db, { departmentId, fromDate: from, patternId: pattern.id, crew });
  }

  await audit(change, { action: 'shiftPattern.assigned', subject: pattern, after: audited });
  await announcePattern(change, pattern.id, userIds, from);
  return { people: userIds.length };
}

export async function unassignPattern(change: Change, request: Request) {
  const { db } = change;
  const { pattern, from, userIds, departmentIds, audited } = await resolve(change, request);

  const ended = [];
  for (const starters of await sparingBegunShifts(change, { userIds, from })) {
    ended.push(...(await endAssignments(db, starters.userIds, starters.from, pattern.id)));
  }
  for (const { departmentId, fromDate, patternId } of await departmentRulesFrom(db, from)) {
    if (patternId !== pattern.id || !departmentIds.includes(departmentId)) continue;
    const rule = { departmentId, fromDate: fromDate > from ? fromDate : from };
    await setDepartmentRule(db, { ...rule, patternId: null, crew: null });
  }

  const after = { ...audited, people: ended.length };
  await audit(change, { action: 'shiftPattern.unassigned', subject: pattern, after });
  await announcePattern(change, pattern.id, ended, from);
  return { people: ended.length };
}
