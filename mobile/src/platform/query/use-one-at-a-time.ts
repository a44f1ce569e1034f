import { useRef } from 'react';

/** Ignores presses while the action runs. A second can come before the button has turned busy. */
export function useOneAtATime(action: () => Promise<unknown>): () => void {
  const running = useRef(false);
  return () => {
    if (running.current) return;
    running.current = true;
    void action().finally(() => (running.current = false));
  };
}
