import { lockRows, prepare, type Db } from '#platform/database/index';
import { reindex } from '#platform/search/index';
import { indexEntryOf } from './index-entry';

/** Few enough that other writes hardly wait for the step. */
export const MESSAGES_PER_STEP = 40;

const findBacklog = prepare((db, { id, limit }: { id: string; limit: number }) =>
  db
    .selectFrom('conversations')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.conversationId', '=', 'conversations.id')
        .onRef('messages.seq', '>', 'conversations.indexedSeq'),
    )
    .select(['conversationId', 'seq', 'sentAt', 'text'])
    .where('conversations.id', '=', id)
    .orderBy('seq')
    .limit(limit),
);

const saveProgress = prepare((db, { id, seq }: { id: string; seq: number }) =>
  db.updateTable('conversations').set({ indexedSeq: seq }).where('id', '=', id),
);

/** Indexes the next few messages of these conversations, and returns those that it has finished. */
export async function indexStep(db: Db, conversationIds: string[]) {
  // Under the lock, no recall can come between reading a text and storing its words.
  await lockRows(db, 'conversations', conversationIds);
  const finished: string[] = [];
  const rows = [];
  for (const id of conversationIds) {
    const limit = MESSAGES_PER_STEP - rows.length;
    const backlog = await findBacklog(db, { id, limit });
    const last = backlog.at(-1);
    if (last) await saveProgress(db, { id, seq: last.seq });
    rows.push(...backlog);
    if (backlog.length === limit) break;
    finished.push(id);
  }
  await reindex(
    db,
    rows.map((row) => ({ ...indexEntryOf(row), after: row.text })),
  );
  return finished;
}

export const selectBehind = (db: Db) =>
  db.selectFrom('conversations').select('id').whereRef('indexedSeq', '<', 'lastMessageSeq');
