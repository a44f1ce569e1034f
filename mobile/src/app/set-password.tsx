export { SetPasswordScreen as default } from '@/features/accounts/set-password-screen';
