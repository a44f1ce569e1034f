import { addDays, datesIn, instantAt, MINUTE, weekdayOf } from '@allone/domain/calendar';
import { checkIn, checkOut } from '#modules/attendance/index';
import { Refusal } from '#platform/errors';
import { chance, type Sample, type SamplePerson } from './sample';
import { sampleSites } from './sites';

const DAYS_OF_HISTORY = 35;

export async function addAttendance(sample: Sample) {
  await Promise.all(sample.people.map((person) => attend(sample, person)));
}

async function attend(sample: Sample, person: SamplePerson) {
  const { db, company, today, now, act } = sample;
  const { last } = await db
    .selectFrom('attendanceRecords')
    .select(({ fn }) => fn.max<string | null>('date').as('last'))
    .where('userId', '=', person.id)
    .executeTakeFirstOrThrow();

  // Today is left to whoever signs in as one of the printed accounts.
  const visitors = [sample.employee, sample.manager, sample.hr, sample.director];
  const to = visitors.includes(person) ? addDays(today, -1) : today;
  const from = last ? addDays(last, 1) : addDays(today, -DAYS_OF_HISTORY);
  const { lat, lng } = person.department === 'Factory' ? sampleSites.factory : sampleSites.office;
  const body = { lat, lng, accuracyM: 12 };

  for (const date of datesIn({ from, to })) {
    if (weekdayOf(date) > 5 || chance(person.id, date, 'away') < 0.05) continue;
    const around = (time: string) =>
      instantAt(company.zone, date, time) + Math.round(chance(person.id, date, time) * 20 * MINUTE);
    for (const [at, punch] of [
      [around('07:45'), checkIn],
      [around('17:00'), checkOut],
    ] as const) {
      if (at > now) return;
      // A visitor may have moved or removed the site.
      await act(person, at, (change) => punch(change, { body })).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
    }
  }
}
