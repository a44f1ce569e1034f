import { usePathname } from 'expo-router';
import { useLayoutEffect } from 'react';
import { create } from 'zustand';

// The router tells every listener of every navigation. Through a store, only a row that changes hears.
const useChatPath = create(() => '');

/** For the layout around an open chat. */
export function useShareChatPath() {
  const pathname = usePathname();
  useLayoutEffect(() => {
    useChatPath.setState(pathname);
    return () => useChatPath.setState('');
  }, [pathname]);
}

/** Which of these chats is open, if any. */
export function useOpenAmong(ids: string[]) {
  return useChatPath((path) => ids.find((id) => path.startsWith(`/chat/${id}`)));
}
