import type { Role } from 'react-native';

export interface Control {
  role: Role;
  selected?: boolean;
  disabled?: boolean;
  keepsFocus?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** What a pressable needs beyond the props that phones and browsers share. */
export function controlProps({ selected }: Control) {
  return { 'aria-selected': selected };
}
