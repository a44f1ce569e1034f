export { useChatBackground } from './background';
