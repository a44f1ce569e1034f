export { ChatLayout as default } from '@/features/chat/list/chat-layout';
