import { write, type Feature } from '#platform/features/index';
import { listComments } from './comment-queries';
import { addComment, deleteComment } from './edit-comments';

export { commenterIds, countComments, pageOfComments, presentComments } from './comment-queries';
export { addComment, deleteCommentsOn, storeComment } from './edit-comments';
export { commentParents, type Thread } from './threads';

export const commentsFeature: Feature = {
  routes: {
    'GET /comments/:parentId': listComments,
    'POST /comments': write(addComment),
    'DELETE /comments/:id': write(deleteComment),
  },
};
