export { useTaskBackground } from './background';
