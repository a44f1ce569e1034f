export { useTaskBackground } from './background';
export { NextTasks } from './lists/next-tasks';
export { TaskRow } from './lists/task-row';
export { openMyTasks } from './lists/view-store';
