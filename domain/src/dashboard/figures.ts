import type { Standing } from '../attendance';
import { MINUTE, type Instant } from '../calendar';
import type { Mark } from './marks';

export const peopleFigures = ['present', 'late', 'absent', 'notDue', 'onLeave', 'off'] as const;
export type PeopleFigure = (typeof peopleFigures)[number];
export type PeopleCounts = Record<PeopleFigure | 'headcount', number>;

/** How far back the task chart counts what is done or cancelled, today included. */
export const CLOSED_TASK_DAYS = 30;

const figureOfStanding = {
  present: 'present',
  absent: 'absent',
  not_due: 'notDue',
  on_leave: 'onLeave',
  off: 'off',
} as const satisfies Record<Standing, PeopleFigure>;

/** Who is on the list behind an attendance tile. */
export function countsAs(mark: Mark, figure: PeopleFigure): boolean {
  return figure === 'late' ? mark.late : figureOfStanding[mark.standing] === figure;
}

export function nobody(): PeopleCounts {
  return { headcount: 0, present: 0, late: 0, absent: 0, notDue: 0, onLeave: 0, off: 0 };
}

/** Adds one person to the counts. */
export function countPerson(counts: PeopleCounts, { standing, late }: Mark) {
  counts.headcount += 1;
  counts[figureOfStanding[standing]] += 1;
  if (late) counts.late += 1;
}

/** A whole percentage, or null out of nothing. Only none is 0, and only all is 100. */
export function percentOf(part: number, whole: number): number | null {
  if (whole === 0) return null;
  const percent = Math.round((100 * part) / whole);
  return part > 0 && part < whole ? Math.min(Math.max(percent, 1), 99) : percent;
}

const ARRIVAL_STEPS = [15, 30];
const FEWEST_ARRIVAL_STEPS = 8;
const MOST_ARRIVAL_STEPS = 24;

/** First check-ins in equal steps from the earliest to the latest: finer while they are close. */
export function countArrivals(marks: readonly Mark[], dayStart: Instant) {
  const arrivals: { minute: number; late: boolean }[] = [];
  for (const { arrivedAt, late } of marks) {
    if (arrivedAt === null) continue;
    // A double shift may have begun the day before.
    arrivals.push({ minute: Math.max(arrivedAt - dayStart, 0) / MINUTE, late });
  }
  if (arrivals.length === 0) return [];
  const earliest = arrivals.reduce((least, { minute }) => Math.min(least, minute), Infinity);
  const latest = arrivals.reduce((most, { minute }) => Math.max(most, minute), 0);
  const step = ARRIVAL_STEPS.find((one) => latest - earliest < one * MOST_ARRIVAL_STEPS) ?? 60;

  const first = Math.floor(earliest / step);
  const length = Math.max(Math.floor(latest / step) - first + 1, FEWEST_ARRIVAL_STEPS);
  const steps = Array.from({ length }, (_, index) => {
    const from = dayStart + (first + index) * step * MINUTE;
    return { from, to: from + step * MINUTE, onTime: 0, late: 0 };
  });
  for (const { minute, late } of arrivals) {
    const counts = steps[Math.floor(minute / step) - first];
    if (counts) counts[late ? 'late' : 'onTime'] += 1;
  }
  return steps;
}
