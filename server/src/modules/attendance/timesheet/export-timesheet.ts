import { leaveFigures, type FigureName, type Figures } from '@allone/domain/attendance';
import { wallClockIn, type Instant } from '@allone/domain/calendar';
import { can } from '@allone/domain/permissions';
import { forbidden } from '#platform/errors';
import type { Input, Reading } from '#platform/features/index';
import { writeSpreadsheet, type Cell, type Column, type Sheet } from '#platform/spreadsheet/index';
import { seesAllLeaveTypes } from '../history/visible-people';
import type { PersonSheet } from './lines';
import { locksIn } from './locks';
import { requirePeriod } from './periods';
import { allSheets, totalOf, totalsByDepartment } from './read-timesheet';

/** In the order of the columns. */
const titles: Record<FigureName, string> = {
  daysPresent: 'Days present',
  scheduled: 'Scheduled (min)',
  worked: 'Worked (min)',
  payable: 'Payable (min)',
  unpaidBreak: 'Unpaid break (min)',
  extraApproved: 'Extra approved (min)',
  extraUnapproved: 'Extra not approved (min)',
  night: 'Night (min)',
  holiday: 'Holiday (min)',
  timesLate: 'Times late',
  late: 'Late (min)',
  timesEarly: 'Times early',
  early: 'Early (min)',
  shiftsMissed: 'Shifts missed',
  absent: 'Absent (min)',
  leave: 'Leave (min)',
  leave_paid: 'Paid leave (min)',
  leave_sick: 'Sick leave (min)',
  leave_unpaid: 'Unpaid leave (min)',
  leave_business_trip: 'Business trip (min)',
  leave_remote: 'Remote (min)',
  unresolved: 'Unresolved',
};

const text = (title: string, width: number): Column => ({ title, width, text: true });
const personColumns = [text('Employee code', 16), text('Name', 28), text('Department', 20)];
const personCells = ({ person }: PersonSheet) => [
  person.employeeCode,
  person.fullName,
  person.department,
];

/** One row of the file: what it is about, and its figures. */
type Entry = [about: Cell[], figures: Figures];

interface Layout {
  columns: Column[];
  entries(batches: AsyncIterable<PersonSheet[]>, context: Reading): AsyncIterable<Entry[]>;
}

const layouts = {
  person: {
    columns: [...personColumns, { title: 'Adjusted days', width: 14 }],
    async *entries(batches) {
      for await (const sheets of batches) {
        yield sheets.map((sheet): Entry => {
          const adjusted = sheet.lines.filter(({ adjusts }) => adjusts).length;
          return [[...personCells(sheet), adjusted], totalOf(sheet)];
        });
      }
    },
  },
  day: {
    columns: [
      ...personColumns,
      text('Date', 12),
      text('Adjusts', 12),
      text('First in', 10),
      text('Last out', 10),
    ],
    async *entries(batches, { company }) {
      const time = (at?: Instant) =>
        at === undefined ? null : wallClockIn(company.zone, at).slice(11);
      for await (const sheets of batches) {
        yield sheets.flatMap((sheet) =>
          sheet.lines.map(({ date, adjusts = null, firstInAt, lastOutAt, figures }): Entry => [
            [...personCells(sheet), date, adjusts, time(firstInAt), time(lastOutAt)],
            figures,
          ]),
        );
      }
    },
  },
  department: {
    columns: [text('Department', 24), { title: 'People', width: 10 }],
    async *entries(batches) {
      const totals = await totalsByDepartment(batches);
      yield totals.map(({ name, people, figures }): Entry => [[name, people], figures]);
    },
  },
} satisfies Record<string, Layout>;

export async function exportTimesheet(
  context: Reading,
  { query: { format, by, periodId, ...selection } }: Input<'GET /attendance/timesheet/export'>,
) {
  const { db, actor } = context;
  if (periodId && !can(actor, 'administer')) throw forbidden();
  const locks = periodId ? [await requirePeriod(db, periodId)] : await locksIn(db, selection);

  const hidden: FigureName[] = seesAllLeaveTypes(context) ? [] : leaveFigures;
  const names = (Object.keys(titles) as FigureName[]).filter((name) => !hidden.includes(name));
  const layout: Layout = layouts[by];
  async function* batches() {
    for await (const entries of layout.entries(allSheets(context, selection, locks), context)) {
      yield entries.map(([about, figures]) => about.concat(names.map((name) => figures[name])));
    }
  }

  const figureColumns = names.map((name) => ({
    title: titles[name],
    width: titles[name].length + 2,
  }));
  const sheet: Sheet = {
    name: 'Timesheet',
    columns: [...layout.columns, ...figureColumns],
    batches: batches(),
  };
  return writeSpreadsheet(`timesheet-by-${by}-${selection.from}-to-${selection.to}`, format, [
    sheet,
  ]);
}
