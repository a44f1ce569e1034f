import type { CalendarDate, DateRange } from '@allone/domain/calendar';
import {
  scheduleBuilder,
  withNeighbours,
  type PersonFacts,
  type ScheduleDay,
} from '@allone/domain/shifts';
import { groupBy, keyBy } from 'es-toolkit';
import { prepare, prepareRemembered, type Db } from '#platform/database/index';
import type { Scope } from '#platform/features/index';
import { selectSlots, slotShift } from '../slots/slot-queries';
import { scheduleEntries, type People } from './entries';

export interface Schedules {
  /** One for each date of the range, in order. Built at each call, so keep it if you reuse it. */
  daysOf(userId: string): ScheduleDay[];
  /** What was stored for the person, from the day before the range to the day after. */
  factsOf(userId: string): PersonFacts;
  holidays: Map<CalendarDate, string>;
}

type Ids = { ids: string[] };

const versionsOfPatterns = prepareRemembered((db, { ids }: Ids) =>
  db
    .selectFrom('patternVersions')
    .innerJoin('shiftPatterns', 'shiftPatterns.id', 'patternVersions.patternId')
    .select(['patternId', 'fromDate', 'days', 'startsOn', 'crews'])
    .where('patternId', 'in', ids)
    .orderBy('patternId')
    .orderBy('fromDate'),
);
const slotsWithIds = prepareRemembered((db, { ids }: Ids) =>
  selectSlots(db).where('shiftSlots.id', 'in', ids),
);
const exceptionsWithIds = prepare((db, { ids }: Ids) =>
  db.selectFrom('patternExceptions').select(['id', 'kind', 'shift']).where('id', 'in', ids),
);
const leaveWithIds = prepare((db, { ids }: Ids) =>
  db.selectFrom('leaveRequests').select(['id', 'type', 'part', 'shifts']).where('id', 'in', ids),
);

const noFacts = (): PersonFacts => ({ patterns: [], added: [], skipped: [], leave: [] });

/**
 * People's approved shifts, leave and holidays. It takes one query, and one more for each kind of
 * thing that was found: two for an ordinary check-in, and at most five for a whole company's month.
 */
export async function schedulesOf(
  { db, company }: Pick<Scope, 'db' | 'company'>,
  people: People,
  range: DateRange,
): Promise<Schedules> {
  const entries = await scheduleEntries(db, people, withNeighbours(range));
  const byKind = groupBy(entries, ({ kind }) => kind);
  const detailsOf = <Row>(
    found: typeof entries = [],
    read: (db: Db, ids: Ids) => Promise<readonly Row[]>,
  ) => (found.length > 0 ? read(db, { ids: [...new Set(found.map(({ ref }) => ref))] }) : []);
  const byId = <Row extends { id: string }>(rows: readonly Row[]) => keyBy(rows, ({ id }) => id);

  const versions = await detailsOf(byKind.pattern, versionsOfPatterns);
  const slots = await detailsOf(byKind.slot, slotsWithIds);
  const shifts = new Map(slots.map((slot) => [slot.id, slotShift(slot)]));
  const exceptions = byId(await detailsOf(byKind.exception, exceptionsWithIds));
  const leave = byId(await detailsOf(byKind.leave, leaveWithIds));

  const holidays = new Map<CalendarDate, string>();
  const facts = new Map<string, PersonFacts>();
  for (const { kind, userId, ref, crew, from, to } of entries) {
    if (kind === 'holiday') {
      holidays.set(from, ref);
      continue;
    }
    const own = facts.get(userId) ?? noFacts();
    facts.set(userId, own);
    // Outside a transaction, a record can be gone by the time that its details are read.
    const [shift, exception, taken] = [shifts.get(ref), exceptions[ref], leave[ref]];
    if (kind === 'pattern') own.patterns.push({ patternId: ref, crew, from, to });
    else if (shift) own.added.push(shift);
    else if (taken) own.leave.push({ ...taken, from, to });
    else if (exception?.kind === 'added') own.added.push(exception.shift);
    else if (exception?.kind === 'skipped') own.skipped.push(from);
  }

  const versionsOf = (id: string) => versions.filter(({ patternId }) => patternId === id);
  const build = scheduleBuilder({ zone: company.zone, holidays, versionsOf }, range);
  const factsOf = (userId: string) => facts.get(userId) ?? noFacts();
  return { daysOf: (userId) => build(factsOf(userId)), factsOf, holidays };
}
