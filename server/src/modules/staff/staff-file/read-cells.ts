import type { CalendarDate } from '@allone/domain/calendar';
import type { Role } from '@allone/domain/permissions';
import { departmentFields, userFields } from '@allone/domain/staff/contract';
import type { z } from 'zod';
import { roleNames, spellings, type Field } from './columns';
import { dateReader } from './read-dates';
import { isDateCell } from './sheet';

/** What a row says. An empty cell says nothing. */
export interface Values {
  employeeCode?: string;
  fullName?: string;
  email?: string;
  phone?: string;
  jobTitle?: string;
  role?: Role;
  department?: string;
  /** A code, an e-mail address or a name. */
  manager?: string;
  startDate?: CalendarDate;
  lastDay?: CalendarDate;
  attendanceExempt?: boolean;
  status?: 'active' | 'disabled';
}

type Outcome<Value> = { value: Value } | { problem: string };
type Reader<Value> = (text: string) => Outcome<Value>;

/** What people and programs write for "nothing". */
export const isBlank = (text: string) => /^([-–—]*|n\/a|null|none)$/i.test(text);

const LONGEST_CELL = 254;
const SPREADSHEET_ERROR = /^#(#+|[A-Z/0]+[!?]|N\/A)$/;

/** The forms' own rules. */
const checkedBy =
  (schema: z.ZodType<string | null | undefined>): Reader<string> =>
  (text) => {
    const { data, error } = schema.safeParse(text);
    return data ? { value: data } : { problem: `${error?.issues[0]?.message}: "${text}"` };
  };

/** For codes and phone numbers, which a spreadsheet may have taken for amounts. */
const digitsKept =
  (read: Reader<string>): Reader<string> =>
  (text) =>
    /^\d([.,]\d+)?e\+\d+$/i.test(text)
      ? {
          problem: `The spreadsheet shortened this to ${text}. Format the column as text and type it again`,
        }
      : read(text.replace(/^(\d+)[.,]0$/, '$1'));

function oneOf<Choice extends string>(lists: Record<Choice, string>, hint: string): Reader<Choice> {
  const choiceOf = spellings(lists);
  return (text) => {
    const value = choiceOf(text);
    return value
      ? { value }
      : {
          problem: `"${text}" is not known here. Write ${hint}, or rename the column to leave it out`,
        };
  };
}

const readYesOrNo = oneOf({ yes: 'y, true, 1, x', no: 'n, false, 0' }, 'Yes or No');
const readName = checkedBy(userFields.shape.fullName);

function readersFor(allDates: string[]): { [Name in Field]: Reader<NonNullable<Values[Name]>> } {
  const readDate = dateReader(allDates);
  return {
    employeeCode: digitsKept(checkedBy(userFields.shape.employeeCode)),
    fullName: (text) =>
      /\p{L}/u.test(text) ? readName(text) : { problem: `"${text}" is not a name` },
    email: checkedBy(userFields.shape.email),
    phone: digitsKept(checkedBy(userFields.shape.phone)),
    jobTitle: checkedBy(userFields.shape.jobTitle),
    // "HR" and "Admin" are left out: as job titles, they would hand out the keys by accident.
    role: oneOf(
      {
        employee: 'staff',
        manager: 'line manager',
        hr_admin: 'hr administrator',
        leadership: 'leadership',
      },
      `one of: ${Object.values(roleNames).join(', ')}`,
    ),
    department: checkedBy(departmentFields.shape.name),
    manager: digitsKept((value) => ({ value })),
    startDate: readDate,
    lastDay: readDate,
    attendanceExempt(text) {
      const outcome = readYesOrNo(text);
      return 'value' in outcome ? { value: outcome.value === 'yes' } : outcome;
    },
    status: oneOf({ active: 'enabled', disabled: 'left, inactive' }, 'Active or Left'),
  };
}

/** Makes the reader of a file's cells. */
export function cellReader(allDates: string[]) {
  const readers = readersFor(allDates);
  return (field: Field, text: string): Outcome<Values[Field]> => {
    if (text.length > LONGEST_CELL) return { problem: 'This text is too long' };
    if (SPREADSHEET_ERROR.test(text))
      return { problem: `The spreadsheet shows the error ${text} here` };
    if (isDateCell(text) && field !== 'startDate' && field !== 'lastDay') {
      return {
        problem:
          'The spreadsheet took this for a date. Format the column as text and type it again',
      };
    }
    // U+FFFD is what remains of a letter after a file was opened in the wrong encoding.
    if (/[\ufffd\p{Control}]/u.test(text))
      return { problem: 'This holds damaged characters. Type it again' };
    return readers[field](text);
  };
}
