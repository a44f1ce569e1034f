import { weekOf } from '@allone/domain/calendar';
import { patternFields } from '@allone/domain/shifts/contract';
import { compact } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';

import { Requires } from '@/features/accounts';
import { checkWith } from '@/platform/check-with';
import { useSubmit } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { DateField } from '@/ui/form/date-field';
import { NumberField } from '@/ui/form/number-field';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { useShiftSave } from './parts/use-shift-write';
import { CycleEditor } from './patterns/cycle-editor';
import { layOut, RecipeFields, type Recipe } from './patterns/recipe-fields';

export function NewPatternScreen() {
  return (
    <Requires ability="administer">
      <NewPatternForm />
    </Requires>
  );
}

function NewPatternForm() {
  const { today } = useCompanyTime();
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const [recipe, setRecipe] = useState({
    templateIds: compact([templateId]),
    daysOn: 5,
    daysOff: 2,
  });
  const form = useForm({
    resolver: checkWith(patternFields),
    defaultValues: { name: '', days: layOut(recipe), crews: 1, startsOn: weekOf(today).from },
  });
  const { control } = form;
  const allowLeaving = useLeaveGuard(useFormState({ control }).isDirty);
  const days = useController({ control, name: 'days' });
  const startsOn = useWatch({ control, name: 'startsOn' });
  const create = useShiftSave('POST /shifts/patterns');

  const { error, ...submit } = useSubmit(form, async (body) => {
    const { id } = await create.mutateAsync({ body });
    allowLeaving();
    router.replace(`/shifts/patterns/${id}`);
  });

  function follow(changed: Recipe) {
    setRecipe(changed);
    days.field.onChange(layOut(changed));
    form.setValue('crews', Math.max(changed.templateIds.length, 1));
  }

  return (
    <FormScreen
      title={t('shifts.patterns.add')}
      back="/shifts/patterns"
      submit={{ ...submit, label: t('common.save') }}
      error={error}
    >
      <Group>
        <TextField control={control} name="name" label={t('shifts.name')} />
      </Group>
      <RecipeFields recipe={recipe} onChange={follow} />
      <CycleEditor
        days={days.field.value}
        startsOn={startsOn}
        help={t('shifts.patterns.daysHelp')}
        error={days.fieldState.error?.message}
        onChange={days.field.onChange}
      />
      <Group>
        <NumberField control={control} name="crews" label={t('shifts.patterns.crews')} />
        <DateField control={control} name="startsOn" label={t('shifts.patterns.startsOn')} />
      </Group>
    </FormScreen>
  );
}
