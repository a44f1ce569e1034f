export { LockScreen as default } from '@/features/attendance/lock-screen';
