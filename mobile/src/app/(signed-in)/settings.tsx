export { SettingsScreen as default } from '@/features/company/settings-screen';
