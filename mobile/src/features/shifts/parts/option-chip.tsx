import { useState } from 'react';

import { FilterChip } from '@/ui/filter-chip';
import { OptionSheet } from '@/ui/overlay/option-sheet';

interface OptionChipProps {
  title: string;
  options: { value: string; label: string }[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** A filter by one of a list's options. */
export function OptionChip({ title, options, value, onChange }: OptionChipProps) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <FilterChip
        label={title}
        value={chosen?.label}
        onOpen={() => setOpen(true)}
        onClear={() => onChange(undefined)}
      />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
