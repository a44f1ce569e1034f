export { LeaveScreen as default } from '@/features/shifts/leave-screen';
