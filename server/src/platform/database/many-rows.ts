import { chunk } from 'es-toolkit';

/** Both engines limit the values in a statement. This leaves room for 65 columns. */
const ROWS_PER_STATEMENT = 500;

/** Splits rows into parts that one insert can take. No rows give no part, and so no insert. */
export const perStatement = <Row>(rows: readonly Row[]) => chunk(rows, ROWS_PER_STATEMENT);
