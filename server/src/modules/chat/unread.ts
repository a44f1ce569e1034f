import { EVERYONE, MAX_UNREAD_COUNT } from '@allone/domain/chat';
import { sumBy } from 'es-toolkit';
import { sql, type ExpressionBuilder } from 'kysely';
import { prepare, type CompanyTables } from '#platform/database/index';
import type { Reading } from '#platform/features/index';

type OfMember = ExpressionBuilder<
  CompanyTables & { member: CompanyTables['conversationMembers'] },
  'member'
>;

/** Counted at each read, so that a message need not write to each member's row. */
const selectUnread = (eb: OfMember) =>
  eb
    .selectFrom('messages')
    .select('messages.seq')
    .whereRef('messages.conversationId', '=', 'member.conversationId')
    .whereRef('messages.seq', '>', 'member.readSeq')
    .whereRef('messages.senderId', '<>', 'member.userId');

export function unreadCount(eb: OfMember) {
  const unread = selectUnread(eb)
    .where('messages.recalledAt', 'is', null)
    .where('messages.notice', 'is', null)
    .limit(sql.lit(MAX_UNREAD_COUNT));
  return eb
    .selectFrom(unread.as('unread'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .as('unreadCount');
}

/** The number of an unread message that mentions the member, or null. */
export function unreadMention(eb: OfMember, userId: string) {
  return selectUnread(eb)
    .where('messages.mentionedIds', 'is not', null)
    .where((row) =>
      row.or(
        [userId, EVERYONE.userId].map((id) => row('messages.mentionedIds', 'like', `%${id}%`)),
      ),
    )
    .limit(sql.lit(1))
    .as('mentionSeq');
}

const findUnreadCounts = prepare((db, { userId }: { userId: string }) =>
  db
    .selectFrom('conversationMembers as member')
    .select(unreadCount)
    .where('member.userId', '=', userId)
    .where('member.muted', '=', false),
);

/** The number on the Chat tab: unread messages, without those of muted chats. */
export async function countUnread({ db, actor }: Reading): Promise<number> {
  return sumBy(await findUnreadCounts(db, { userId: actor.id }), (row) => row.unreadCount ?? 0);
}
