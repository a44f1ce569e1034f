import type { TextInputProps } from 'react-native';

/** On a phone's keyboard Return starts a new line, and the button sends. */
export const sendOnEnter: (send: () => void) => TextInputProps = () => ({});
