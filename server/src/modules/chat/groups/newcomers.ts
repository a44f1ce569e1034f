import { MAX_GROUP_SIZE } from '@allone/domain/chat';
import { peopleByIds } from '#modules/staff/index';
import type { Db } from '#platform/database/index';
import { invalid, notFound } from '#platform/errors';

/** The people with these ids, if all of them can join a chat that has that many members. */
export async function requireNewcomers(db: Db, ids: string[], memberCount: number) {
  const people = [...(await peopleByIds(db, ids)).values()];
  if (people.length < new Set(ids).size) throw notFound('Person');
  const leaver = people.find(({ status }) => status === 'disabled');
  if (leaver) throw invalid('memberIds', `${leaver.fullName} has left`);
  if (memberCount + people.length > MAX_GROUP_SIZE) {
    throw invalid('memberIds', 'A group has at most 2,000 members');
  }
  return people;
}
