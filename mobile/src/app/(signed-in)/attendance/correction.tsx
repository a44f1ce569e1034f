export { CorrectionScreen as default } from '@/features/attendance/correction-screen';
