import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTurns } from './turns';

const jobs = fc.array(
  fc.record({
    company: fc.constantFrom('a', 'b'),
    cost: fc.integer({ min: 1, max: 6 }),
    fails: fc.boolean(),
  }),
  { maxLength: 30 },
);

test("a company's work starts in order and within its share, whatever fails", () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), jobs, async (scheduler, jobs) => {
      const inTurn = createTurns(4);
      const [used, started] = [
        { a: 0, b: 0 },
        { a: [], b: [] },
      ];
      let overrun = false;
      const all = jobs.map(({ company, cost, fails }, index) => {
        async function work() {
          overrun ||= used[company] > 0 && used[company] + cost > 4;
          used[company] += cost;
          started[company].push(index);
          await scheduler.schedule(Promise.resolve());
          used[company] -= cost;
          if (fails) throw new Error('Failed');
        }
        return inTurn(company, work, cost);
      });

      const results = await scheduler.waitFor(Promise.allSettled(all));
      expect(results.map(({ status }) => status === 'rejected')).toEqual(
        jobs.map((job) => job.fails),
      );
      expect(overrun).toBe(false);
      expect(started.a).toEqual(started.a.toSorted((x, y) => x - y));
    }),
    { seed: 1 },
  ));

test("a full line refuses its own company's work, and no other's", async () => {
  const inTurn = createTurns(1);
  for (let count = 0; count <= 5000; count++) void inTurn('a', () => new Promise(() => {}));
  await expect(inTurn('a', async () => 'done')).rejects.toMatchObject({ status: 429 });
  expect(await inTurn('b', async () => 'done')).toBe('done');
});
