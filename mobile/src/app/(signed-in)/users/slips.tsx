export { SlipsScreen as default } from '@/features/staff/slips/slips-screen';
