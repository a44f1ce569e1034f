import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast as sonner, Toaster } from 'sonner-native';

import { YStack } from '../stack';
import { clearToast, useToastMessage } from './toast';
import { ToastBubble } from './toast-bubble';

export function ToastHost() {
  const message = useToastMessage();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const id = sonner.custom(<ToastBubble message={message} />, {
      duration: message.duration,
      onAutoClose: clearToast,
    });
    return () => void sonner.dismiss(id);
  }, [message]);

  return <Toaster position="center" positionerStyle={{ pointerEvents: 'none' }} />;
}

/** On Android a layer is a window of its own, which covers the host's toast. */
export function ToastInLayer() {
  const message = useToastMessage();
  return (
    message && (
      <YStack
        aria-hidden
        position="absolute"
        inset={0}
        justifyContent="center"
        pointerEvents="none"
      >
        <ToastBubble message={message} />
      </YStack>
    )
  );
}
