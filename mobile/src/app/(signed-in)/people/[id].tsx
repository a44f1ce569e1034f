export { PersonScreen as default } from '@/features/staff/directory/person-screen';
