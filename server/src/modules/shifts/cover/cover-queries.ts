import { fullObstacle, busyObstacle, type CoverInvitation } from '@allone/domain/shifts';
import { peopleByIds } from '#modules/staff/index';
import type { Db } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Reading } from '#platform/features/index';
import { commitmentsOf, datesSpanning, holdsPlace } from '../places/commitments';
import { presentSlot, publishedSlots, slotShift, type SlotRow } from '../slots/slot-queries';

const selectCovers = (db: Db) =>
  db
    .selectFrom('shiftCovers')
    .select(['id', 'slotId', 'registrationId', 'askedBy', 'placesWanted']);

/** A manager's request lapses while the slot is full. An offer frees the place that it fills. */
function isWanted(cover: { registrationId: string | null }, slot: SlotRow) {
  return cover.registrationId !== null || !fullObstacle(slot);
}

export async function requireCover(db: Db, id: string) {
  const cover = await selectCovers(db).where('id', '=', id).executeTakeFirst();
  if (!cover) throw notFound('Request for cover');
  return cover;
}

export async function openCoversOf(db: Db, slot: SlotRow) {
  const covers = await selectCovers(db)
    .select(({ selectFrom }) =>
      selectFrom('coverInvitations')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('coverId', '=', 'shiftCovers.id')
        .$asScalar()
        .$notNull()
        .as('askedCount'),
    )
    .where('slotId', '=', slot.id)
    .where('placesWanted', '>', 0)
    .orderBy('id')
    .execute();
  return covers.filter((cover) => isWanted(cover, slot));
}

export async function listInvitations(context: Reading): Promise<CoverInvitation[]> {
  const { db, actor, now } = context;
  const rows = await publishedSlots(db)
    .innerJoin('shiftCovers', 'shiftCovers.slotId', 'shiftSlots.id')
    .innerJoin('coverInvitations', 'coverInvitations.coverId', 'shiftCovers.id')
    .select(['coverId', 'registrationId', 'askedBy'])
    .where('userId', '=', actor.id)
    .where('coverInvitations.startsAt', '>=', now)
    .where('placesWanted', '>', 0)
    .orderBy('coverInvitations.startsAt')
    .limit(100)
    .execute();
  if (rows.length === 0) return [];

  const person = (await commitmentsOf(context, [actor.id], datesSpanning(rows))).get(actor.id)!;
  const people = await peopleByIds(
    db,
    rows.map(({ askedBy }) => askedBy),
  );
  return rows
    .filter((row) => isWanted(row, row) && !holdsPlace(person, row.id))
    .map(({ coverId, registrationId, askedBy, ...slot }) => ({
      id: coverId,
      slot: presentSlot(slot),
      askedBy: people.get(askedBy)!,
      isOffer: registrationId !== null,
      obstacle: busyObstacle(slotShift(slot), person),
    }));
}
