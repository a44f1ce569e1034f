export { ShelfScreen as default } from '@/features/library/shelf-screen';
