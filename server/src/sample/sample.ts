import { createHash } from 'node:crypto';
import { dateIn, type Instant } from '@allone/domain/calendar';
import type { Actor } from '#platform/auth/index';
import type { CompanyFacts } from '#platform/companies';
import type { Writing } from '#platform/features/index';
import type { Services } from '#platform/services';
import { signInsByRole } from './company';

export type Sample = NonNullable<Awaited<ReturnType<typeof sampleOf>>>;
export type SamplePerson = Sample['people'][number];

/** The sample company and a way to act in it. Null for a real company with the same code. */
export async function sampleOf(services: Services, company: CompanyFacts) {
  const { db, now } = services.unattended(company);
  const people = await db
    .selectFrom('users')
    .innerJoin('departments', 'departments.id', 'users.departmentId')
    .select(['users.id', 'fullName', 'email', 'role', 'departmentId', 'managerId'])
    .select('departments.name as department')
    .where('status', '=', 'active')
    .orderBy('users.id')
    .execute();
  const [employee, manager, hr, director] = Object.values(signInsByRole).map((login) =>
    people.find(({ email }) => email === login),
  );
  if (!employee || !manager || !hr || !director) return null;

  return {
    services,
    db,
    company,
    now,
    today: dateIn(company.zone, now),
    people,
    employee,
    manager,
    hr,
    director,

    /** Runs a use case as that person would have at that moment, so the data obeys every rule. */
    act<Result>(
      { id, role, departmentId }: Pick<Actor, 'id' | 'role' | 'departmentId'>,
      at: Instant,
      work: (change: Writing) => Promise<Result>,
    ) {
      const session = { sessionId: id, deviceId: id, inBrowser: false, mustChangePassword: false };
      const actor = { id, role, departmentId, ...session };
      return services.transact({ company, actorId: id }, (change) =>
        work({ ...change, now: at, actor }),
      );
    },
  };
}

/** A number from 0 up to 1 that depends only on the words, so that each start tells one story. */
export function chance(...words: (string | number)[]) {
  return createHash('sha256').update(words.join()).digest().readUInt32BE() / 2 ** 32;
}
