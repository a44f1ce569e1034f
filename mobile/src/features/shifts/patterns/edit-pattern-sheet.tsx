import type { ShiftPattern } from '@allone/domain/shifts';
import { patternFields } from '@allone/domain/shifts/contract';
import { useController, useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';
import { t } from '@/text';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { FormSheet } from '@/ui/overlay/form-sheet';

import { useShiftSave } from '../parts/use-shift-write';
import { CycleEditor } from './cycle-editor';

export function EditPatternSheet({
  pattern,
  onClose,
}: {
  pattern: ShiftPattern;
  onClose: () => void;
}) {
  const form = useForm({
    resolver: checkWith(patternFields),
    defaultValues: { name: pattern.name, days: pattern.days },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'days' });
  const update = useShiftSave('PATCH /shifts/patterns/:id');

  return (
    <FormSheet
      form={form}
      title={pattern.name}
      onClose={onClose}
      save={(body) =>
        update.mutateAsync({ params: { id: pattern.id }, body }).then(() => t('common.saved'))
      }
    >
      <Group>
        <TextField control={form.control} name="name" label={t('shifts.name')} />
      </Group>
      <CycleEditor
        days={field.value}
        startsOn={pattern.startsOn}
        help={t('shifts.patterns.editHelp')}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
