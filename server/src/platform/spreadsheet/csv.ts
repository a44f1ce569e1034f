import { stringify } from 'csv-stringify/sync';
import type { Sheet } from './sheet';

const options = { escape_formulas: true, record_delimiter: 'windows' } as const;

export async function writeCsv({ columns, batches }: Sheet): Promise<Buffer> {
  // Without the mark, Excel does not read the file as UTF-8.
  const heading = stringify([columns.map(({ title }) => title)], { ...options, bom: true });
  const parts = [Buffer.from(heading)];
  for await (const rows of batches) parts.push(Buffer.from(stringify(rows, options)));
  return Buffer.concat(parts);
}
