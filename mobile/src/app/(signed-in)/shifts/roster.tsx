export { RosterScreen as default } from '@/features/shifts/roster-screen';
