import { sql } from 'kysely';
import type { MessageRow } from '../message-queries';

const TIME_DIGITS = 9;
const SEQ_DIGITS = 10;

/**
 * Where a message stands in the word index. Its entry holds its time and its number, so a search
 * picks the newest matches that one may see without reading any message.
 */
export function indexEntryOf(row: Pick<MessageRow, 'conversationId' | 'sentAt' | 'seq'>) {
  const time = row.sentAt.toString(36).padStart(TIME_DIGITS, '0');
  return { shelf: row.conversationId, recordId: time + String(row.seq).padStart(SEQ_DIGITS, '0') };
}

export const seqInEntry = (recordId: string) =>
  sql<number>`cast(substr(${sql.ref(recordId)}, ${sql.lit(TIME_DIGITS + 1)}) as integer)`;
