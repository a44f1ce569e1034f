import { seenFrom } from '@allone/domain/chat';
import { fetchPage } from '#platform/database/index';
import type { Input, Staging } from '#platform/features/index';
import { searchShelves } from '#platform/search/index';
import { requireMembership } from '../membership';
import { messagesAt, presentMessages } from '../message-queries';
import { seqInEntry } from './index-entry';
import { indexStep, selectBehind } from './index-messages';

const MAX_STEPS_BEFORE_SEARCH = 10;

export async function searchMessages(context: Staging, { query }: Input<'GET /messages'>) {
  const { db } = context;
  const joinedSeqs = await conversationsToSearch(context, query.conversationId);
  const ids = [...joinedSeqs.keys()];
  await indexLatest(context, ids);

  const matches = db
    .selectFrom(searchShelves(db, ids, query.q).as('found'))
    .select(['found.shelf', 'found.recordId', seqInEntry('found.recordId').as('seq')])
    .where(seqInEntry('found.recordId'), '>=', (eb) =>
      eb
        .selectFrom('conversationMembers')
        .select('joinedSeq')
        .whereRef('conversationId', '=', 'found.shelf')
        .where('userId', '=', context.actor.id),
    );
  const { rows: found, nextCursor } = await fetchPage(matches, query, {
    by: [
      ['found.recordId', 'string'],
      ['found.shelf', 'string'],
    ],
    direction: 'desc',
    keyOf: ({ recordId, shelf }) => [recordId, shelf],
  });

  const places = found.map(({ shelf, seq }) => ({ conversationId: shelf, seq }));
  const messages = await presentMessages(db, await messagesAt(db, places));
  const items = messages
    .map((message) => seenFrom(joinedSeqs.get(message.conversationId) ?? Infinity, message))
    .sort((a, b) => b.sentAt.localeCompare(a.sentAt) || b.seq - a.seq);
  return { items, nextCursor };
}

async function conversationsToSearch(context: Staging, onlyId: string | undefined) {
  const memberships = onlyId
    ? [await requireMembership(context, onlyId)]
    : await context.db
        .selectFrom('conversationMembers')
        .select(['conversationId as id', 'joinedSeq'])
        .where('userId', '=', context.actor.id)
        .execute();
  return new Map(memberships.map(({ id, joinedSeq }) => [id, joinedSeq]));
}

/** What was sent a moment ago is found too, though the indexer has not come to it yet. */
async function indexLatest(context: Staging, ids: string[]) {
  const rows = await selectBehind(context.db).where('id', 'in', ids).execute();
  const behind = rows.map(({ id }) => id);
  for (let step = 0; step < MAX_STEPS_BEFORE_SEARCH && behind.length > 0; step++) {
    const finished = await context.write(({ db }) => indexStep(db, behind));
    behind.splice(0, finished.length);
  }
}
