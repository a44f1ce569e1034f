import { useState } from 'react';

import { Chip } from './chip';
import { OptionSheet, type Option } from './overlay/option-sheet';

interface ChoiceChipProps<Value> {
  title: string;
  /** The choice that turns the filter off. */
  allLabel: string;
  /** What the chip says while the filter is off. */
  idleLabel?: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter that is off or holds one of its options. */
export function ChoiceChip<Value extends string>({
  title,
  allLabel,
  idleLabel = allLabel,
  options,
  value,
  onChange,
}: ChoiceChipProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const label = value ? (chosen?.label ?? title) : idleLabel;
  return (
    <>
      <Chip menu label={label} selected={Boolean(value)} onPress={() => setOpen(true)} />
      <OptionSheet<Value | ''>
        open={open}
        onClose={() => setOpen(false)}
        title={title}
        options={[{ value: '', label: allLabel }, ...options]}
        value={value ?? ''}
        onSelect={(picked) => onChange(picked || undefined)}
      />
    </>
  );
}
