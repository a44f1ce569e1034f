import { addOffice, fixAt } from './places';
import type { TestCompany, TestPerson } from './test-company';
import type { TestServer } from './test-server';

export const EVENING_BEFORE = '2027-01-11T20:00:00+07:00';

export const checkIn = (person: TestPerson) =>
  person.call('POST /attendance/check-in', { body: fixAt(10) });

export const checkOut = (person: TestPerson) =>
  person.call('POST /attendance/check-out', { body: fixAt(10) });

/**
 * Plays a company of ten from `EVENING_BEFORE` until 08:30 on Tuesday the 12th. That leaves four
 * present, one of them late, one absent, two not due, one on leave and two off.
 */
export async function playTenPeople({ clock }: TestServer, company: TestCompany) {
  const { hr } = company;
  const site = await addOffice(company);
  const factory = await hr.call('POST /departments', { body: { name: 'Factory' } });
  const hire = (fullName: string, departmentId?: string) =>
    company.hire({ fullName, departmentId });
  const people = {
    onTheDot: await hire('Amira Haddad'),
    late: await hire('Ben Carter'),
    absent: await hire('Chloé Martin'),
    onLeave: await hire('Daniel Cho'),
    afternoon: await hire('Emeka Nwosu', factory.id),
    nights: await hire('Fatima Zahra', factory.id),
    unscheduled: await hire('Grace Tan'),
    director: await company.hire({ fullName: 'Ivan Petrov', role: 'leadership' }),
    backAgain: await hire('Kenji Sato', factory.id),
  };
  await hr.call('PATCH /users/:id', { params: { id: hr.id }, body: { attendanceExempt: true } });

  async function staff(name: string, times: string, dates: string[], crew: TestPerson[]) {
    const [startTime, endTime] = times.split('–');
    const body = { name, startTime, endTime, siteId: site.id, capacity: crew.length + 1 };
    const { id: templateId } = await hr.call('POST /shifts/templates', { body });
    let params = { id: '' };
    for (const date of dates) {
      params = { id: (await hr.call('POST /shifts/slots', { body: { templateId, date } })).id };
      const userIds = crew.map(({ id }) => id);
      await hr.call('POST /shifts/slots/:id/assign', { params, body: { userIds } });
    }
    return params;
  }

  const [eve, today] = ['2027-01-11', '2027-01-12'];
  const { onTheDot, late, absent, onLeave, nights, backAgain } = people;
  const office = await staff(
    'Office',
    '08:00–17:00',
    [today],
    [onTheDot, late, absent, onLeave, hr],
  );
  await staff('Early', '06:00–14:00', [today], [backAgain]);
  await staff('Afternoon', '14:00–22:00', [today], [people.afternoon]);
  await staff('Night', '22:00–06:00', [eve, today], [nights]);
  await people.director.call('POST /shifts/slots/:id/register', { params: office });
  await hr.call('POST /shifts/leave', {
    body: { userId: onLeave.id, type: 'paid', from: today, to: today },
  });

  const punches = [
    [`${eve}T21:55:00`, checkIn, nights],
    [`${today}T05:58:00`, checkIn, backAgain],
    [`${today}T06:03:00`, checkOut, nights],
    [`${today}T07:00:00`, checkOut, backAgain],
    [`${today}T07:30:00`, checkIn, backAgain],
    [`${today}T07:50:00`, checkIn, people.unscheduled],
    [`${today}T08:05:00`, checkIn, onTheDot],
    [`${today}T08:05:01`, checkIn, late],
  ] as const;
  for (const [at, punch, person] of punches) {
    clock.set(`${at}+07:00`);
    await punch(person);
  }
  clock.set(`${today}T08:30:00+07:00`);
  return { ...people, site, factory };
}
