import { addDays, datesIn, type CalendarDate, type DateRange, type Zone } from '../calendar';
import { halvesOf, type LeavePart, type LeaveType } from './leave';
import { expandPattern, type PatternVersion } from './pattern';
import { overlaps, type Shift } from './shift';

export interface DayLeave {
  id: string;
  type: LeaveType;
  part: LeavePart;
  /** What would have been worked: for half a day, that half. Empty on a day off. */
  shifts: Shift[];
}

/** One person's date. People with the same day share the object, so never change it. */
export interface ScheduleDay {
  date: CalendarDate;
  /** What the person is expected to work, earliest first. What leave covers is cut out. */
  shifts: Shift[];
  /** The same shifts as if there were no leave, those whose places it freed included. */
  rostered: Shift[];
  /** Approved leave: none, one, or a morning and an afternoon. */
  leave: DayLeave[];
  /** The holiday's name. */
  holiday: string | null;
}

/** All that is stored about one person around a range of dates. */
export interface PersonFacts {
  patterns: (DateRange & { patternId: string; crew: number })[];
  /** Approved places in slots, and pattern shifts taken over from somebody else. */
  added: Shift[];
  /** Dates on which the person was taken off their pattern's shift. */
  skipped: CalendarDate[];
  /** With the copy of its shifts that was made at approval. */
  leave: (DateRange & DayLeave)[];
}

export interface CompanyCalendar {
  zone: Zone;
  holidays: Map<CalendarDate, string>;
  versionsOf(patternId: string): PatternVersion[];
}

/** A night shift reaches into the next date, so a range depends on the dates on either side. */
export function withNeighbours({ from, to }: DateRange): DateRange {
  return { from: addDays(from, -1), to: addDays(to, 1) };
}

/** Returns what turns a person's facts into their days. Each crew's dates are expanded once. */
export function scheduleBuilder(calendar: CompanyCalendar, range: DateRange) {
  const dates = datesIn(withNeighbours(range));
  const daysOff = dates.map((date): ScheduleDay => {
    return {
      date,
      shifts: [],
      rostered: [],
      leave: [],
      holiday: calendar.holidays.get(date) ?? null,
    };
  });
  const expanded = new Map<string, ScheduleDay[]>();

  function crewDays(patternId: string, crew: number) {
    const key = `${patternId} ${crew}`;
    if (!expanded.has(key)) {
      const shifts = expandPattern(calendar.zone, calendar.versionsOf(patternId), crew, dates);
      const days = daysOff.map((day, index) => {
        const shift = shifts[index];
        return shift && day.holiday === null ? working(day, [shift]) : day;
      });
      expanded.set(key, days);
    }
    return expanded.get(key)!;
  }

  function patternDays({ patterns, skipped }: PersonFacts) {
    const days = [...daysOff];
    for (const { patternId, crew, from, to } of patterns) {
      crewDays(patternId, crew).forEach((day, index) => {
        if (from <= day.date && day.date <= to && !skipped.includes(day.date)) days[index] = day;
      });
    }
    return days;
  }

  return (facts: PersonFacts): ScheduleDay[] => {
    const days = patternDays(facts);
    const added = facts.added.filter((shift) => outlasts(calendar.holidays.get(shift.date), shift));
    return days.slice(1, -1).map((day, index) => {
      const booked = withAdded(day, added, days[index]?.shifts[0]);
      return facts.leave.length > 0 ? withLeave(booked, facts.leave) : booked;
    });
  };
}

/** A pattern's shift gives way to whatever it would overlap, so no edit can double-book anyone. */
function withAdded(day: ScheduleDay, added: Shift[], nightBefore: Shift | undefined): ScheduleDay {
  const [own] = day.shifts;
  const givesWay =
    own !== undefined &&
    ((nightBefore !== undefined && overlaps(own, nightBefore)) ||
      added.some((shift) => overlaps(own, shift)));
  const today = added.filter(
    (shift) => shift.date === day.date && !added.some((other) => displaces(other, shift)),
  );
  if (!givesWay && today.length === 0) return day;
  return working(day, givesWay ? today : [...day.shifts, ...today]);
}

/** A stand-in is free on a holiday, and may have taken something else before it is removed. */
function displaces(other: Shift, shift: Shift) {
  const comesFirst = other.source === 'slot' || other.startsAt < shift.startsAt;
  return shift.source === 'pattern' && comesFirst && overlaps(shift, other);
}

function working(day: ScheduleDay, shifts: Shift[]): ScheduleDay {
  shifts.sort((first, second) => first.startsAt - second.startsAt);
  return { ...day, shifts, rostered: shifts };
}

function withLeave(day: ScheduleDay, allLeave: PersonFacts['leave']): ScheduleDay {
  const taken = allLeave.filter(({ from, to }) => from <= day.date && day.date <= to);
  if (taken.length === 0) return day;

  const halves = halvesOf(day.shifts);
  const leave = taken.map(({ id, type, part, shifts }) => {
    return { id, type, part, shifts: part === 'whole' ? coveredOn(day, shifts) : halves[part] };
  });
  const isWorked = (half: LeavePart) =>
    !taken.some(({ part }) => part === half || part === 'whole');
  const shifts = (['morning', 'afternoon'] as const)
    .filter(isWorked)
    .flatMap((half) => halves[half]);
  const rostered = leave.find(({ part }) => part === 'whole')?.shifts ?? day.rostered;
  return { ...day, shifts, rostered, leave };
}

/** How much of the day is leave: a morning and an afternoon make a whole day. */
export function leavePartOf({ leave }: ScheduleDay): LeavePart | null {
  return leave.length > 1 ? 'whole' : (leave[0]?.part ?? null);
}

/** The shifts that are still the person's. Only a whole day's leave frees them, not two halves. */
export function heldOn({ leave, rostered }: ScheduleDay): Shift[] {
  return leave.some(({ part }) => part === 'whole') ? [] : rostered;
}

/** The copy stands, unless a holiday was declared or a first shift was given after the approval. */
function coveredOn(day: ScheduleDay, copy: Shift[]) {
  const copied = copy.filter((shift) => shift.date === day.date && outlasts(day.holiday, shift));
  return copied.length > 0 ? copied : day.shifts;
}

/** A holiday removes a pattern's shifts, and leaves those of slots. */
function outlasts(holiday: string | null | undefined, { source }: Shift) {
  return !holiday || source === 'slot';
}
