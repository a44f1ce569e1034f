import type { ColumnType } from 'kysely';

/** Read as its value, and written with `JSON.stringify`. */
export type Json<Value> = ColumnType<
  Value,
  null extends Value ? string | null | undefined : string,
  null extends Value ? string | null : string
>;

/** Filled in by the scoped handle, and never changed. */
export type FromScope = ColumnType<string, never, never>;
