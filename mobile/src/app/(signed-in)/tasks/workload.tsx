export { WorkloadScreen as default } from '@/features/tasks/workload-screen';
