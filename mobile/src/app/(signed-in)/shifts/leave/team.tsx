export { TeamLeaveScreen as default } from '@/features/shifts/team-leave-screen';
