import { periodFields } from '@allone/domain/attendance/contract';
import type { DateRange } from '@allone/domain/calendar';
import { useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';
import { t } from '@/text';
import { DateField } from '@/ui/form/date-field';
import { Group } from '@/ui/group';
import { Sheet } from '@/ui/overlay/sheet';

interface PeriodSheetProps {
  open: boolean;
  period: DateRange;
  onChoose: (period: DateRange) => void;
  onClose: () => void;
}

export function PeriodSheet({ open, period, onChoose, onClose }: PeriodSheetProps) {
  const { control, handleSubmit } = useForm({ resolver: checkWith(periodFields), values: period });
  const onPress = handleSubmit((chosen) => {
    onChoose(chosen);
    onClose();
  });

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('attendance.timesheet.payPeriod')}
      action={{ label: t('common.done'), onPress: () => void onPress() }}
    >
      <Group>
        <DateField control={control} name="from" label={t('attendance.timesheet.from')} />
        <DateField control={control} name="to" label={t('attendance.timesheet.to')} />
      </Group>
    </Sheet>
  );
}
