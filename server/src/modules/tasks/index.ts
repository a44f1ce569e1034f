import { write, type Feature } from '#platform/features/index';
import { attachFile, detachFile, taskMedia } from './attachments';
import { createTask } from './create-task';
import { countDuePerDay, countOwnTasks } from './figures';
import { getTask } from './get-task';
import { taskHandOver } from './hand-over';
import { listTasks } from './list-tasks';
import { remindAssignee, soundAlarms, taskSubjects } from './reminders';
import { repeatTasks } from './repeats';
import { taskThreads } from './thread';
import { listTimeline } from './timeline';
import { updateTask } from './update-task';
import { listWorkload } from './workload';

export { countByStatus, countFinishedPerDay, countTasks, nextDueAt } from './figures';
export { countOwnTasks, createTask, listTasks, updateTask };

export const tasksFeature: Feature = {
  routes: {
    'GET /tasks': (context, { query }) => listTasks(context, query),
    'GET /tasks/counts': countOwnTasks,
    'GET /tasks/calendar': countDuePerDay,
    'GET /tasks/workload': listWorkload,
    'GET /tasks/:id': getTask,
    'GET /tasks/:id/timeline': listTimeline,
    'POST /tasks': write(createTask),
    'PATCH /tasks/:id': write(updateTask),
    'POST /tasks/:id/remind': write(remindAssignee),
    'POST /tasks/:id/attachments': write(attachFile),
    'DELETE /tasks/:id/attachments/:key': write(detachFile),
  },
  sweeps: [repeatTasks, soundAlarms],
  provides: [taskThreads, taskMedia, taskSubjects, taskHandOver],
};
