import { IMPORT_LIMITS } from '@allone/domain/staff';
import { fields, headings, nameParts, type Column, type Field } from './columns';
import { findTable, type Table } from './header';
import { cellReader, isBlank, type Values } from './read-cells';
import { readSheets } from './read-sheets';
import { tooManyRows, unreadable, type Row } from './sheet';

export interface StaffRow {
  number: number;
  values: Values;
  /** What is wrong, by column. `row` is for the row as a whole. */
  problems: Partial<Record<Field | 'row', string>>;
}

export interface StaffFile {
  rows: StaffRow[];
  /** The columns as this file heads them. */
  headings: Record<Field, string>;
  ignoredColumns: string[];
}

/** All that can be known of a file without the company's staff list. */
export async function readStaffFile(bytes: Uint8Array): Promise<StaffFile> {
  const sheets = await readSheets(bytes);
  const table = findTable(sheets);
  const { header, positions, rows } = table;
  if (rows.length > IMPORT_LIMITS.rows) throw tooManyRows();
  if (rows.length === 0) throw unreadable('There is nobody below the headings');

  function textOf({ cells }: Row, column: Column): string {
    if (column === 'fullName' && positions.fullName === undefined) {
      return nameParts
        .map((part) => cells[positions[part] ?? -1])
        .filter((part) => part && !isBlank(part))
        .join(' ');
    }
    const text = cells[positions[column] ?? -1] ?? '';
    return isBlank(text) ? '' : text;
  }

  const read = cellReader(
    rows.flatMap((row) => [textOf(row, 'startDate'), textOf(row, 'lastDay')]),
  );
  const isShifted = shiftFinder(table);
  function readRow(row: Row): StaffRow {
    const values: Values = {};
    const problems: StaffRow['problems'] = {};
    for (const field of fields) {
      const text = textOf(row, field);
      if (text === '') continue;
      const outcome = read(field, text);
      if ('value' in outcome) Object.assign(values, { [field]: outcome.value });
      else problems[field] = outcome.problem;
    }
    if (isShifted(row)) {
      problems.row =
        'There are more cells than headings. Put text that holds the separator in quotation marks, or remove the extra separator';
    }
    return { number: row.number, values, problems };
  }

  const ownHeadings = { ...headings };
  for (const field of fields)
    ownHeadings[field] = header.cells[positions[field] ?? -1] ?? headings[field];
  return { rows: rows.map(readRow), headings: ownHeadings, ignoredColumns: ignoredColumns(table) };
}

/** A comma in a name pushes the later cells along, and the one that falls off may be empty. */
function shiftFinder({ header, rows, separator }: Table) {
  const width = header.cells.length;
  const isStrict = separator === ',' && rows.some(({ cells }) => cells.length === width);
  return ({ cells }: Row) => (isStrict ? cells.length > width : cells.slice(width).some(Boolean));
}

function ignoredColumns({ header, positions, rows }: Table) {
  const known = Object.values(positions);
  return header.cells.flatMap((heading, position) => {
    if (known.includes(position)) return [];
    if (heading) return heading;
    return rows.some(({ cells }) => cells[position]) ? `Column ${position + 1}` : [];
  });
}
