import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

import { useBrowserBack } from './browser-back';
import { confirmDiscard } from './overlay/ask';
import { useUnloadWarning } from './page';

/**
 * Asks before a screen with unsaved input is left. After a save, call the returned function and
 * then navigate: the form still counts as dirty until its next render.
 */
export function useLeaveGuard(dirty: boolean, ask = confirmDiscard): () => void {
  const navigation = useNavigation();
  const inFront = useIsFocused();
  const allowed = useRef(false);

  // A form that was left by the browser's Forward stays mounted, and can come back.
  useEffect(() => {
    if (dirty && inFront) allowed.current = false;
  }, [dirty, inFront]);

  async function askToLeave(leave: () => void) {
    if (!allowed.current) allowed.current = await ask();
    if (allowed.current) leave();
  }

  useUnloadWarning(dirty);
  useBrowserBack('screen', dirty && inFront ? (proceed) => void askToLeave(proceed) : null);
  usePreventRemove(dirty, ({ data }) => void askToLeave(() => navigation.dispatch(data.action)));

  return () => {
    allowed.current = true;
  };
}
