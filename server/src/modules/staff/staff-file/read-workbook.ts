import { IMPORT_LIMITS } from '@allone/domain/staff';
import { unzipSync, zipSync } from 'fflate';
import readXlsx from 'read-excel-file/node';
import { Refusal, tooLarge } from '#platform/errors';
import { rowOf, unreadable, type Sheet } from './sheet';
import { mergesIn, withShownNumbers } from './workbook-looks';

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const files = unpack(bytes);
    const packed = zipSync(withShownNumbers(files), { level: 0 });
    const sheets = await readXlsx(Buffer.from(packed));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      merges: mergesIn(files, sheet),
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

function asText(cell: unknown) {
  if (cell instanceof Date) return cell.toJSON() ?? '#VALUE!';
  return cell === null ? '' : String(cell as string | number | boolean);
}
