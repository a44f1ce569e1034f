import { HOUR, type CalendarDate, type Instant } from '../calendar';
import { overlaps, type Interval, type Shift } from './shift';

export const CANCEL_NOTICE = 12 * HOUR;

/** How many people are asked for cover at once. */
export const MAX_ASKED = 50;

export const registrationStatuses = ['pending', 'approved', 'rejected', 'cancelled'] as const;
export type RegistrationStatus = (typeof registrationStatuses)[number];

/** Why something cannot be done. The message is shown beside the button, or as the refusal. */
export interface Obstacle {
  code: string;
  message: string;
}

/** What already claims a person's time. */
export interface Commitments {
  /** Approved shifts and pending registrations alike. */
  shifts: Shift[];
  leaveDates: CalendarDate[];
  isActive: boolean;
  startDate: CalendarDate | null;
  lastDay: CalendarDate | null;
}

interface Places {
  capacity: number;
  approvedCount: number;
}

export function fullObstacle({ capacity, approvedCount }: Places): Obstacle | null {
  return approvedCount >= capacity ? { code: 'shift_full', message: 'Shift full' } : null;
}

export function startedObstacle({ startsAt }: Interval, now: Instant): Obstacle | null {
  return now > startsAt
    ? { code: 'shift_started', message: 'This shift has already started' }
    : null;
}

/** The person's other shifts: a pending registration does not stand in its own way. */
export function shiftsBeside(shift: Shift, { shifts }: Commitments): Shift[] {
  return shifts.filter(({ slotId }) => slotId === null || slotId !== shift.slotId);
}

/** Why the person is not free for the shift. */
export function busyObstacle(shift: Shift, person: Commitments): Obstacle | null {
  const { isActive, startDate, lastDay, leaveDates } = person;
  if (!isActive || shift.date < (startDate ?? shift.date) || shift.date > (lastDay ?? shift.date)) {
    return { code: 'not_employed', message: 'Not employed on that date' };
  }
  if (leaveDates.includes(shift.date)) return { code: 'on_leave', message: 'On leave that day' };
  const other = shiftsBeside(shift, person).find((other) => overlaps(shift, other));
  return other ? { code: 'shift_overlap', message: `Overlaps another shift: ${other.name}` } : null;
}

export function registerObstacle(slot: Shift & Places, person: Commitments, now: Instant) {
  return startedObstacle(slot, now) ?? fullObstacle(slot) ?? busyObstacle(slot, person);
}

/** Why a person cannot cancel their own registration. */
export function cancelObstacle({ startsAt }: Interval, now: Instant): Obstacle | null {
  if (now <= startsAt - CANCEL_NOTICE) return null;
  const message = 'Cancelling closes 12 hours before the start. Ask your manager';
  return { code: 'cancel_too_late', message };
}
