export { NewTaskScreen as default } from '@/features/tasks/new-task-screen';
