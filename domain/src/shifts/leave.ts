import { MINUTE } from '../calendar';
import type { Shift } from './shift';

export const leaveTypes = ['paid', 'sick', 'unpaid', 'business_trip', 'remote'] as const;
export type LeaveType = (typeof leaveTypes)[number];

export const leaveParts = ['whole', 'morning', 'afternoon'] as const;
export type LeavePart = (typeof leaveParts)[number];

/** A day's shifts, divided at the break, else at the midpoint, or after the first of several. */
export function halvesOf(shifts: Shift[]): Record<'morning' | 'afternoon', Shift[]> {
  const [first, ...later] = shifts;
  if (!first || later.length > 0) return { morning: shifts.slice(0, 1), afternoon: later };

  const midpoint =
    first.startsAt + Math.floor((first.endsAt - first.startsAt) / 2 / MINUTE) * MINUTE;
  const half = { ...first, breakStartsAt: null, breakEndsAt: null };
  return {
    morning: [{ ...half, endsAt: first.breakStartsAt ?? midpoint }],
    afternoon: [{ ...half, startsAt: first.breakEndsAt ?? midpoint }],
  };
}

/** Leave costs only the dates on which it covers a shift. */
export function leaveCost(part: LeavePart, shifts: Shift[]): number {
  return new Set(shifts.map(({ date }) => date)).size * (part === 'whole' ? 1 : 0.5);
}
