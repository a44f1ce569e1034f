import {
  addDays,
  HOUR,
  instantAt,
  MINUTE,
  type CalendarDate,
  type Instant,
  type Zone,
} from '../calendar';

/** Times of day. One that is earlier than the start falls on the next day. */
export interface ShiftTimes {
  startTime: string;
  endTime: string;
  breakStart: string | null;
  breakEnd: string | null;
}

/** A template as it was when a pattern took it. */
export interface ShiftPlan extends ShiftTimes {
  templateId: string;
  name: string;
  siteId: string;
}

/** The end is excluded. */
export interface Interval {
  startsAt: Instant;
  endsAt: Instant;
}

export interface Shift extends Interval {
  /** The date of its start. */
  date: CalendarDate;
  name: string;
  templateId: string;
  siteId: string;
  /** The unpaid break. Both are null when there is none. */
  breakStartsAt: Instant | null;
  breakEndsAt: Instant | null;
  source: 'slot' | 'pattern';
  slotId: string | null;
}

/** Less time than this between two shifts is allowed, with a warning. */
export const FULL_REST = 11 * HOUR;

export function shiftOn(zone: Zone, date: CalendarDate, plan: ShiftPlan): Shift {
  const at = (time: string) =>
    instantAt(zone, time < plan.startTime ? addDays(date, 1) : date, time);
  return {
    date,
    name: plan.name,
    templateId: plan.templateId,
    siteId: plan.siteId,
    startsAt: at(plan.startTime),
    endsAt: at(plan.endTime),
    breakStartsAt: plan.breakStart === null ? null : at(plan.breakStart),
    breakEndsAt: plan.breakEnd === null ? null : at(plan.breakEnd),
    source: 'pattern',
    slotId: null,
  };
}

export function overlaps(first: Interval, second: Interval): boolean {
  return first.startsAt < second.endsAt && second.startsAt < first.endsAt;
}

/** The shift's length less its unpaid break. */
export function scheduledMinutes(shift: Shift): number {
  const unpaid = (shift.breakEndsAt ?? 0) - (shift.breakStartsAt ?? 0);
  return Math.floor((shift.endsAt - shift.startsAt - unpaid) / MINUTE);
}

/** Minutes between the shift and the nearest of the others, where that is under a full rest. */
export function shortRestMinutes(shift: Interval, others: Interval[]): number | null {
  const gaps = others.map((other) =>
    Math.max(other.startsAt - shift.endsAt, shift.startsAt - other.endsAt, 0),
  );
  const shortest = Math.min(...gaps);
  return shortest < FULL_REST ? Math.floor(shortest / MINUTE) : null;
}

/** Who is asked for cover unless a manager chooses otherwise. */
export function isRested(person: { shortRestMinutes: number | null }) {
  return person.shortRestMinutes === null;
}

/** What is wrong with a template's times, for its form and the server alike. */
export function timesProblem(times: ShiftTimes): [keyof ShiftTimes, string] | null {
  const { startTime, endTime, breakStart, breakEnd } = times;
  if (startTime === endTime) return ['endTime', 'The end must differ from the start'];
  if (breakStart === null && breakEnd === null) return null;
  if (breakStart === null) return ['breakStart', 'Say when the break starts'];
  if (breakEnd === null) return ['breakEnd', 'Say when the break ends'];

  const inOrder = (time: string) => `${time < startTime ? 'next day' : 'first day'} ${time}`;
  if (breakStart === startTime || inOrder(breakStart) >= inOrder(endTime)) {
    return ['breakStart', 'The break must start during the shift'];
  }
  if (inOrder(breakEnd) <= inOrder(breakStart) || inOrder(breakEnd) >= inOrder(endTime)) {
    return ['breakEnd', 'The break must end after it starts and before the shift ends'];
  }
  return null;
}
