export { UserScreen as default } from '@/features/staff/users/user-screen';
