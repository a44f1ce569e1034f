export { useMediaBackground } from './background';
