import type { Conversation } from '@allone/domain/chat';
import { uniq } from 'es-toolkit';
import { conflict, invalid } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { requireConversation } from './conversation-queries';
import { requireNewcomers } from './groups/newcomers';
import { admit } from './groups/roster';

export async function startConversation(
  change: Writing,
  { body }: Pick<Input<'POST /conversations'>, 'body'>,
): Promise<Conversation> {
  const { db, actor, now } = change;
  const { id = newId(), type } = body;
  const memberIds = uniq([actor.id, ...body.memberIds]);
  if (memberIds.length < 2) throw invalid('memberIds', 'Choose somebody else');
  if (type === 'direct' && memberIds.length > 2) throw invalid('memberIds', 'Choose one person');

  const pair = type === 'direct' ? memberIds.toSorted().join(' ') : null;
  const findPair = () =>
    db.selectFrom('conversations').select('id').where('pair', '=', pair).executeTakeFirst();
  // A chat with somebody who has since left can still be opened.
  const existing = pair && (await findPair());
  if (existing) return requireConversation(change, existing.id);

  // A department's group has the department's id, and begins only with its first person.
  const department = db.selectFrom('departments').select('id').where('id', '=', id);
  if (await department.executeTakeFirst()) throw conflict('already_exists', 'This already exists');

  await requireNewcomers(db, memberIds, 0);
  const ofGroup = type === 'group' && { ownerId: actor.id, title: body.title || null };
  const created = await db
    .insertInto('conversations')
    .values({ id, type, pair, lastMessageAt: now, ...ofGroup })
    .onConflict((other) => other.columns(['companyId', 'pair']).doNothing())
    .returning(['id', 'lastSeq'])
    .executeTakeFirst();
  if (created) await admit(change, created, memberIds);
  // Otherwise the other person has started the same chat at this very moment.
  return requireConversation(change, (created ?? (await findPair()))?.id ?? id);
}
