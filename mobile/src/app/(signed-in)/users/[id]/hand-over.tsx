export { HandOverScreen as default } from '@/features/staff/users/hand-over-screen';
