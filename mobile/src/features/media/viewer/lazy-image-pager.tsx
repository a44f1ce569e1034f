import { lazy, Suspense } from 'react';

import { LoadingState } from '@/ui/loading-state';

import type { ImagePagerProps } from './image-pager';

// The gesture and animation libraries would weigh on the first screen.
const Pager = lazy(() => import('./image-pager'));

/** Shows images one at a time, with swiping and zoom. It fills the space that it is given. */
export function ImagePager(props: ImagePagerProps) {
  return (
    <Suspense fallback={<LoadingState />}>
      <Pager {...props} />
    </Suspense>
  );
}
