export function useCommentBackground() {}
