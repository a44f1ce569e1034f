export { ReviewScreen as default } from '@/features/tasks/review-screen';
