export { SearchScreen as default } from '@/features/chat/search-screen';
