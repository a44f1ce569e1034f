import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast as sonner, Toaster } from 'sonner-native';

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
