import { maxBy } from 'es-toolkit';
import { columnHeaded, nameParts, type Column } from './columns';
import { unreadable, type Merge, type Row, type Sheet } from './sheet';

/** How many title rows may stand above the headings. */
export const HEADER_SEARCH_ROWS = 30;

/** The row near the top with the most known headings, if any has two. */
export function findHeader(rows: Row[]) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const columns = row.cells.map((cell) => columnHeaded(cell));
    return { row, columns, known: new Set(columns.filter(Boolean)).size };
  });
  const best = maxBy(candidates, ({ known }) => known);
  return best && best.known >= 2 ? best : null;
}

const identifies = (column?: Column) => column === 'employeeCode' || column === 'email';

export interface Table {
  header: Row;
  /** Where each known column is. */
  positions: Partial<Record<Column, number>>;
  rows: Row[];
  separator?: string;
}

/** Finds the staff table among a file's sheets, and what each of its columns holds. */
export function findTable(sheets: Sheet[]): Table {
  if (sheets.every(({ rows }) => rows.length === 0)) throw unreadable('The file is empty');
  const headed = sheets.flatMap((sheet) => {
    const header = findHeader(sheet.rows);
    return header ? { ...header, sheet } : [];
  });
  if (headed.length === 0) {
    throw unreadable(
      'No row of headings was found. Head the columns as the template does, such as "Employee code" and "Full name"',
    );
  }

  const [table, another] = headed.filter(({ columns }) => columns.some(identifies));
  if (!table) {
    throw unreadable(
      'People are matched by code or e-mail. Head a column "Employee code" or "E-mail"',
    );
  }
  if (another) {
    throw unreadable(
      `The sheets "${table.sheet.name}" and "${another.sheet.name}" both look like staff lists. Keep one`,
    );
  }

  const header = table.row;
  // A note in a column that is left out is not a person.
  const saysSomething = ({ cells }: Row) => cells.some((cell, at) => cell && table.columns[at]);
  const rows = table.sheet.rows.filter(
    (row) =>
      row.number > header.number && saysSomething(row) && !repeatsHeadings(row, table.columns),
  );
  fillMergedCells(rows, table.sheet.merges ?? []);
  const { separator } = table.sheet;
  return { header, positions: positionsOf(header, table.columns), rows, separator };
}

/** A list may repeat its headings on each printed page, or in a second language. */
function repeatsHeadings({ number, cells }: Row, columns: (Column | undefined)[]) {
  // A department may be called "Mail", but no code or address is a heading.
  const looksHeaded = cells.some((cell, at) => identifies(columns[at]) && columnHeaded(cell));
  if (!looksHeaded) return false;
  const own = cells.map((cell) => columnHeaded(cell));
  if (own.filter(Boolean).length < 2) return false;
  if (own.every((column, at) => !column || column === columns[at])) return true;
  throw unreadable(`Row ${number} starts another table with other columns. Keep one table`);
}

/** A department is often written once, in a cell that spans all its people. */
function fillMergedCells(rows: Row[], merges: Merge[]) {
  const indexes = new Map(rows.map(({ number }, index) => [number, index]));
  for (const { position, top, bottom } of merges) {
    const first = indexes.get(top);
    if (first === undefined) continue;
    const text = rows[first]?.cells[position] ?? '';
    for (const row of rows.slice(first, first + bottom - top + 1)) {
      if (row.number <= bottom) row.cells[position] = text;
    }
  }
}

function positionsOf(header: Row, columns: (Column | undefined)[]) {
  const positions: Table['positions'] = {};
  for (const [position, column] of columns.entries()) {
    if (!column) continue;
    const earlier = positions[column];
    if (earlier !== undefined) {
      throw unreadable(
        `The columns "${header.cells[earlier]}" and "${header.cells[position]}" mean the same. Remove or rename one`,
      );
    }
    positions[column] = position;
  }

  // Beside "Surname", a column "Name" may hold the whole name or only the given one.
  const { fullName, familyName, givenName } = positions;
  if (fullName === undefined) return positions;
  if (
    familyName !== undefined &&
    givenName === undefined &&
    /^name$/i.test(header.cells[fullName] ?? '')
  ) {
    throw unreadable('Rename the column "Name" to "First name" or "Full name", whichever it holds');
  }
  for (const part of nameParts) delete positions[part];
  return positions;
}
