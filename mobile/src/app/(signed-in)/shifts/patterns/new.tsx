export { NewPatternScreen as default } from '@/features/shifts/new-pattern-screen';
