import { addDays, type Instant } from '@allone/domain/calendar';
import type { Shift } from '@allone/domain/shifts';
import { schedulesOf } from '#modules/shifts/index';
import { sitesInUse } from '#modules/sites/index';
import { settleOldDays } from './attendance-decisions';
import { stepsOf, type Step } from './attendance-steps';
import type { Sample, SamplePerson } from './sample';
import { unlessRefused } from './unless-refused';

const DAYS_OF_HISTORY = 35;

/** Everyone works the shifts that the schedule gives them, up to the present moment. */
export async function addAttendance(sample: Sample) {
  const { db, company, today, people } = sample;
  // Tomorrow's first shift may be checked in to tonight.
  const range = { from: addDays(today, -DAYS_OF_HISTORY), to: addDays(today, 1) };
  const schedules = await schedulesOf({ db, company }, 'everyone', range);
  const sites = await sitesInUse(db);

  // Today is left to whoever signs in as one of the printed accounts.
  const visitors = [sample.employee, sample.manager, sample.hr, sample.director];
  const stepsFor = (person: SamplePerson) => (shift: Shift) => {
    const site = sites.find(({ id }) => id === shift.siteId);
    const isLeftOpen = visitors.includes(person) && shift.date >= today;
    return site && !isLeftOpen ? stepsOf(person.fullName, shift, site) : [];
  };

  await Promise.all(
    people.map((person) => {
      const shifts = schedules.daysOf(person.id).flatMap((day) => day.shifts);
      return catchUp(sample, person, shifts.flatMap(stepsFor(person)));
    }),
  );
  await settleOldDays(sample);
}

async function catchUp(sample: Sample, person: SamplePerson, steps: Step[]) {
  const done = await lastStepOf(sample, person);
  for (const { at, take } of steps) {
    if (at <= done || at > sample.now) continue;
    // A visitor may have moved the site, or punched for this person.
    await sample.act(person, at, take).catch(unlessRefused);
  }
}

async function lastStepOf({ db }: Sample, { id }: SamplePerson): Promise<Instant> {
  const punched = await db
    .selectFrom('attendanceRecords')
    .select(({ fn }) => fn.max<Instant | null>(fn.coalesce('checkOutAt', 'checkInAt')).as('at'))
    .where('userId', '=', id)
    .executeTakeFirstOrThrow();
  const asked = await db
    .selectFrom('attendanceRequests')
    .select(({ fn }) => fn.max<Instant | null>('createdAt').as('at'))
    .where('userId', '=', id)
    .where('requestedBy', '=', id)
    .executeTakeFirstOrThrow();
  return Math.max(punched.at ?? 0, asked.at ?? 0);
}
