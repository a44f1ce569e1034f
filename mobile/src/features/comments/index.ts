export { useCommentBackground } from './background';
