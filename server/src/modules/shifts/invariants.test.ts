import { overlaps } from '@allone/domain/shifts';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addSlot } from '#testing/shifts';
import { setUp } from '#testing/vitest';

const hireMany = (company, count) => Promise.all(range(count).map(() => company.hire()));
const register = (person, slot) => person.call('POST /shifts/slots/:id/register', { params: slot });

async function expectSound(company) {
  const db = company.db();
  const slots = await db.selectFrom('shiftSlots').selectAll().execute();
  const places = await db.selectFrom('shiftRegistrations').selectAll().execute();
  const inbox = await db
    .selectFrom('approvalRequests')
    .select('id')
    .where('kind', '=', 'shift')
    .execute();
  const idsOf = (rows) => rows.map(({ id }) => id).sort();
  expect(idsOf(inbox)).toEqual(idsOf(places.filter(({ status }) => status === 'pending')));

  for (const { id, approvedCount, capacity } of slots) {
    expect(
      places.filter(({ slotId, status }) => slotId === id && status === 'approved'),
    ).toHaveLength(approvedCount);
    expect(approvedCount).toBeLessThanOrEqual(capacity);
  }
  const live = places.filter(({ status }) => status === 'pending' || status === 'approved');
  const slotOf = (place) => slots.find(({ id }) => id === place.slotId);
  const clash = (one, other) =>
    one !== other && one.userId === other.userId && overlaps(slotOf(one), slotOf(other));
  expect(live.filter((one) => live.some((other) => clash(one, other)))).toEqual([]);
  return slots;
}

test('five approvals at once for one place give one success and four "Shift full"', async () => {
  const { company, hr } = await setUp();
  const slot = await addSlot(company, '2027-01-20', '08:00-17:00', { capacity: 1 });
  const pending = await Promise.all(
    (await hireMany(company, 5)).map((person) => register(person, slot)),
  );

  const replies = await Promise.all(
    pending.map((params) => hr.send('POST /shifts/registrations/:id/approve', { params })),
  );
  const outcomes = await Promise.all(
    replies.map(async (reply) => `${reply.status} ${(await reply.json()).message ?? ''}`),
  );
  expect(outcomes.sort()).toEqual(['200 ', ...Array(4).fill('409 Shift full')]);
});

test('50 approvals, assignments and cover acceptances at once overfill and double-book nothing', async () => {
  const { company, hr } = await setUp();
  const people = await hireMany(company, 20);
  const day = await addSlot(company, '2027-01-20', '08:00-17:00', { capacity: 6 });
  const late = await addSlot(company, '2027-01-20', '14:00-22:00', { capacity: 6 });
  const body = { userIds: people.map(({ id }) => id), places: 6 };
  const cover = await hr.call('POST /shifts/slots/:id/cover', { params: late, body });
  const pending = await Promise.all(people.slice(10).map((person) => register(person, day)));

  const replies = await Promise.all(
    people.flatMap((person, index) => [
      hr.send('POST /shifts/slots/:id/assign', { params: day, body: { userIds: [person.id] } }),
      person.send('POST /shifts/covers/:id/accept', { params: cover }),
      ...(index < 10
        ? [hr.send('POST /shifts/registrations/:id/approve', { params: pending[index] })]
        : []),
    ]),
  );
  expect(replies).toHaveLength(50);
  expect(replies.filter(({ status }) => status !== 200 && status !== 409)).toEqual([]);
  const slots = await expectSound(company);
  expect(slots.find(({ id }) => id === day.id).approvedCount).toBe(6);
});

const onPlace = (verb, who) => (step) =>
  step[who].send(`POST /shifts/registrations/:id/${verb}`, {
    params: step.place,
    body: { reason: 'Because' },
  });

const actions = {
  register: ({ person, slot }) => person.send('POST /shifts/slots/:id/register', { params: slot }),
  assign: ({ hr, person, slot }) =>
    hr.send('POST /shifts/slots/:id/assign', { params: slot, body: { userIds: [person.id] } }),
  approve: onPlace('approve', 'hr'),
  reject: onPlace('reject', 'hr'),
  remove: onPlace('remove', 'hr'),
  cancel: onPlace('cancel', 'owner'),
  offer: onPlace('offer', 'owner'),
  replace: ({ hr, person, place }) =>
    hr.send('POST /shifts/registrations/:id/remove', {
      params: place,
      body: { reason: 'Because', replacementId: person.id },
    }),
  async accept({ person, place }) {
    const [cover = place] = (await person.call('GET /shifts/covers')).items;
    return person.send('POST /shifts/covers/:id/accept', { params: cover });
  },
  resize: ({ hr, slot, pick }) =>
    hr.send('PATCH /shifts/slots/:id', { params: slot, body: { capacity: (pick % 3) + 1 } }),
  leave: ({ hr, person, slot }) =>
    hr.send('POST /shifts/leave', {
      body: { userId: person.id, type: 'paid', from: slot.date, to: slot.date },
    }),
};

test('approvedCount equals the approved rows after any sequence of actions', async () => {
  const { server } = await setUp();
  const names = [
    ...Object.keys(actions),
    'register',
    'register',
    'assign',
    'assign',
    'approve',
    'offer',
    'accept',
  ];
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(3), fc.nat(2), fc.nat(20));

  const holds = fc.asyncProperty(
    fc.array(step, { minLength: 40, maxLength: 40 }),
    async (steps) => {
      const company = await server.createCompany();
      const people = await hireMany(company, 4);
      const slots = [
        await addSlot(company, '2027-01-20', '22:00-06:00', { capacity: 1 }),
        await addSlot(company, '2027-01-21', '05:00-13:00', { capacity: 2 }),
        await addSlot(company, '2027-01-22', '06:00-14:00', { capacity: 2 }),
      ];
      await register(people[0], slots[0]);

      for (const [name, who, which, pick] of steps) {
        const places = await company
          .db()
          .selectFrom('shiftRegistrations')
          .selectAll()
          .orderBy('id', 'desc')
          .limit(4)
          .execute();
        const place = places[pick % places.length];
        const owner = people.find(({ id }) => id === place.userId);
        const reply = await actions[name]({
          hr: company.hr,
          person: people[who],
          slot: slots[which],
          place,
          owner,
          pick,
        });
        expect([200, 404, 409], name).toContain(reply.status);
        await expectSound(company);
      }
    },
  );
  await fc.assert(holds, { seed: 2027, numRuns: 8, endOnFailure: true });
});
