import { create } from 'zustand';

export interface ToastMessage {
  kind: 'success' | 'error' | 'info';
  text: string;
  duration: number;
}

/** The latest toast. It replaces the one before, and `ToastHost` draws it. */
export const useToastMessage = create<ToastMessage | null>(() => null);

const SHORTEST_MS = 2000;
const READING_MS_PER_LETTER = 70;

function show(kind: ToastMessage['kind'], text: string): void {
  const duration = Math.max(SHORTEST_MS, text.length * READING_MS_PER_LETTER);
  useToastMessage.setState({ kind, text, duration }, true);
}

export function clearToast(): void {
  useToastMessage.setState(null, true);
}

export const toast = {
  success: (text: string) => show('success', text),
  error: (text: string) => show('error', text),
  info: (text: string) => show('info', text),
};
