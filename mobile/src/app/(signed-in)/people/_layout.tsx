export { DirectoryLayout as default } from '@/features/staff/directory/directory-layout';
