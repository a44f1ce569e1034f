import type { TextInputProps } from 'react-native';

// The key that ends a composition, as in Chinese or Vietnamese input, reports this code.
const COMPOSING = 229;

/** With a real keyboard Enter sends, and Shift+Enter starts a new line. */
export function sendOnEnter(send: () => void): TextInputProps {
  return {
    onKeyPress(event) {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING) return;
      if (matchMedia('(pointer: coarse)').matches) return;
      event.preventDefault();
      send();
    },
  };
}
