export { TemplatesScreen as default } from '@/features/shifts/templates-screen';
