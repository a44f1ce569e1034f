import { addDays, type CalendarDate } from '@allone/domain/calendar';
import { date } from '@allone/domain/wire';
import { isDateCell } from './sheet';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** Day 0 of the numbers by which spreadsheets count dates. */
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_OF_DAY = /(?:t|,? )\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;

/** The dates that a text may mean, by the order that it would then be written in. */
interface Meanings {
  dayFirst?: CalendarDate;
  monthFirst?: CalendarDate;
}

/**
 * Makes a reader for a file's dates. 03/04/2027 is read only where the file's other dates show
 * which comes first, the day or the month. Returns the date, or what is wrong.
 */
export function dateReader(allDates: string[]) {
  const meanings = new Map([...new Set(allDates)].map((text) => [text, meaningsOf(text)]));
  const all = [...meanings.values()];
  const someDayFirst = all.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const someMonthFirst = all.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  const swapSuspected = maySwapDayAndMonth(allDates.filter(isDateCell));

  return (text: string): { value: CalendarDate } | { problem: string } => {
    const { dayFirst, monthFirst } = meanings.get(text) ?? {};
    if (swapSuspected && Boolean(dayFirst) !== Boolean(monthFirst)) {
      return {
        problem: `${text} is text among date cells, so the spreadsheet may have swapped day and month in those. Check them, then write this as ${dayFirst ?? monthFirst}`,
      };
    }
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      if (someDayFirst !== someMonthFirst) return { value: someDayFirst ? dayFirst : monthFirst };
      return {
        problem: `The day and the month of ${text} cannot be told apart. Write ${dayFirst} or ${monthFirst}`,
      };
    }
    const value = dayFirst ?? monthFirst;
    return value ? { value } : { problem: `"${text}" is not a date. Write it like 2027-01-31` };
  };
}

/** A spreadsheet that expects the other order converts 03/04 wrongly, and leaves 27/10 as text. */
function maySwapDayAndMonth(dateCells: string[]) {
  const parts = dateCells.map((text) => ({ month: text.slice(5, 7), day: text.slice(8, 10) }));
  return parts.every(({ day }) => day <= '12') && parts.some(({ day, month }) => day !== month);
}

function meaningsOf(written: string): Meanings {
  const text = written.toLowerCase().replace(TIME_OF_DAY, '').replace(WEEKDAY, '');
  const only = (value: CalendarDate | undefined) => ({ dayFirst: value, monthFirst: value });
  if (/^[2-6]\d{4}(\.\d+)?$/.test(text)) return only(addDays(SPREADSHEET_EPOCH, parseInt(text)));
  if (/^\d{8}$/.test(text)) return only(dateOf(text.slice(0, 4), text.slice(4, 6), text.slice(6)));

  const parts = text.replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '').match(/\d+|[a-z]+/g) ?? [];
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return {};
  if (/^\d{4}$/.test(first)) return only(dateOf(first, second, third));

  const meanings = {
    dayFirst: dateOf(third, second, first),
    monthFirst: dateOf(third, first, second),
  };
  if (/[a-z]/.test(first + second)) return only(meanings.dayFirst ?? meanings.monthFirst);
  // 26-03-15 is as often written with its year first as last.
  return /^\d\d-\d\d-\d\d$/.test(text) ? {} : meanings;
}

function dateOf(year: string, month: string, day: string) {
  const fullYear = year.length === 2 ? `${year < '60' ? '20' : '19'}${year}` : year;
  const named = month.length >= 3 && MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const numbers = [named || month, day].map((part) => String(part).padStart(2, '0'));
  return date.safeParse([fullYear, ...numbers].join('-')).data;
}
