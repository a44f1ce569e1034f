import { addMonths, monthOf, type CalendarDate } from '@allone/domain/calendar';
import { useState } from 'react';

import { formatDate, formatMonth, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Chip } from '@/ui/chip';
import { MonthGrid } from '@/ui/month-grid';
import { Sheet } from '@/ui/overlay/sheet';
import { toast } from '@/ui/overlay/toast';
import { PeriodStepper } from '@/ui/period-stepper';

interface DateChipProps {
  /** Undefined is today, whichever day that comes to be. */
  value: CalendarDate | undefined;
  onChange: (date: CalendarDate | undefined) => void;
}

export function DateChip({ value, onChange }: DateChipProps) {
  const { today } = useCompanyTime();
  const [month, setMonth] = useState<string>();

  function choose(date: CalendarDate) {
    if (date > today) return toast.info(t('dashboard.notYet'));
    setMonth(undefined);
    onChange(date === today ? undefined : date);
  }

  return (
    <>
      <Chip
        menu
        label={value ? formatDate(value, 'weekday') : t('common.today')}
        selected={value !== undefined}
        onPress={() => setMonth(monthOf(value ?? today))}
      />
      {month && (
        <Sheet
          open
          onClose={() => setMonth(undefined)}
          title={t('dashboard.date')}
          action={{ label: t('common.today'), onPress: () => choose(today) }}
        >
          <PeriodStepper
            label={formatMonth(month)}
            onPrevious={() => setMonth(addMonths(month, -1))}
            onNext={month < monthOf(today) ? () => setMonth(addMonths(month, 1)) : undefined}
          />
          <MonthGrid month={month} today={today} selected={value ?? today} onSelect={choose} />
        </Sheet>
      )}
    </>
  );
}
