export { HolidaysScreen as default } from '@/features/shifts/holidays-screen';
