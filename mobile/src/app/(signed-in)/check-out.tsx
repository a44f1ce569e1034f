export { CheckOutScreen as default } from '@/features/attendance/punch-screen';
