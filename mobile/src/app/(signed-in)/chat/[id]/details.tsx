export { DetailsScreen as default } from '@/features/chat/details/details-screen';
