import type { Session } from '@allone/domain/accounts';
import { toIso } from '@allone/domain/calendar';
import { sortBy } from 'es-toolkit';
import { endSession, endSessionsOf } from '#platform/auth/index';
import { wholeList } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Input, Reading, Writing } from '#platform/features/index';

const ownSessions = ({ db, actor }: Reading) =>
  db.selectFrom('sessions').selectAll().where('userId', '=', actor.id);

/** The caller's own device first, then the most recently used. */
export async function listSessions(context: Reading) {
  const rows = await ownSessions(context).orderBy('renewedAt', 'desc').execute();
  const sessions = rows.map(({ id, deviceName, inBrowser, createdAt, renewedAt }): Session => ({
    id,
    deviceName,
    inBrowser,
    current: id === context.actor.sessionId,
    createdAt: toIso(createdAt),
    lastUsedAt: toIso(renewedAt),
  }));
  return wholeList(sortBy(sessions, [({ current }) => (current ? 0 : 1)]));
}

export async function endOwnSession(change: Writing, { params }: Input<'DELETE /sessions/:id'>) {
  const session = await ownSessions(change).where('id', '=', params.id).executeTakeFirst();
  if (!session) throw notFound('Device');
  await endSession(change, session.id);
  change.markStale([change.actor.id], '/sessions');
}

export async function endOtherSessions(change: Writing) {
  await endSessionsOf(change, [change.actor.id], change.actor.sessionId);
  change.markStale([change.actor.id], '/sessions');
}
