export { DayScreen as default } from '@/features/attendance/day-screen';
