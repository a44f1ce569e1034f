import { v7 } from 'uuid';

/** Ids rise with time, which keeps new rows together in an index. */
export function newId(): string {
  return v7();
}
