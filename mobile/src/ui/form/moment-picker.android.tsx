import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { MomentPickerProps } from './moment-picker';

export function MomentPicker({ mode, initial, onPick, onClose }: MomentPickerProps) {
  // Opened once: the library's component would reset the dialog whenever the form renders.
  const pick = useEffectEvent(onPick);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initial,
      is24Hour: true,
      onValueChange: (_event, moment) => pick(moment),
      onDismiss: () => close(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initial]);

  return null;
}
