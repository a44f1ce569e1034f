import { pipeline } from 'node:stream/promises';
import { crc32, createDeflateRaw } from 'node:zlib';
import { escape } from 'es-toolkit';
import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';
import type { Cell, Column, Sheet } from './sheet';
import { BOLD, MAIN, TEXT, workbookParts, XML } from './xlsx-parts';

// The libraries that write this format build every cell in memory first, which for a large
// company's month takes half a minute and gigabytes. Plain rows are simple enough to stream.

const DEFLATE = 8;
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
  for (const [index, sheet] of sheets.entries()) await addSheet(zip, index + 1, sheet);
  zip.end();

  const error = await finished;
  if (error) throw error;
  return Buffer.concat(chunks);
}

/** Node's own checksum and compression are native, and the latter runs beside the main thread. */
async function addSheet(zip: Zip, number: number, sheet: Sheet) {
  const filename = `xl/worksheets/sheet${number}.xml`;
  const part: ZipInputFile = { filename, size: 0, crc: 0, compression: DEFLATE };
  zip.add(part);

  async function* counted() {
    for await (const xml of sheetXml(sheet)) {
      const bytes = Buffer.from(xml);
      part.size += bytes.length;
      part.crc = crc32(bytes, part.crc);
      yield bytes;
    }
  }
  const deflate = createDeflateRaw({ level: 2, chunkSize: 256 * 1024 });
  await pipeline(counted, deflate, async (chunks: AsyncIterable<Buffer<ArrayBuffer>>) => {
    for await (const chunk of chunks) part.ondata?.(null, chunk, false);
  });
  part.ondata?.(null, new Uint8Array(), true);
}

async function* sheetXml({ columns, batches }: Sheet) {
  const letters = columns.map((_, index) => lettersOf(index));
  let rowNumber = 0;
  function rowXml(cells: Cell[], textStyle: number) {
    const number = String(++rowNumber);
    const xml = cells.map((cell, index) => cellXml(`${letters[index]}${number}`, cell, textStyle));
    return `<row r="${number}">${xml.join('')}</row>`;
  }

  const titles = columns.map(({ title }) => title);
  yield sheetStart(columns) + rowXml(titles, BOLD);
  for await (const rows of batches) yield rows.map((cells) => rowXml(cells, TEXT)).join('');
  yield '</sheetData></worksheet>';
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
