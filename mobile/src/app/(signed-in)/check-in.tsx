export { CheckInScreen as default } from '@/features/attendance/punch-screen';
