export { DevicesScreen as default } from '@/features/accounts/devices-screen';
