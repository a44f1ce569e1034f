import { t } from '@/text';
import { OptionSheet } from '@/ui/overlay/option-sheet';

import { useDepartments } from '../use-departments';
import { useHeadcounts } from '../use-headcounts';

interface DepartmentSheetProps {
  open: boolean;
  onClose: () => void;
  value?: string;
  onSelect: (id: string) => void;
}

export function DepartmentSheet({ value, ...sheet }: DepartmentSheetProps) {
  const { describe } = useHeadcounts();
  const options = useDepartments().options.map((option) => ({
    ...option,
    detail: describe(option.value),
  }));
  return (
    <OptionSheet {...sheet} title={t('staff.departments.title')} options={options} value={value} />
  );
}
