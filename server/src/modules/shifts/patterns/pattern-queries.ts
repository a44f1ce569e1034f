import { dateIn, type CalendarDate } from '@allone/domain/calendar';
import { fold } from '@allone/domain/search';
import { OPEN_END, type ShiftPattern } from '@allone/domain/shifts';
import { groupBy, range, sortBy, uniq } from 'es-toolkit';
import type { InferResult } from 'kysely';
import { lockRows, type Db } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Change, Scope } from '#platform/features/index';

/** Patterns in use, each with its latest days. */
const selectPatterns = (db: Db) =>
  db
    .selectFrom('shiftPatterns')
    .innerJoin('patternVersions', 'patternVersions.patternId', 'shiftPatterns.id')
    .select(['id', 'name', 'startsOn', 'crews', 'days'])
    .where('removedAt', 'is', null)
    .where('fromDate', '=', ({ selectFrom }) =>
      selectFrom('patternVersions as latest')
        .select(({ fn }) => fn.max('latest.fromDate').as('fromDate'))
        .whereRef('latest.patternId', '=', 'shiftPatterns.id'),
    );

export type PatternRow = InferResult<ReturnType<typeof selectPatterns>>[number];

/** Templates, patterns and who has them depend on each other, so they change one at a time. */
export function lockPatterns({ db, company }: Change) {
  return lockRows(db, 'companies', [company.id]);
}

export async function requirePattern(db: Db, id: string): Promise<PatternRow> {
  const pattern = await selectPatterns(db).where('id', '=', id).executeTakeFirst();
  if (!pattern) throw notFound('Pattern');
  return pattern;
}

export async function patternsInUse(db: Db) {
  return sortBy(await selectPatterns(db).execute(), [({ name }) => fold(name)]);
}

export async function patternsHolding(db: Db, templateId: string) {
  const patterns = await patternsInUse(db);
  return patterns.filter(({ days }) => days.some((day) => day?.templateId === templateId));
}

/** Each department's rule on the date, and its later ones, in order. */
export async function departmentRulesFrom(db: Db, date: CalendarDate) {
  const rules = await db
    .selectFrom('departmentPatterns')
    .select(['departmentId', 'fromDate', 'patternId', 'crew'])
    .orderBy('fromDate')
    .execute();
  return Object.values(groupBy(rules, ({ departmentId }) => departmentId)).flatMap((own) =>
    own.filter((_, index) => (own[index + 1]?.fromDate ?? OPEN_END) > date),
  );
}

export async function presentPatterns({ db, company, now }: Scope, patterns: PatternRow[]) {
  const today = dateIn(company.zone, now);
  const rules = await departmentRulesFrom(db, today);
  const sizes = await db
    .selectFrom('patternAssignments')
    .select(({ fn }) => ['patternId', 'crew', fn.countAll<number>().as('size')])
    .where(
      'patternId',
      'in',
      patterns.map(({ id }) => id),
    )
    .where('toDate', '=', OPEN_END)
    .groupBy(['patternId', 'crew'])
    .execute();

  return patterns.map((pattern): ShiftPattern => {
    const isOwn = ({ patternId }: { patternId: string | null }) => patternId === pattern.id;
    const sizeOf = (crew: number) =>
      sizes.find((row) => isOwn(row) && row.crew === crew)?.size ?? 0;
    return {
      ...pattern,
      days: pattern.days.map((day) => day?.templateId ?? null),
      crewSizes: range(1, pattern.crews + 1).map(sizeOf),
      departmentIds: uniq(rules.filter(isOwn).map(({ departmentId }) => departmentId)),
    };
  });
}

export async function getPattern(scope: Scope, id: string) {
  const [pattern] = await presentPatterns(scope, [await requirePattern(scope.db, id)]);
  return pattern!;
}
