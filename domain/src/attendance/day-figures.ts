import type { CalendarDate, Instant } from '../calendar';
import type { Interval } from '../shifts';
import type { DayRecord, PersonDay } from './day';
import { approvedExtra, type DayRequest } from './extra-time';
import { noFigures, type Figures } from './figures';
import { divideMinutes, paidMinutesOf, wholeMinutes, type CompanyDate } from './minutes';
import { exceptionsOf } from './record';

type DayParts = Pick<PersonDay, 'shifts' | 'records' | 'leave'> & { requests: DayRequest[] };

export function countFigures(day: DayParts, on: CompanyDate, now: Instant): Figures {
  const figures = noFigures();
  countSchedule(figures, day);
  countWork(figures, day, on);
  figures.daysPresent = day.records.length > 0 ? 1 : 0;

  for (const { status } of day.requests) if (status === 'pending') figures.unresolved += 1;
  for (const { record } of day.records) {
    if (record.date === on.date && exceptionsOf(record, now).length > 0) figures.unresolved += 1;
  }
  return figures;
}

function countSchedule(figures: Figures, { shifts, leave }: DayParts) {
  for (const { shift, outcome, lateMinutes, earlyMinutes } of shifts) {
    const minutes = paidMinutesOf([shift]);
    figures.scheduled += minutes;
    figures.late += lateMinutes;
    figures.early += earlyMinutes;
    if (lateMinutes > 0) figures.timesLate += 1;
    if (earlyMinutes > 0) figures.timesEarly += 1;
    if (outcome === 'absent') {
      figures.absent += minutes;
      figures.shiftsMissed += 1;
    }
  }
  for (const { type, shifts: covered } of leave) {
    const minutes = paidMinutesOf(covered);
    figures.scheduled += minutes;
    figures.leave += minutes;
    figures[`leave_${type}`] += minutes;
  }
}

function countWork(figures: Figures, { shifts, records, requests }: DayParts, on: CompanyDate) {
  const attended = shifts.filter(({ outcome }) => outcome === 'attended').map(({ shift }) => shift);
  let extra = 0;
  for (const entry of records) {
    const work = shareOf(entry, on.date);
    if (!work) continue;
    // Counted from the check-in, so that a record's shares add up to its minutes.
    const minutesBy = (instant: Instant) => wholeMinutes(instant - entry.record.checkInAt);
    const worked = minutesBy(work.endsAt) - minutesBy(work.startsAt);
    const parts = divideMinutes(work, worked, attended, on);
    figures.worked += worked;
    figures.payable += parts.payable;
    figures.unpaidBreak += parts.unpaidBreak;
    figures.night += parts.night;
    figures.holiday += parts.holiday;
    extra += parts.extra;
  }
  figures.extraApproved = approvedExtra(extra, requests);
  figures.extraUnapproved = extra - figures.extraApproved;
}

/** A shift belongs wholly to its date, so a double shift over two dates is cut where one starts. */
function shareOf({ record, shift, attended }: DayRecord, date: CalendarDate): Interval | null {
  const { checkInAt, checkOutAt } = record;
  if (checkOutAt === null) return null;
  const cutAt = (startsAt: Instant) => Math.min(Math.max(startsAt, checkInAt), checkOutAt);
  const later = attended.find((other) => other.date > date);
  return {
    startsAt: record.date === date || !shift ? checkInAt : cutAt(shift.startsAt),
    endsAt: later ? cutAt(later.startsAt) : checkOutAt,
  };
}
