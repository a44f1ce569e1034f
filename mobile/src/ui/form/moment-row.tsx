import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { FieldRow } from './field-row';
import { MomentPicker } from './moment-picker';

export interface MomentRowProps {
  mode: 'date' | 'time';
  label: string;
  hint?: string;
  error?: string;
  value: string | null;
  onChange: (value: string | null) => void;
  onClear?: () => void;
}

// A time is picked on a day without a clock change, so that every time exists.
const modes = {
  date: { stored: 'yyyy-MM-dd', shown: 'd MMM yyyy', read: (date: string) => `${date}T12:00` },
  time: { stored: 'HH:mm', shown: 'HH:mm', read: (time: string) => `2001-01-10T${time}` },
};

export function MomentRow({ mode, value, onChange, ...row }: MomentRowProps) {
  const [pickingFrom, setPickingFrom] = useState<Date | null>(null);
  const { stored, shown, read } = modes[mode];
  const moment = value ? parseISO(read(value)) : undefined;

  return (
    <>
      <FieldRow
        {...row}
        value={moment && format(moment, shown)}
        onPress={() => setPickingFrom(moment ?? new Date())}
      />
      {pickingFrom && (
        <MomentPicker
          mode={mode}
          title={row.label}
          initial={pickingFrom}
          onClose={() => setPickingFrom(null)}
          onPick={(picked) => {
            setPickingFrom(null);
            onChange(format(picked, stored));
          }}
        />
      )}
    </>
  );
}
