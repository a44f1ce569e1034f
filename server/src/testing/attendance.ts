import type { FigureName } from '@allone/domain/attendance';
import type { DateRange } from '@allone/domain/calendar';
import { parse } from 'csv-parse/sync';
import { fixAt } from './places';
import type { TestClock } from './test-clock';
import type { TestPerson } from './test-company';

/** A time in the default test zone: `11 08:00` is 11 January 2027, and `02-01 08:00` 1 February. */
export function at(time: string) {
  const [day = '', clock = ''] = time.split(' ');
  const date = day.includes('-') ? day : `01-${day}`;
  return `2027-${date}T${clock.length === 5 ? `${clock}:00` : clock}+07:00`;
}

/** Punches at the office, each after moving the clock. A time is in the form of `at`, or ISO 8601. */
export function punchClock(clock: TestClock) {
  const punch =
    (direction: 'in' | 'out') =>
    (person: TestPerson, time: string, body: object = fixAt(20)) => {
      clock.set(time.includes('T') ? time : at(time));
      return person.call(`POST /attendance/check-${direction}`, { body });
    };
  const [checkIn, checkOut] = [punch('in'), punch('out')];
  return {
    checkIn,
    checkOut,
    async work(person: TestPerson, from: string, to: string) {
      await checkIn(person, from);
      return checkOut(person, to);
    },
  };
}

/** The day of January 2027, or the date, as the viewer sees it. */
export function dayOf(person: TestPerson, day: number | string, viewer = person) {
  const date = typeof day === 'number' ? `2027-01-${String(day).padStart(2, '0')}` : day;
  return viewer.call('GET /attendance/day', { query: { date, userId: person.id } });
}

/** The figures that are not zero, so that a test states all of them. */
export function counted(figures: Record<FigureName, number>) {
  return Object.fromEntries(Object.entries(figures).filter(([, value]) => value !== 0));
}

/** The rows of a .csv export, by their headings. */
export async function exportedBy(viewer: TestPerson, query: DateRange & Record<string, string>) {
  const bytes = await viewer.call('GET /attendance/timesheet/export', {
    query: { format: 'csv', ...query },
  });
  return parse<Record<string, string | number>>(bytes, { bom: true, columns: true, cast: true });
}
