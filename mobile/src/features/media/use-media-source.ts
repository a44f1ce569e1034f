import { useEffect, useState } from 'react';

import { useIsOffline } from '@/platform/connectivity';

import type { MediaSize } from './links';
import { findLocalMedia, localMedia, useRemovals } from './local-media';

/** Loads an image by its `avatarUrl` or `imageUrl`, and tries again when the connection returns. */
export function useMedia(url: string | null | undefined, size: MediaSize) {
  // The compiler would remember the answer of `findLocalMedia`, which changes.
  'use no memo';
  const offline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const request = [url, size, attempt, useRemovals()].join();
  const [outcome, setOutcome] = useState<{ request: string; uri?: string }>();

  const settled = outcome?.request === request ? outcome : undefined;
  const uri = url ? (settled?.uri ?? findLocalMedia(url, size)) : undefined;

  useEffect(() => {
    if (!url || uri) return;
    let current = true;
    localMedia(url, size).then(
      (found) => current && setOutcome({ request, uri: found }),
      () => current && setOutcome({ request }),
    );
    return () => void (current = false);
  }, [url, size, uri, request, offline]);

  return {
    source: uri ? { uri } : undefined,
    failed: settled !== undefined && !uri,
    retry: () => setAttempt(attempt + 1),
  };
}

/** For `Avatar`'s `source`. Undefined until the image is there. */
export function useMediaSource(url: string | null | undefined, size: MediaSize = 'thumbnail') {
  return useMedia(url, size).source;
}
