export { useTaskBackground } from './background';
export { TaskRow } from './lists/task-row';
