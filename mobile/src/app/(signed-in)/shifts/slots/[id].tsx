export { SlotScreen as default } from '@/features/shifts/slot-screen';
