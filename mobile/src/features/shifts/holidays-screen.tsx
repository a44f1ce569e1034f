import type { Holiday } from '@allone/domain/shifts';
import { holidayFields } from '@allone/domain/shifts/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';
import { useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { Loaded } from '@/ui/loaded';
import { confirm } from '@/ui/overlay/ask';
import { FormSheet } from '@/ui/overlay/form-sheet';
import { PeriodStepper } from '@/ui/period-stepper';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { RangeFields } from './parts/range-fields';
import { useShiftSave, useShiftWrite } from './parts/use-shift-write';

const yearOf = (date: string) => Number(date.slice(0, 4));

export function HolidaysScreen() {
  const [year, setYear] = useState(yearOf(useCompanyTime().today));
  const [adding, setAdding] = useState(false);
  const holidays = useApiQuery('GET /shifts/holidays', { query: { year } });
  const isAdmin = useCan('administer');
  const add = { label: t('shifts.holidays.add'), onPress: () => setAdding(true) };

  return (
    <Screen
      title={t('shifts.holidays.title')}
      back="/more"
      actions={isAdmin ? [{ ...add, icon: Plus }] : []}
      onRefresh={holidays.refetch}
      toolbar={
        <PeriodStepper
          label={String(year)}
          onPrevious={() => setYear(year - 1)}
          onNext={() => setYear(year + 1)}
        />
      }
    >
      <Loaded query={holidays}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={CalendarOff}
              title={t('shifts.holidays.empty', { year })}
              message={t('shifts.holidays.emptyHelp')}
              action={isAdmin ? add : undefined}
            />
          ) : (
            <Group footer={t('shifts.holidays.help')}>
              {items.map((holiday) => (
                <Row
                  key={holiday.id}
                  title={holiday.name}
                  subtitle={formatDate(holiday.date, 'long')}
                  control={isAdmin && <RemoveButton {...holiday} />}
                />
              ))}
            </Group>
          )
        }
      </Loaded>
      {adding && (
        <HolidaySheet onAdded={(date) => setYear(yearOf(date))} onClose={() => setAdding(false)} />
      )}
    </Screen>
  );
}

function RemoveButton({ id, name, date }: Holiday) {
  const remove = useShiftWrite('DELETE /shifts/holidays/:id');

  async function askToRemove() {
    const confirmed = await confirm({
      title: t('shifts.holidays.removeQuestion', { name }),
      message: t('shifts.holidays.removeHelp', { date: formatDate(date) }),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) remove.mutate({ params: { id } });
  }

  return (
    <IconButton
      icon={X}
      size={20}
      color="secondary"
      label={t('shifts.holidays.remove', { name })}
      disabled={remove.isPending}
      onPress={askToRemove}
    />
  );
}

function HolidaySheet({
  onAdded,
  onClose,
}: {
  onAdded: (date: string) => void;
  onClose: () => void;
}) {
  const { today } = useCompanyTime();
  const form = useForm({
    resolver: checkWith(holidayFields),
    defaultValues: { name: '', from: today, to: today },
  });
  const add = useShiftSave('POST /shifts/holidays');

  return (
    <FormSheet
      form={form}
      title={t('shifts.holidays.add')}
      onClose={onClose}
      save={async (body) => {
        await add.mutateAsync({ body });
        onAdded(body.from);
        return t('common.saved');
      }}
    >
      <Group footer={t('shifts.holidays.help')}>
        <TextField control={form.control} name="name" label={t('shifts.name')} />
        <RangeFields form={form} />
      </Group>
    </FormSheet>
  );
}
