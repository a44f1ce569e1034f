import { AppState } from 'react-native';

/** Tells when the app, or its browser tab, comes into view and leaves it. */
export function onForegroundChange(listener: (active: boolean) => unknown): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
