import { IMPORT_LIMITS } from '@allone/domain/staff';
import { CsvError, parse } from 'csv-parse/sync';
import { attempt, maxBy } from 'es-toolkit';
import { findHeader, HEADER_SEARCH_ROWS } from './header';
import { readWorkbook } from './read-workbook';
import { rowOf, tooManyRows, unreadable, type Row, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];

/** The content decides what a file is, whatever its name says. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const isZip = Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'));
  if (isZip) return readWorkbook(bytes);

  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (text === null || text.includes('\0')) {
    throw unreadable(
      'This file is neither .xlsx nor UTF-8 text. Save it as "Excel Workbook (.xlsx)" without a password, or as "CSV UTF-8"',
    );
  }
  return [readText(text)];
}

function readText(text: string): Sheet {
  // The right separator is the one that brings the most known headings to light.
  const separator = maxBy(SEPARATORS, (candidate) => {
    const top: Row[] = [];
    attempt(() => eachRow(text, candidate, HEADER_SEARCH_ROWS, (row) => top.push(row)));
    return findHeader(top)?.known ?? 0;
  });

  const rows: Row[] = [];
  try {
    eachRow(text, separator ?? ',', IMPORT_LIMITS.rows + HEADER_SEARCH_ROWS + 1, (row) =>
      rows.push(row),
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = (rows.at(-1)?.number ?? 0) + 1;
    throw unreadable(
      `A quotation mark in row ${row} is never closed. Remove it, or save the file as .xlsx`,
    );
  }
  return { rows, separator };
}

function eachRow(text: string, delimiter: string, most: number, take: (row: Row) => void) {
  let taken = 0;
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    ltrim: delimiter !== '\t',
    on_record(record: string[], { records, empty_lines }) {
      const row = rowOf(records + empty_lines, record);
      if (!row) return null;
      if (++taken > most) throw tooManyRows();
      take(row);
      return null;
    },
  });
}
