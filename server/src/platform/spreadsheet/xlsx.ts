import { escape } from 'es-toolkit';
import { AsyncZipDeflate, Zip, ZipDeflate } from 'fflate';
import type { Cell, Column, Sheet } from './sheet';
import { BOLD, MAIN, TEXT, workbookParts, XML } from './xlsx-parts';

// The libraries that write this format build every cell in memory first, which for a large
// company's month takes half a minute and gigabytes. Plain rows are simple enough to stream.

const utf8 = new TextEncoder();

export async function writeXlsx(sheets: Sheet[]): Promise<Buffer> {
  const zip = new Zip();
  const chunks: Uint8Array[] = [];
  const finished = new Promise<Error | null>((resolve) => {
    zip.ondata = (error, chunk, isLast) => {
      if (error || isLast) resolve(error);
      if (!error) chunks.push(chunk);
    };
  });

  for (const [path, xml] of Object.entries(workbookParts(sheets.map(({ name }) => name)))) {
    const part = new ZipDeflate(path);
    zip.add(part);
    part.push(utf8.encode(xml), true);
  }
  try {
    for (const [index, sheet] of sheets.entries()) await addSheet(zip, index + 1, sheet);
  } catch (error) {
    zip.terminate();
    throw error;
  }
  zip.end();

  const error = await finished;
  if (error) throw error;
  return Buffer.concat(chunks);
}

async function addSheet(zip: Zip, number: number, { columns, batches }: Sheet) {
  // This kind compresses in a thread of its own.
  const part = new AsyncZipDeflate(`xl/worksheets/sheet${number}.xml`, { level: 2 });
  zip.add(part);
  const letters = columns.map((_, index) => lettersOf(index));
  let rowNumber = 0;
  function rowXml(cells: Cell[], textStyle: number) {
    let xml = `<row r="${++rowNumber}">`;
    for (const [index, cell] of cells.entries()) {
      xml += cellXml(`${letters[index]}${rowNumber}`, cell, textStyle);
    }
    return `${xml}</row>`;
  }

  const titles = columns.map(({ title }) => title);
  part.push(utf8.encode(sheetStart(columns) + rowXml(titles, BOLD)));
  for await (const rows of batches) {
    part.push(utf8.encode(rows.map((cells) => rowXml(cells, TEXT)).join('')));
  }
  part.push(utf8.encode('</sheetData></worksheet>'), true);
}

function sheetStart(columns: Column[]) {
  const widths = columns.map(
    ({ width, text }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1" style="${text ? TEXT : 0}"/>`,
  );
  const frozenHeading =
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
  const views = `<sheetViews><sheetView workbookViewId="0">${frozenHeading}</sheetView></sheetViews>`;
  return `${XML}<worksheet xmlns="${MAIN}">${views}<cols>${widths.join('')}</cols><sheetData>`;
}

/** XML has no way to write these. */
const unwritable = /[^\t\n\r\P{Control}]|[\ufffe\uffff]/gu;

function cellXml(at: string, cell: Cell, textStyle: number) {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
  const text = escape(cell.replace(unwritable, ''));
  return `<c r="${at}" s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
}

/** A to Z, then AA. */
function lettersOf(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : lettersOf(Math.floor(index / 26) - 1) + letter;
}
