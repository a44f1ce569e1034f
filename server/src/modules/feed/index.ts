import { write, type Feature } from '#platform/features/index';
import { createPost, deletePost, react } from './edit-posts';
import { getPost, listPosts } from './post-queries';
import { postImages, postSubjects, postThreads } from './provisions';

export { createPost, react };

export const feedFeature: Feature = {
  routes: {
    'GET /posts': listPosts,
    'GET /posts/:id': (context, { params }) => getPost(context, params.id),
    'POST /posts': write(createPost),
    'DELETE /posts/:id': write(deletePost),
    'PUT /posts/:id/reaction': write(react),
  },
  provides: [postImages, postThreads, postSubjects],
};
