import { DAY } from '@allone/domain/calendar';
import type { Input, Scope, Unattended, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';

const REPORT_LIFE = 30 * DAY;
const REPORTS_KEPT = 1000;

export async function reportCrash(change: Writing, { body }: Input<'POST /crash-reports'>) {
  const { db, actor, now } = change;
  await db
    .insertInto('crashReports')
    .values({ ...body, id: newId(), userId: actor.id, at: now })
    .execute();

  const firstNotKept = db
    .selectFrom('crashReports')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .offset(REPORTS_KEPT);
  await db.deleteFrom('crashReports').where('id', '<=', firstNotKept).execute();
}

export async function recentCrashes({ db }: Scope) {
  const rows = await db
    .selectFrom('crashReports')
    .select(['at', 'userId', 'appVersion', 'platform', 'message', 'stack'])
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, at: new Date(row.at).toISOString() }));
}

export async function forgetOldCrashes({ db, now, write }: Unattended) {
  const oldest = await db.selectFrom('crashReports').select('at').orderBy('id').limit(1).execute();
  if (!oldest.some(({ at }) => at < now - REPORT_LIFE)) return;
  await write((change) =>
    change.db
      .deleteFrom('crashReports')
      .where('at', '<', now - REPORT_LIFE)
      .execute(),
  );
}
