import { addDays, dateIn } from '@allone/domain/calendar';
import { prepare, type Row } from '#platform/database/index';
import type { Writing } from '#platform/features/index';

/** After this long, a phone that has changed hands is no longer flagged. */
const SHARED_WITHIN_DAYS = 7;

const usersOfDevice = prepare((db, { deviceId }: { deviceId: string }) =>
  db.selectFrom('punchDevices').select(['userId', 'lastUsedOn']).where('deviceId', '=', deviceId),
);

const noteUse = prepare((db, use: Omit<Row<'punchDevices'>, 'companyId'>) =>
  db
    .insertInto('punchDevices')
    .values({ deviceId: use.deviceId, userId: use.userId, lastUsedOn: use.lastUsedOn })
    .onConflict((existing) =>
      existing
        .columns(['companyId', 'deviceId', 'userId'])
        .doUpdateSet({ lastUsedOn: use.lastUsedOn }),
    ),
);

/** Notes that the caller punches from their device, and names somebody else who lately did. */
export async function otherUserOfDevice({ db, actor, company, now }: Writing) {
  const { deviceId, id } = actor;
  if (deviceId === null) return undefined;
  const today = dateIn(company.zone, now);
  const uses = await usersOfDevice(db, { deviceId });
  if (!uses.some(({ userId, lastUsedOn }) => userId === id && lastUsedOn === today)) {
    await noteUse(db, { deviceId, userId: id, lastUsedOn: today });
  }
  return uses.find(
    ({ userId, lastUsedOn }) => userId !== id && addDays(lastUsedOn, SHARED_WITHIN_DAYS) >= today,
  )?.userId;
}
