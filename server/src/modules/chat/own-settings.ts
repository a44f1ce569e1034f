import type { Input, Writing } from '#platform/features/index';
import { requireMembership } from './membership';

export async function updateSettings(
  change: Writing,
  { params, body }: Pick<Input<'PATCH /conversations/:id/settings'>, 'params' | 'body'>,
) {
  const { db, actor } = change;
  await requireMembership(change, params.id);
  if (body.pinned === undefined && body.muted === undefined) return;
  await db
    .updateTable('conversationMembers')
    .set(body)
    .where('conversationId', '=', params.id)
    .where('userId', '=', actor.id)
    .execute();
  change.publish([actor.id], 'conversation:changed', { conversationId: params.id });
}
