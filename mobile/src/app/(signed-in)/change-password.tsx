export { ChangePasswordScreen as default } from '@/features/accounts/change-password-screen';
