import { addDays } from '@allone/domain/calendar';
import { CLOSED_TASK_DAYS } from '@allone/domain/dashboard';
import { countByStatus, countTasks, nextDueAt } from '#modules/tasks/index';
import type { View } from './view';

/** Tasks as they stand now, whichever date is being looked at. */
export function taskFigures(view: View) {
  const { departmentId } = view.filter;
  const closedSince = addDays(view.today, 1 - CLOSED_TASK_DAYS);

  return view.kept.get('tasks', `${closedSince} ${departmentId}`, view.now, async () => {
    const nextDue = await nextDueAt(view, { departmentId });
    return {
      until: nextDue === null ? undefined : nextDue + 1,
      value: {
        overdue: await countTasks(view, { overdue: true, departmentId }),
        byStatus: await countByStatus(view, { closedSince, departmentId }),
        closedSince,
      },
    };
  });
}
