export { PublishScreen as default } from '@/features/shifts/publish-screen';
