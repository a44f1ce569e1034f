export { useChatBackground } from './background';
export { forgetMessages, useUnreadCount } from './store';
