import type { Change } from '../features';

/** Call it after anything that narrows access. Open sockets are rechecked within half a second. */
export async function accessChanged({ db }: Change) {
  await db
    .updateTable('companies')
    .set((row) => ({ accessVersion: row('accessVersion', '+', 1) }))
    .execute();
}

export async function endSession(change: Change, sessionId: string) {
  await accessChanged(change);
  await change.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endSessionsOf(change: Change, userIds: string[], keptSessionId = '') {
  await accessChanged(change);
  await change.db
    .deleteFrom('sessions')
    .where('userId', 'in', userIds)
    .where('id', '<>', keptSessionId)
    .execute();
}
