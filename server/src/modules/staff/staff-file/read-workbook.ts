import { IMPORT_LIMITS } from '@allone/domain/staff';
import { mapValues } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsx from 'read-excel-file/node';
import { Refusal, tooLarge } from '#platform/errors';
import { rowOf, unreadable, type Sheet } from './sheet';

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const packed = zipSync(withPaddedNumbers(unpack(bytes)), { level: 0 });
    const sheets = await readXlsx(Buffer.from(packed));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((cells, index) => rowOf(index + 1, cells.map(asText)) ?? []),
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      'This is not a readable .xlsx file. Open it, and save it as "Excel Workbook (.xlsx)"',
    );
  }
}

/** Nothing is unpacked beyond the size that it declares, so adding those up is a true limit. */
function unpack(bytes: Uint8Array) {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      if (unpacked > IMPORT_LIMITS.megabytes * 1024 * 1024) {
        throw tooLarge(
          `Unpacked, the file is larger than ${IMPORT_LIMITS.megabytes} MB. Remove other sheets and pictures, or save it as "CSV UTF-8"`,
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/**
 * HR often keeps the code 00417 as the number 417 in the format `00000`. The reader ignores
 * formats, so such cells are first turned into the text that the spreadsheet shows.
 */
function withPaddedNumbers(files: Unzipped): Unzipped {
  const widths = paddedWidthsByStyle(strFromU8(files['xl/styles.xml'] ?? new Uint8Array()));
  if (!widths.some(Boolean)) return files;

  const pad = (cell: string, attributes: string, digits: string) => {
    const width = widths[Number(attribute(attributes, 's') ?? 0)];
    if (!width || (attribute(attributes, 't') ?? 'n') !== 'n') return cell;
    return `<c r="${attribute(attributes, 'r')}" t="str"><v>${digits.padStart(width, '0')}</v>`;
  };
  return mapValues(files, (xml, name) =>
    String(name).startsWith('xl/worksheets/')
      ? strToU8(strFromU8(xml).replace(/<c( [^<>]*)><v>(\d+)<\/v>/g, pad))
      : xml,
  );
}

function paddedWidthsByStyle(styles: string) {
  const widths = new Map<string | undefined, number>();
  for (const [format] of styles.matchAll(/<numFmt [^<>]*>/g)) {
    const code = attribute(format, 'formatCode') ?? '';
    if (/^0{2,40}$/.test(code)) widths.set(attribute(format, 'numFmtId'), code.length);
  }
  const cellStyles = styles.slice(styles.indexOf('<cellXfs'), styles.indexOf('</cellXfs>'));
  return [...cellStyles.matchAll(/<xf\b[^<>]*>/g)].map(([style]) =>
    widths.get(attribute(style, 'numFmtId')),
  );
}

function attribute(tag: string, name: string) {
  return new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1];
}

function asText(cell: unknown) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return cell === null ? '' : String(cell as string | number | boolean);
}
