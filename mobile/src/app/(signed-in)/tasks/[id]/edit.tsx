export { EditTaskScreen as default } from '@/features/tasks/edit-task-screen';
