import type { CalendarDate } from '../calendar';

/** Null means that there is no such limit. */
export interface EmploymentDates {
  startDate: CalendarDate | null;
  lastDay: CalendarDate | null;
}

export interface Employment extends EmploymentDates {
  /** As it stands now. */
  attendanceExempt: boolean;
  /** What held until the day before each change, oldest first. */
  earlierTerms: { changedOn: CalendarDate; attendanceExempt: boolean }[];
  /** The dates that a leaver had each time that they were taken back. */
  earlierEmployments: (EmploymentDates & { lastDay: CalendarDate })[];
}

const includes = ({ startDate, lastDay }: EmploymentDates, date: CalendarDate) =>
  date >= (startDate ?? date) && date <= (lastDay ?? date);

/** A start date after an earlier last day is a new employment. Any other corrects the old one. */
export function isEmployedOn(person: Employment, date: CalendarDate): boolean {
  if (includes(person, date)) return true;
  return person.earlierEmployments.some(
    (earlier) => earlier.lastDay < (person.startDate ?? '') && includes(earlier, date),
  );
}

export function isExemptOn(person: Employment, date: CalendarDate): boolean {
  return (person.earlierTerms.find(({ changedOn }) => date < changedOn) ?? person).attendanceExempt;
}
