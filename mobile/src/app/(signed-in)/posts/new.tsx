export { ComposeScreen as default } from '@/features/feed/compose-screen';
