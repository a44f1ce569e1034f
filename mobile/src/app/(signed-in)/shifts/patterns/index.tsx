export { PatternsScreen as default } from '@/features/shifts/patterns-screen';
