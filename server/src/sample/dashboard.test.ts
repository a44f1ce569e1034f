import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '#testing/vitest';
import { prepareSample } from './index';

/** In the sample's own zone, which is the machine's: a Sunday's night, a morning, an afternoon. */
const starts = ['2027-03-07T03:00', '2027-03-15T08:40', '2027-03-20T15:00'];

test("the sample's dashboard is full after each start, whatever the day and hour", async () => {
  const now = new Date(starts[0]).toISOString();
  const server = await startTestServer({ now, env: { DATABASE_URL: '' } });
  onTestFinished(() => server.close());

  for (const start of starts) {
    server.clock.set(new Date(start).toISOString());
    const [, password] = (await prepareSample(server.app())).match(/the password (\w+)/);
    await server.sweep();
    const body = { companyCode: 'DEMO', login: 'director@demo.example', password };
    const { accessToken } = await server.client().call('POST /auth/login', { body });
    const director = server.client(accessToken);

    const { attendance, tasks, signatures, shifts } = await director.call('GET /dashboard');
    const { items: week } = await director.call('GET /dashboard/trends');
    const shown = {
      atWork: attendance.present + attendance.lastNight.present,
      overdue: tasks.overdue,
      toDo: tasks.byStatus.todo,
      done: tasks.byStatus.done,
      signatures: signatures.pending,
      fillRate: shifts.fillRate,
      lateThisWeek: week.filter(({ late }) => late > 0).length,
      leastInAPastDay: Math.min(...week.slice(0, -1).map(({ present }) => present)),
    };
    const empty = Object.keys(shown).filter((figure) => !shown[figure]);
    expect(empty, start).toEqual([]);
    expect(tasks.overdue, start).toBe(3);
    expect(attendance.absent, start).toBeLessThan(attendance.headcount / 5);
  }
});
