export { useNotificationBackground } from './background';
export { useNotificationBell } from './bell';
