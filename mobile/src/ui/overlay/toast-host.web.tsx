import { useEffect } from 'react';
import { createPortal } from 'react-dom';

import { clearToast, useToastMessage } from './toast';
import { ToastBubble } from './toast-bubble';

// sonner-native would bring Reanimated and the gesture handler onto the browser's first screen.
export function ToastHost() {
  const message = useToastMessage();

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(clearToast, message.duration);
    return () => clearTimeout(timer);
  }, [message]);

  return createPortal(
    <div aria-live="polite" style={aboveDialogs}>
      {message && <ToastBubble message={message} />}
    </div>,
    document.body,
  );
}

/** A browser draws the host's toast above every layer. */
export const ToastInLayer = () => null;

const aboveDialogs = {
  position: 'fixed',
  inset: 0,
  zIndex: 10_000,
  display: 'grid',
  placeContent: 'center',
  pointerEvents: 'none',
} as const;
