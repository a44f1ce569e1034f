import { addDays, datesIn, weekOf } from '@allone/domain/calendar';
import { publishFields } from '@allone/domain/shifts/contract';
import { compact, xor } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useController, useForm, useFormState } from 'react-hook-form';

import { Requires } from '@/features/accounts';
import { checkWith } from '@/platform/check-with';
import { useSubmit } from '@/platform/query';
import { linkedDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Chip } from '@/ui/chip';
import { FormScreen } from '@/ui/form-screen';
import { FieldRow } from '@/ui/form/field-row';
import { Group } from '@/ui/group';
import { toast } from '@/ui/overlay/toast';
import { XStack } from '@/ui/stack';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { RangeFields } from './parts/range-fields';
import { TemplateChecklist } from './parts/template-checklist';
import { useShiftSave } from './parts/use-shift-write';
import { weekdayName } from './wording';

export function PublishScreen() {
  return (
    <Requires ability="administer">
      <PublishForm />
    </Requires>
  );
}

function PublishForm() {
  const { today } = useCompanyTime();
  const link = useLocalSearchParams<{ from?: string; templateId?: string }>();
  const from = linkedDate(link.from);
  const week = weekOf(from ?? addDays(today, 7));
  const form = useForm({
    resolver: checkWith(publishFields),
    defaultValues: {
      from: from ?? week.from,
      to: week.to,
      templateIds: compact([link.templateId]),
      weekdays: [1, 2, 3, 4, 5, 6, 7],
    },
  });
  const { control } = form;
  const allowLeaving = useLeaveGuard(useFormState({ control }).isDirty);
  const templates = useController({ control, name: 'templateIds' });
  const weekdays = useController({ control, name: 'weekdays' });
  const publish = useShiftSave('POST /shifts/slots/publish');

  const { error, ...submit } = useSubmit(form, async (body) => {
    const { created: count, skipped } = await publish.mutateAsync({ body });
    toast.success(
      skipped > 0
        ? t('shifts.publish.doneWithSkipped', { count, skipped })
        : t('shifts.publish.done', { count }),
    );
    allowLeaving();
    router.dismissTo(`/shifts?date=${body.from}`);
  });

  const chosen = weekdays.field.value;
  const toggle = (day: number) => weekdays.field.onChange(xor(chosen, [day]));

  return (
    <FormScreen
      title={t('shifts.publish.title')}
      back="/shifts"
      submit={{ ...submit, label: t('shifts.publish.action') }}
      error={error}
    >
      <TemplateChecklist
        value={templates.field.value}
        onChange={templates.field.onChange}
        error={templates.fieldState.error?.message}
      />
      <Group>
        <RangeFields form={form} />
        <FieldRow
          stacked
          label={t('shifts.publish.weekdays')}
          error={weekdays.fieldState.error?.message}
        >
          {/* Narrow enough that the weekend starts a line. */}
          <XStack flex={1} maxWidth={320} flexWrap="wrap" gap="$md" paddingVertical="$md">
            {datesIn(week).map((date, index) => (
              <Chip
                key={date}
                label={weekdayName(date)}
                selected={chosen.includes(index + 1)}
                onPress={() => toggle(index + 1)}
              />
            ))}
          </XStack>
        </FieldRow>
      </Group>
    </FormScreen>
  );
}
