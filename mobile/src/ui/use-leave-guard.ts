import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useBrowserBackGuard } from './browser-back';
import { confirmDiscard } from './overlay/ask';
import { useUnloadWarning } from './page';

/**
 * Asks before a screen with unsaved input is left. After a save, call the returned function and
 * then navigate: the form still counts as dirty until its next render.
 */
export function useLeaveGuard(dirty: boolean, ask = confirmDiscard): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  useEffect(() => {
    if (dirty) allowed.current = false;
  }, [dirty]);

  async function askAndAllow() {
    allowed.current = await ask();
    return allowed.current;
  }

  useUnloadWarning(dirty);
  useBrowserBackGuard(dirty, { isAllowed: () => allowed.current, ask: askAndAllow });
  usePreventRemove(dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (allowed.current) leave();
    else void askAndAllow().then((discard) => discard && leave());
  });

  return () => {
    allowed.current = true;
  };
}
