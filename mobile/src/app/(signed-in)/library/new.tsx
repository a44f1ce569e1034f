export { NewBookScreen as default } from '@/features/library/new-book-screen';
