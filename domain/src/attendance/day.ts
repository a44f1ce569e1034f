import { SECOND, type CalendarDate, type Instant } from '../calendar';
import { overlaps, type DayLeave } from '../shifts';
import { countFigures } from './day-figures';
import { isEmployedOn, isExemptOn, type Employment } from './employment';
import { extraToDecide, type DayRequest } from './extra-time';
import type { Figures } from './figures';
import { mergeShifts, shiftsAttendedBy, type WorkFacts } from './matching';
import { wholeMinutes, type CompanyDate } from './minutes';
import { isOpenAt, type ShiftCopy, type WorkRecord } from './record';

/** Late and early mean more than 300 whole seconds, so they begin with the 301st. */
export const PAST_GRACE = 301 * SECOND;

/** Everyone has exactly one of these on a date. */
export const standings = ['present', 'absent', 'not_due', 'on_leave', 'off'] as const;
export type Standing = (typeof standings)[number];

export const shiftOutcomes = ['attended', 'absent', 'not_due'] as const;

/** Why somebody cannot be late or absent on a day. */
export const excuses = ['not_employed', 'exempt'] as const;

export interface DayFacts<Record extends WorkRecord = WorkRecord> extends WorkFacts<Record> {
  person: Employment;
  requests: DayRequest[];
}

export interface DayShift {
  shift: ShiftCopy;
  outcome: (typeof shiftOutcomes)[number];
  /** Zero unless the grace was exceeded. */
  lateMinutes: number;
  earlyMinutes: number;
}

export interface DayRecord<Record extends WorkRecord = WorkRecord> {
  record: Record;
  /** The first of the day's shifts that it attends. With none it is "Unscheduled". */
  shift: ShiftCopy | null;
  /** All that it attends, on any date. */
  attended: ShiftCopy[];
  late: boolean;
  early: boolean;
}

export interface PersonDay<Record extends WorkRecord = WorkRecord> {
  date: CalendarDate;
  standing: Standing;
  excused: (typeof excuses)[number] | null;
  late: boolean;
  shifts: DayShift[];
  /** In order of check-in. A double shift that began the day before is here too. */
  records: DayRecord<Record>[];
  leave: DayLeave[];
  holiday: string | null;
  figures: Figures;
  /** The extra minutes that should be waiting in the approvals inbox. */
  extraToDecide: number;
  /** When the clock alone next changes this day, if it will. */
  changesAt: Instant | null;
}

/** One person's day. History, the dashboard and the timesheet all come from this function. */
export function personDay<Record extends WorkRecord>(
  facts: DayFacts<Record>,
  on: CompanyDate,
  now: Instant,
): PersonDay<Record> {
  const { date } = on;
  const { person } = facts;
  const planned = facts.schedule.find((day) => day.date === date);
  const isEmployed = isEmployedOn(person, date);
  const isExempt = isExemptOn(person, date);
  const isExpected = isEmployed && !isExempt;
  const leave = (isEmployed && planned?.leave) || [];

  const records = recordsOn(date, facts, now);
  // `flatMap` would take a twentieth of an export's time.
  const attended: ShiftCopy[] = [];
  for (const entry of records) attended.push(...entry.attended);
  const shifts = mergeShifts(attended, (isExpected && planned?.shifts) || [])
    .filter((shift) => shift.date === date)
    .map((shift) => judgeShift(shift, records, isExpected, now));

  const requests = facts.requests.filter((request) => request.date === date);
  const figures = countFigures({ shifts, records, leave, requests }, on, now);
  const extra = figures.extraApproved + figures.extraUnapproved;
  return {
    date,
    standing: standingOf(shifts, records, leave),
    excused: isExpected ? null : isEmployed ? 'exempt' : 'not_employed',
    late: figures.timesLate > 0,
    shifts,
    records,
    leave,
    holiday: planned?.holiday ?? null,
    figures,
    extraToDecide: isExempt ? 0 : extraToDecide(extra, requests),
    changesAt: nextChange(shifts, records, now),
  };
}

function recordsOn<Record extends WorkRecord>(
  date: CalendarDate,
  { records, schedule }: WorkFacts<Record>,
  now: Instant,
): DayRecord<Record>[] {
  const isOfDay = (dated: { date: CalendarDate }) => dated.date === date;
  const entries: DayRecord<Record>[] = [];
  for (const record of records) {
    if (!isOfDay(record) && !record.shifts.some(isOfDay)) continue;
    const attended = shiftsAttendedBy(record, schedule, now);
    const shift = attended.find(isOfDay) ?? null;
    if (shift || isOfDay(record))
      entries.push({ record, attended, shift, late: false, early: false });
  }
  return entries;
}

/** Also marks the shift's first record as late and its last as early, where they are. */
function judgeShift(
  shift: ShiftCopy,
  records: DayRecord[],
  isExpected: boolean,
  now: Instant,
): DayShift {
  const own = records.filter(({ attended }) => attended.some((other) => overlaps(other, shift)));
  const [first, last] = [own[0], own.at(-1)];
  if (!first || !last) {
    const outcome = now - shift.startsAt >= PAST_GRACE ? 'absent' : 'not_due';
    return { shift, outcome, lateMinutes: 0, earlyMinutes: 0 };
  }

  const beyondGrace = (gap: number) => (isExpected && gap >= PAST_GRACE ? wholeMinutes(gap) : 0);
  const lateMinutes = beyondGrace(first.record.checkInAt - shift.startsAt);
  const earlyMinutes = beyondGrace(shift.endsAt - (last.record.checkOutAt ?? shift.endsAt));
  first.late ||= lateMinutes > 0;
  last.early ||= earlyMinutes > 0;
  return { shift, outcome: 'attended', lateMinutes, earlyMinutes };
}

function standingOf(shifts: DayShift[], records: DayRecord[], leave: DayLeave[]): Standing {
  if (records.length > 0) return 'present';
  if (shifts.some(({ outcome }) => outcome === 'absent')) return 'absent';
  if (shifts.length > 0) return 'not_due';
  return leave.length > 0 ? 'on_leave' : 'off';
}

function nextChange(shifts: DayShift[], records: DayRecord[], now: Instant): Instant | null {
  const ahead: Instant[] = [];
  for (const { shift, outcome } of shifts) {
    // Just after the start, an open record from any date may run into the shift.
    if (outcome === 'not_due') ahead.push(shift.startsAt + 1, shift.startsAt + PAST_GRACE);
  }
  for (const { record } of records) if (isOpenAt(record, now)) ahead.push(record.closesAt);
  const coming = ahead.filter((instant) => instant > now);
  return coming.length > 0 ? Math.min(...coming) : null;
}
