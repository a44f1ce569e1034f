import { useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

/** Calls back when a notification or a link opens another screen than the one it started on. */
export function useScreenChange(onChange: () => void): void {
  const href = useUnstableGlobalHref();
  const [firstHref] = useState(href);
  const tell = useEffectEvent(onChange);

  useEffect(() => {
    if (href !== firstHref) tell();
  }, [href, firstHref]);
}
