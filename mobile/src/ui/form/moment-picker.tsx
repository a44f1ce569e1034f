import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { t } from '@/text';

import { Sheet } from '../overlay/sheet';
import { YStack } from '../stack';
import { useColors } from '../theme/use-colors';

export interface MomentPickerProps {
  mode: 'date' | 'time';
  title: string;
  initial: Date;
  onPick: (moment: Date) => void;
  onClose: () => void;
}

/** The iPhone's picker is a bare view, so it gets a sheet. Android's is a dialog of its own. */
export function MomentPicker({ mode, title, initial, onPick, onClose }: MomentPickerProps) {
  const [moment, setMoment] = useState(initial);
  const colors = useColors();

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      action={{ label: t('common.done'), onPress: () => onPick(moment) }}
    >
      <YStack alignItems="center" backgroundColor="$surface">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.brand}
          value={moment}
          onValueChange={(_event, next) => setMoment(next)}
        />
      </YStack>
    </Sheet>
  );
}
