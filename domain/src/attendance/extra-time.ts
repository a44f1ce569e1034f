import { sumBy } from 'es-toolkit';
import type { CalendarDate } from '../calendar';

/** Less extra time than this in a day is shown, but nobody is asked to approve it. */
export const EXTRA_LISTED_FROM = 15;

export const requestKinds = ['correction', 'manual_entry', 'extra_time'] as const;
export type RequestKind = (typeof requestKinds)[number];

export const requestStatuses = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

/** Something about a day that was put up for a decision. Only extra time has `minutes`. */
export interface DayRequest {
  date: CalendarDate;
  kind: RequestKind;
  status: RequestStatus;
  minutes: number | null;
}

function minutesWith(requests: DayRequest[], ...statuses: RequestStatus[]) {
  return sumBy(requests, ({ status, minutes }) => (statuses.includes(status) ? (minutes ?? 0) : 0));
}

/** An approval covers the minutes that were listed then, and never more than the day now has. */
export function approvedExtra(extra: number, requests: DayRequest[]): number {
  return Math.min(extra, minutesWith(requests, 'approved'));
}

/** The minutes of a day's extra time that should be waiting for a decision. */
export function extraToDecide(extra: number, requests: DayRequest[]): number {
  if (extra < EXTRA_LISTED_FROM) return 0;
  return Math.max(0, extra - minutesWith(requests, 'approved', 'rejected'));
}
