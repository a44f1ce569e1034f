import { stringify } from 'csv-stringify/sync';
import { range } from 'es-toolkit';
import writeXlsx from 'write-excel-file/node';
import { fields, headings, roleNames, type Field } from './columns';

export type StaffLine = Record<Field, string | null>;

/** Rows that are formatted as text beforehand, so that typed codes keep their zeros. */
const TEMPLATE_ROWS = 1000;

const guide: Record<Field, string> = {
  employeeCode: 'What they sign in with. Each row needs this or an e-mail address',
  fullName: 'Needed for somebody new',
  email: 'Optional. They can sign in with it too',
  phone: 'Optional',
  jobTitle: 'Optional',
  role: `${Object.values(roleNames).join(', ')}. Left empty, somebody new is an employee`,
  department: 'One that does not exist yet is created',
  manager: "The manager's code, e-mail address or name. They may come later in the file",
  startDate: 'Such as 2027-01-31',
  lastDay: 'The account is disabled after it',
  attendanceExempt: 'Yes for somebody who does not check in',
  status: 'Active or Left',
};

/** Every cell is text, so a spreadsheet runs none of them as a formula. */
export async function writeStaffFile(
  format: 'xlsx' | 'csv',
  lines: StaffLine[],
): Promise<Uint8Array> {
  const titles = fields.map((field) => headings[field]);
  const rows = lines.map((line) => fields.map((field) => line[field] ?? ''));
  if (format === 'csv') {
    const options = { bom: true, escape_formulas: true, record_delimiter: 'windows' } as const;
    return Buffer.from(stringify([titles, ...rows], options));
  }

  const heading = (value: string) => ({ value, fontWeight: 'bold' }) as const;
  const text = (value: string) => ({ value, type: String, format: '@' });
  const body = rows.length > 0 ? rows : range(TEMPLATE_ROWS).map(() => fields.map(() => ''));
  const wide: Field[] = ['fullName', 'email', 'jobTitle'];
  return writeXlsx([
    {
      sheet: 'Staff',
      data: [titles.map(heading), ...body.map((cells) => cells.map(text))],
      columns: fields.map((field) => ({ width: wide.includes(field) ? 30 : 18 })),
      stickyRowsCount: 1,
    },
    {
      sheet: 'Guide',
      data: [
        [
          heading('Column'),
          heading('What goes in it. For somebody who exists, an empty cell changes nothing'),
        ],
        ...fields.map((field) => [text(headings[field]), text(guide[field])]),
      ],
      columns: [{ width: 20 }, { width: 90 }],
    },
  ]).toBuffer();
}
