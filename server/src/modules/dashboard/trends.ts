import { addDays, datesIn } from '@allone/domain/calendar';
import type { DashboardFilter, TrendDay } from '@allone/domain/dashboard';
import { countFinishedPerDay } from '#modules/tasks/index';
import { wholeList } from '#platform/database/index';
import { turnoutOf } from './people';
import type { View } from './view';

export async function listTrends(view: View, { days }: DashboardFilter & { days: number }) {
  const { departmentId } = view.filter;
  const range = { from: addDays(view.date, 1 - days), to: view.date };
  const { rolls, members } = await view.register.read(view, datesIn(range));

  const key = `finished ${range.from} ${range.to} ${departmentId}`;
  const { value: finishedPerDay } = await view.kept.get('tasks', key, view.now, async () => ({
    value: await countFinishedPerDay(view, range, departmentId),
  }));

  return wholeList(
    rolls.map((roll): TrendDay => {
      const tasks = finishedPerDay.find(({ date }) => date === roll.date);
      return {
        date: roll.date,
        ...turnoutOf(view, members, roll, 'day'),
        tasksFinished: tasks?.finished ?? 0,
        tasksOnTime: tasks?.onTime ?? 0,
      };
    }),
  );
}
