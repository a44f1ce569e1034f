import { writeSpreadsheet, type Sheet, type SpreadsheetFormat } from '#platform/spreadsheet/index';
import { fields, headings, roleNames, type Field } from './columns';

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

const guideSheet: Sheet = {
  name: 'Guide',
  columns: [
    { title: 'Column', width: 20 },
    { title: 'What goes in it. For somebody who exists, an empty cell changes nothing', width: 90 },
  ],
  batches: [fields.map((field) => [headings[field], guide[field]])],
};

const wide: Field[] = ['fullName', 'email', 'jobTitle'];

/** The table that the import reads. Its columns are text, so that typed codes keep their zeros. */
export function writeStaffFile(name: string, format: SpreadsheetFormat, batches: Sheet['batches']) {
  const columns = fields.map((field) => ({
    title: headings[field],
    width: wide.includes(field) ? 30 : 18,
    text: true,
  }));
  return writeSpreadsheet(name, format, [{ name: 'Staff', columns, batches }, guideSheet]);
}
