export { ImportScreen as default } from '@/features/staff/import/import-screen';
