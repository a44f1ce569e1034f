import { addDays, startOfDay, toIso } from '@allone/domain/calendar';
import {
  countArrivals,
  countPerson,
  countsAs,
  nobody,
  type CountedPerson,
  type Mark,
  type PeopleCounts,
} from '@allone/domain/dashboard';
import { fold } from '@allone/domain/search';
import { pick } from 'es-toolkit';
import { peopleByIds } from '#modules/staff/index';
import type { Input } from '#platform/features/index';
import type { Member } from './memory/members';
import type { Roll } from './memory/roll';
import { pageOf } from './page-of';
import { keyOf, type Named, type View } from './view';

type Part = 'day' | 'night';

interface Row {
  member: Member;
  mark: Mark;
}

/** Who a filter takes in, by name. Every count and list of people starts from this. */
function* rowsOf({ filter }: View, members: Member[], roll: Roll, part: Part): Iterable<Row> {
  const { siteId, departmentId } = filter;
  for (const member of members) {
    if (departmentId && member.departmentId !== departmentId) continue;
    const mark = roll.entryOf(member.id)?.[part];
    if (mark && (!siteId || mark.siteId === siteId)) yield { member, mark };
  }
}

export function turnoutOf(view: View, members: Member[], roll: Roll, part: Part) {
  const key = `turnout ${part} ${keyOf({ ...view.filter, date: undefined })}`;
  return roll.derive(members, key, () => {
    const counts = nobody();
    for (const { mark } of rowsOf(view, members, roll, part)) countPerson(counts, mark);
    return pick(counts, ['present', 'late', 'absent']);
  });
}

/** In one pass, since during a rush every request finds the day changed. */
function countDay(view: View, members: Member[], day: Roll) {
  const counts = nobody();
  const bySite = new Map<string, PeopleCounts>();
  const byDepartment = new Map<string, PeopleCounts>();
  const marks: Mark[] = [];
  for (const { member, mark } of rowsOf(view, members, day, 'day')) {
    countPerson(counts, mark);
    countPerson(countsIn(bySite, mark.siteId ?? ''), mark);
    countPerson(countsIn(byDepartment, member.departmentId), mark);
    marks.push(mark);
  }
  const arrivals = countArrivals(marks, startOfDay(view.company.zone, view.date));
  return { counts, arrivals, bySite, byDepartment };
}

function countsIn(groups: Map<string, PeopleCounts>, id: string) {
  let counts = groups.get(id);
  if (!counts) groups.set(id, (counts = nobody()));
  return counts;
}

async function readDayAndEve(view: View) {
  const { rolls, members } = await view.register.read(view, [addDays(view.date, -1), view.date]);
  const [eve, day] = rolls as [Roll, Roll];
  return { eve, day, members };
}

export async function attendanceFigures(view: View) {
  const { eve, day, members } = await readDayAndEve(view);
  const key = `day ${keyOf(view.filter)}`;
  const { counts, arrivals, bySite, byDepartment } = day.derive(members, key, () =>
    countDay(view, members, day),
  );

  const compare = (all: Named[], countsOf: typeof bySite) =>
    all.flatMap((named) => {
      const own = countsOf.get(named.id);
      return own ? { ...named, ...own } : [];
    });
  return {
    until: Math.min(eve.changesAt(), day.changesAt()),
    value: {
      attendance: { ...counts, lastNight: turnoutOf(view, members, eve, 'night') },
      arrivals: arrivals.map((step) => ({ ...step, from: toIso(step.from), to: toIso(step.to) })),
      sites: compare(view.sites, bySite),
      departments: compare(view.departments, byDepartment),
    },
  };
}

export async function listPeople(view: View, query: Input<'GET /dashboard/lists/people'>['query']) {
  const { eve, day, members } = await readDayAndEve(view);
  const [roll, part] = query.lastNight ? ([eve, 'night'] as const) : ([day, 'day'] as const);
  const key = `list ${part} ${query.figure} ${keyOf(view.filter)}`;
  const counted = roll.derive(members, key, () =>
    [...rowsOf(view, members, roll, part)].filter(({ mark }) => countsAs(mark, query.figure)),
  );
  const words = fold(query.search ?? '').split(/\s+/);
  const isNamed = ({ member }: Row) => words.every((word) => member.sortName.includes(word));
  const found = query.search ? counted.filter(isNamed) : counted;

  const { rows, nextCursor } = pageOf(found, query, ({ member }) => member.rank);
  const people = await peopleByIds(
    view.db,
    rows.map(({ member }) => member.id),
  );
  const items = rows.flatMap(({ member, mark }): CountedPerson | [] => {
    const person = people.get(member.id);
    if (!person) return [];
    const { shift } = mark;
    return {
      ...pick(mark, ['siteId', 'lateMinutes']),
      person,
      departmentId: member.departmentId,
      date: roll.date,
      arrivedAt: toIso(mark.arrivedAt),
      shift: shift && { startsAt: toIso(shift.startsAt), endsAt: toIso(shift.endsAt) },
    };
  });
  return { items, nextCursor };
}
