import X from 'lucide-react-native/icons/x';

import { Chip } from './chip';

interface FilterChipProps {
  label: string;
  /** What is chosen, in words. */
  value?: string;
  onOpen: () => void;
  onClear: () => void;
}

/** Opens a choice. Once one is made it shows that, and a press removes it. */
export function FilterChip({ label, value, onOpen, onClear }: FilterChipProps) {
  if (!value) return <Chip menu label={label} onPress={onOpen} />;
  return <Chip selected icon={X} label={value} onPress={onClear} />;
}
