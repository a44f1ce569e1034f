import { router } from 'expo-router';
import { createContext, use } from 'react';

/** Set where a task opens beside its list. */
export const SidePane = createContext<{ id?: string; open: (id: string) => void } | null>(null);

export function useOpenTask(id: string) {
  const pane = use(SidePane);
  return {
    selected: pane?.id === id,
    open: () => (pane ? pane.open(id) : router.push(`/tasks/${id}`)),
  };
}
