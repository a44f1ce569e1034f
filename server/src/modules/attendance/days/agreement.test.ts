import { addDays, dateIn, MINUTE, SECOND, startOfDay } from '@allone/domain/calendar';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exportedBy } from '#testing/attendance';
import { givePattern } from '#testing/shifts';
import { addOffice, fixAt, setUp } from '#testing/vitest';

const hours = ['08:00-17:00 12:00-13:00', '22:00-06:00 02:00-02:30', '00:30-08:30', '16:00-00:00'];

const step = fc.record({
  person: fc.nat(hours.length),
  action: fc.constantFrom('in', 'in', 'in', 'out', 'out', 'out', 'correct', 'leave', 'approve'),
  waitSeconds: fc.nat(3 * 60 * 60),
});

test.for([
  ['Europe/Berlin', '2027-03-26', 1],
  ['America/Santiago', '2027-09-03', 2],
  ['Asia/Kathmandu', '2027-01-10', 3],
])(
  'history, dashboard and export agree after any actions in %s',
  async ([timezone, from, seed]) => {
    const { company, hr, clock } = await setUp({ timezone, now: `${addDays(from, -2)}T12:00:00Z` });
    await addOffice(company);
    const people = [await company.hire()];
    for (const shift of hours) {
      people.push(await company.hire());
      await givePattern(company, people.at(-1), shift, { weekdays: [1, 2, 3, 4, 5, 6, 7], from });
    }
    clock.set(startOfDay(company.zone, from));
    const today = () => dateIn(company.zone, clock.now());
    const recordsOf = async (person) => (await person.call('GET /attendance/records')).items;

    // Many of these are refused, as a check-out with nothing open is, and must then change nothing.
    const actions = {
      in: (person) => person.send('POST /attendance/check-in', { body: fixAt(20) }),
      out: (person) => person.send('POST /attendance/check-out', { body: fixAt(20) }),
      async correct(person) {
        const record = (await recordsOf(person)).at(-1);
        const checkInAt = new Date(Date.parse(record?.checkInAt ?? from) - 47 * MINUTE);
        const body = { userId: person.id, recordId: record?.id, checkInAt, reason: 'Gate log' };
        return hr.send('POST /attendance/corrections', { body });
      },
      leave: ({ id }) =>
        hr.send('POST /shifts/leave', {
          body: { userId: id, type: 'sick', part: 'morning', from: today(), to: today() },
        }),
      async approve() {
        const ids = (await hr.call('GET /approvals')).items.map(({ id }) => id);
        return hr.send('POST /approvals/decide', { body: { ids, approved: true } });
      },
    };

    for (const [index, { person, action, waitSeconds }] of fc
      .sample(step, { seed, numRuns: 60, unbiased: true })
      .entries()) {
      clock.advance(waitSeconds * SECOND);
      expect((await actions[action](people[person])).status).toBeLessThan(500);
      if (index % 6 !== 5) continue;

      const { items } = await hr.call('GET /attendance/team', { query: { date: today() } });
      const count = (wanted) => items.filter(({ standing }) => standing === wanted).length;
      const late = items.filter(({ records }) => records.some((record) => record.late)).length;
      expect((await hr.call('GET /dashboard')).attendance).toMatchObject({
        present: count('present'),
        absent: count('absent'),
        late,
      });
    }

    const range = { from: addDays(from, -1), to: addDays(today(), 1) };
    const lines = await exportedBy(hr, { ...range, by: 'day' });
    expect(sumBy(lines, (line) => line['Payable (min)'])).toBeGreaterThan(0);
    for (const person of people) {
      const own = lines.filter((line) => line.Name === person.fullName);
      const { days } = await person.call('GET /attendance/month', {
        query: { month: from.slice(0, 7) },
      });
      for (const { date, figures } of days.filter(
        ({ date }) => range.from <= date && date <= range.to,
      )) {
        const line = own.find((line) => line.Date === date) ?? {};
        const columns = [
          'Worked (min)',
          'Payable (min)',
          'Late (min)',
          'Extra approved (min)',
          'Absent (min)',
        ];
        const { worked, payable, late, extraApproved, absent } = figures;
        expect(columns.map((column) => line[column] ?? 0)).toEqual([
          worked,
          payable,
          late,
          extraApproved,
          absent,
        ]);
      }
      const minutes = sumBy(await recordsOf(person), ({ minutesWorked }) => minutesWorked ?? 0);
      expect(sumBy(own, (line) => line['Worked (min)'])).toBe(minutes);
    }
  },
);
