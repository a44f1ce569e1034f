export { CommentComposer } from './comment-composer';
export { CommentRow, copyText, UnsentCommentRow } from './comment-row';
export { Comments, Thread } from './comments';
export { onCommentSent, useUnsentComments, withNewest, WORK_LANE } from './queue';
