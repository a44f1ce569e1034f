export { UsersLayout as default } from '@/features/staff/users/users-layout';
