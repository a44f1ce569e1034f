export { ExceptionsScreen as default } from '@/features/attendance/exceptions-screen';
