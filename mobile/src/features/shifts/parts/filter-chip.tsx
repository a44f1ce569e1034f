import { useState } from 'react';

import { Chip } from '@/ui/chip';
import { OptionSheet } from '@/ui/overlay/option-sheet';

interface FilterChipProps {
  title: string;
  /** What the chip says while nothing is chosen. */
  allLabel: string;
  options: { value: string; label: string }[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function FilterChip({ title, allLabel, options, value, onChange }: FilterChipProps) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        menu
        label={chosen?.label ?? allLabel}
        selected={!!chosen}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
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
