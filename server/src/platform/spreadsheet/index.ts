import type { Download } from '../features';
import { writeCsv } from './csv';
import type { Sheet } from './sheet';
import { writeXlsx } from './xlsx';

export type { Cell, Column, Sheet } from './sheet';

export type SpreadsheetFormat = 'xlsx' | 'csv';

const contentTypes = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
};

/** A file for a spreadsheet program, in which text stays text. A .csv holds the first sheet only. */
export async function writeSpreadsheet(
  name: string,
  format: SpreadsheetFormat,
  sheets: [Sheet, ...Sheet[]],
): Promise<Download> {
  const bytes = await (format === 'csv' ? writeCsv(sheets[0]) : writeXlsx(sheets));
  return { name: `${name}.${format}`, contentType: contentTypes[format], bytes };
}
