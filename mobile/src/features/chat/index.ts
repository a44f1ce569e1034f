export { useChatBackground } from './background';
export { useUnreadCount } from './store';
