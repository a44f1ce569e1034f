export { ReaderScreen as default } from '@/features/library/reader-screen';
