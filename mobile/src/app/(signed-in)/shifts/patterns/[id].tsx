export { PatternScreen as default } from '@/features/shifts/pattern-screen';
