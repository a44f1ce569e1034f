export { UsersScreen as default } from '@/features/staff/users/users-screen';
