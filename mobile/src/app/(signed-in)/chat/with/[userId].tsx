export { DirectChatScreen as default } from '@/features/chat/direct-chat-screen';
