export { EditBookScreen as default } from '@/features/library/edit-book-screen';
