import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import readXlsx from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { writeSpreadsheet } from './index';

const columns = range(30).map((index) => ({ title: `Column ${index}`, width: 10 }));
const padded = (cells) => columns.map((_, index) => cells[index] ?? null);
const rows = [
  padded(['007', 'Đức <b> & "co"', '=1+1', -15, null, 0]),
  range(30).map((index) => index + 0.5),
];
const sheet = { name: 'Pay & hours', columns, batches: [[rows[0]], [], [rows[1]]] };

test('another reader gets back each cell of a workbook, text as text', async () => {
  const notes = { name: 'Notes', columns: columns.slice(0, 1), batches: [[['bell\u0007']]] };
  const { name, bytes } = await writeSpreadsheet('hours', 'xlsx', [sheet, notes]);
  expect(name).toBe('hours.xlsx');
  expect(await readXlsx(bytes)).toEqual([
    { sheet: 'Pay & hours', data: [columns.map(({ title }) => title), ...rows] },
    { sheet: 'Notes', data: [['Column 0'], ['bell']] },
  ]);
});

test('a .csv disarms a formula, and leaves a negative number a number', async () => {
  const { bytes } = await writeSpreadsheet('hours', 'csv', [sheet]);
  const [, first] = parse(bytes, { bom: true });
  expect(first.slice(0, 6)).toEqual(['007', 'Đức <b> & "co"', "'=1+1", '-15', '', '0']);
});

test('a source that fails ends the writing with its error', async () => {
  async function* batches() {
    yield rows;
    throw new Error('The store is gone');
  }
  await expect(
    writeSpreadsheet('hours', 'xlsx', [{ ...sheet, batches: batches() }]),
  ).rejects.toThrow('gone');
});
