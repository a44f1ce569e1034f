export { ShiftsScreen as default } from '@/features/shifts/shifts-screen';
