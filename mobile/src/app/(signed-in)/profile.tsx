export { ProfileScreen as default } from '@/features/staff/profile-screen';
