import {
  CHECK_IN_LEAD,
  exceptionsOf,
  type DayStory,
  type PersonDay,
  type Punch,
} from '@allone/domain/attendance';
import { endOfDay, startOfDay, toIso } from '@allone/domain/calendar';
import { can } from '@allone/domain/permissions';
import { compact, sortBy } from 'es-toolkit';
import { mayDecideFor, peopleByIds } from '#modules/staff/index';
import type { PunchEvidence } from '#platform/database/tables/attendance';
import type { Input, Reading } from '#platform/features/index';
import { presentDay } from '../days/present';
import { timelineOf } from '../days/read-days';
import type { FullRecord } from '../days/records';
import { mockReviewsOn } from '../requests/mock-alerts';
import { presentRequests, selectRequests } from '../requests/request-queries';
import { locksIn } from '../timesheet/locks';
import { requireVisible } from './visible-people';

const MAX_REFUSALS_SHOWN = 50;

type Happened = Pick<Punch, 'direction' | 'recordId' | 'refusal'> & { evidence: PunchEvidence };

/** The worker and HR get the same story. Others get it without coordinates and devices. */
export async function getDayStory(
  context: Reading,
  { query: { date, userId } }: Input<'GET /attendance/day'>,
): Promise<DayStory> {
  const { db, actor, now } = context;
  const { person, seesDetails, seesLeaveType } = await requireVisible(context, userId);
  const range = { from: date, to: date };
  const day = (await timelineOf(context, person.id, range)).dayOn(date);
  const records = day.records.map(({ record }) => record);
  const recordIds = records.map(({ id }) => id);

  const requests = await selectRequests(db)
    .where('userId', '=', person.id)
    .where((row) => row('date', '=', date).or('recordId', 'in', recordIds))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const decides = await mayDecideFor(db, actor, person.id);
  const isOwn = actor.id === person.id;

  return {
    ...presentDay(day, now, seesLeaveType),
    person,
    excused: day.excused,
    punches: await presentPunches(context, await punchesOf(context, person.id, day), seesDetails),
    requests: await presentRequests(context, requests),
    reviews: await reviewsOf(context, person.id, day),
    exceptionIds: records
      .filter((record) => exceptionsOf(record, now).length > 0)
      .map(({ id }) => id),
    locked: (await locksIn(db, range)).length > 0,
    actions: compact([
      isOwn ? 'request' : decides && 'enter',
      decides && can(actor, 'administer') && 'clear',
    ]),
  };
}

async function reviewsOf({ db }: Reading, userId: string, day: PersonDay<FullRecord>) {
  const ofMocks = await mockReviewsOn(db, userId, day.date);
  const reviews = [
    ...day.records.flatMap(({ record: { id, review } }) =>
      review ? { ...review, recordId: id } : [],
    ),
    ...ofMocks.map((review) => ({ ...review, recordId: null, flags: [] })),
  ];
  const people = await peopleByIds(
    db,
    reviews.map(({ by }) => by),
  );
  return reviews.map((review) => ({ ...review, by: people.get(review.by)!, at: toIso(review.at) }));
}

async function punchesOf({ db, company }: Reading, userId: string, day: PersonDay<FullRecord>) {
  const made = day.records.flatMap(({ record: { id, checkIn, checkOut } }) =>
    compact<Happened | null>([
      checkIn && { direction: 'in', recordId: id, refusal: null, evidence: checkIn },
      checkOut && { direction: 'out', recordId: id, refusal: null, evidence: checkOut },
    ]),
  );

  // An attempt near a night shift belongs to its story, whichever date it fell on.
  const starts = day.shifts.map(({ shift }) => shift.startsAt - CHECK_IN_LEAD);
  const ends = day.shifts.map(({ shift }) => shift.endsAt + CHECK_IN_LEAD);
  const refused = await db
    .selectFrom('refusedPunches')
    .select(['direction', 'reason as refusal', 'evidence'])
    .where('userId', '=', userId)
    .where('at', '>=', Math.min(startOfDay(company.zone, day.date), ...starts))
    .where('at', '<', Math.max(endOfDay(company.zone, day.date), ...ends))
    .orderBy('at')
    .limit(MAX_REFUSALS_SHOWN)
    .execute();
  const attempts = refused.map((attempt): Happened => ({ ...attempt, recordId: null }));
  return sortBy([...attempts, ...made], [({ evidence }) => evidence.at]);
}

async function presentPunches({ db, actor }: Reading, punches: Happened[], seesDetails: boolean) {
  const siteIds = compact(punches.map(({ evidence }) => evidence.siteId));
  const sites = await db
    .selectFrom('sites')
    .select(['id', 'name'])
    .where('id', 'in', siteIds)
    .execute();
  const sharers = await peopleByIds(
    db,
    punches.map(({ evidence }) => evidence.sharedWithId),
  );
  const seesNetwork = can(actor, 'administer');

  return punches.map(({ evidence, ...punch }): Punch => {
    const { method = null, distanceM = null, accuracyM = null, flags } = evidence;
    const { lat = null, lng = null, wifiName = null, deviceId = null } = evidence;
    const { bssid = null, address = null } = seesNetwork ? evidence : {};
    const sharedWith = sharers.get(evidence.sharedWithId ?? '') ?? null;
    return {
      ...punch,
      at: toIso(evidence.at),
      siteName: sites.find(({ id }) => id === evidence.siteId)?.name ?? null,
      method,
      distanceM,
      accuracyM,
      flags,
      details: seesDetails ? { lat, lng, wifiName, deviceId, sharedWith, bssid, address } : null,
    };
  });
}
