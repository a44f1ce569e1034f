import { IMPORT_LIMITS } from '@allone/domain/staff';
import { Refusal, tooLarge } from '#platform/errors';

export interface Row {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
}

export const unreadable = (message: string) => new Refusal(400, 'unreadable_file', message);

export const tooManyRows = () =>
  tooLarge(`The file has more than ${IMPORT_LIMITS.rows.toLocaleString('en')} rows. Split it up`);

/** Cells of one column that are merged, from row to row. */
export interface Merge {
  position: number;
  top: number;
  bottom: number;
}

/** How a workbook's date cell is written, which tells it from a date that was typed as text. */
export const isDateCell = (text: string) => /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(text);

export interface Sheet {
  name?: string;
  /** Only those that hold something. */
  rows: Row[];
  merges?: Merge[];
  /** Of a text file. */
  separator?: string;
}

/** Null for a row that holds nothing. */
export function rowOf(number: number, written: string[]): Row | null {
  const cells = written.map(tidy);
  return cells.some(Boolean) ? { number, cells } : null;
}

function tidy(cell: string) {
  if (cell === '') return cell;
  return (
    cell
      .normalize()
      // Invisible marks, which come along when text is pasted.
      .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
      .replace(/\s+/g, ' ')
      .trim()
      // The two ways of telling a spreadsheet that something is text: ="00417" and '00417.
      .replace(/^="(.*)"$|^'(?=[\d=+\-@])/, '$1')
  );
}
