export { useNotificationBackground } from './background';
