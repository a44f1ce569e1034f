import type { GestureResponderEvent } from 'react-native';

export const isMouse = (_event: GestureResponderEvent) => false;

export const handleStyle = {};
export const bodyStyle = {};
