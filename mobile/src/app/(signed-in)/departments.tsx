export { DepartmentsScreen as default } from '@/features/staff/departments-screen';
