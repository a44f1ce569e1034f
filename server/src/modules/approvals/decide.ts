import { uniq } from 'es-toolkit';
import { mayDecideFor } from '#modules/staff/index';
import { lockRows } from '#platform/database/index';
import { forbidden, Refusal } from '#platform/errors';
import type { Input, Reading, Staging, Writing } from '#platform/features/index';
import { requestKinds } from './kinds';
import { closeRequests } from './requests';

const noLongerWaiting = () =>
  new Refusal(404, 'not_found', 'This request was already decided or withdrawn');

export async function requireDecider({ db, actor }: Reading, userId: string) {
  if (await mayDecideFor(db, actor, userId)) return;
  throw forbidden(actor.id === userId ? 'Somebody else must decide this' : 'Not in your team');
}

export async function decideRequest(change: Writing, id: string, approved: boolean, note?: string) {
  const { db, actor } = change;
  const request = await db
    .selectFrom('approvalRequests')
    .select(['kind', 'userId'])
    .where('id', '=', id)
    .executeTakeFirst();
  const provider = requestKinds.providers(change).find(({ kind }) => kind === request?.kind);
  if (!request || !provider) throw noLongerWaiting();
  await requireDecider(change, request.userId);

  await lockRows(db, 'users', [request.userId]);
  if ((await closeRequests(change, [id])) === 0) throw noLongerWaiting();
  const selfApproved = approved && actor.id === request.userId;
  await provider.decide(change, id, { approved, note: note || null, selfApproved });
}

/** One transaction each, in order, so that the earliest requests get the last places. */
export async function decideRequests(context: Staging, { body }: Input<'POST /approvals/decide'>) {
  const ids = uniq(body.ids);
  const failed = [];
  for (const id of ids) {
    try {
      await context.write((change) => decideRequest(change, id, body.approved, body.note));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      failed.push({ id, code: error.code, message: error.message });
    }
  }
  return { done: ids.length - failed.length, failed };
}
