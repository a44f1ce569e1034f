export type Cell = string | number | null;

export interface Column {
  title: string;
  /** In characters. */
  width: number;
  /** What is typed into the column later is text too, so that codes keep their leading zeros. */
  text?: boolean;
}

export interface Sheet {
  name: string;
  columns: Column[];
  /** The rows, some at a time, so that a long table is never held whole or written in one go. */
  batches: Iterable<Cell[][]> | AsyncIterable<Cell[][]>;
}
