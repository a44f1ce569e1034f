export { NewUserScreen as default } from '@/features/staff/users/new-user-screen';
