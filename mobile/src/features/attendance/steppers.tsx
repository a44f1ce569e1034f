import {
  addDays,
  addMonths,
  monthOf,
  type CalendarDate,
  type CalendarMonth,
} from '@allone/domain/calendar';

import { formatDate, formatMonth, useCompanyTime } from '@/platform/time';
import { PeriodStepper } from '@/ui/period-stepper';

// Attendance is about the past, so neither steps beyond today.

export function MonthStepper(props: {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}) {
  const { month, onChange } = props;
  const thisMonth = monthOf(useCompanyTime().today);
  return (
    <PeriodStepper
      label={formatMonth(month)}
      onPrevious={() => onChange(addMonths(month, -1))}
      onNext={month < thisMonth ? () => onChange(addMonths(month, 1)) : undefined}
    />
  );
}

export function DateStepper(props: { date: CalendarDate; onChange: (date: CalendarDate) => void }) {
  const { date, onChange } = props;
  const { today } = useCompanyTime();
  return (
    <PeriodStepper
      label={formatDate(date, 'long')}
      onPrevious={() => onChange(addDays(date, -1))}
      onNext={date < today ? () => onChange(addDays(date, 1)) : undefined}
    />
  );
}
