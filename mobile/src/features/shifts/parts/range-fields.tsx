import type { DateRange } from '@allone/domain/calendar';
import { useEffect } from 'react';
import type { Path, PathValue, UseFormReturn } from 'react-hook-form';

import { t } from '@/text';
import { DateField } from '@/ui/form/date-field';
import { Hairline } from '@/ui/hairline';

/** A first and a last date. The last moves along when the first passes it. */
export function RangeFields<Values extends DateRange, Valid>({
  form,
}: {
  form: UseFormReturn<Values, unknown, Valid>;
}) {
  const { control, subscribe, setValue } = form;
  useEffect(
    () =>
      subscribe({
        name: 'from' as Path<Values>,
        formState: { values: true },
        callback({ values: { from, to } }) {
          if (from > to) setValue('to' as Path<Values>, from as PathValue<Values, Path<Values>>);
        },
      }),
    [subscribe, setValue],
  );

  return (
    <>
      <DateField control={control} name={'from' as Path<Values>} label={t('shifts.from')} />
      <Hairline inset={16} />
      <DateField control={control} name={'to' as Path<Values>} label={t('shifts.to')} />
    </>
  );
}
