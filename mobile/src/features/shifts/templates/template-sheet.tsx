import type { ShiftTemplate } from '@allone/domain/shifts';
import { templateFields } from '@allone/domain/shifts/contract';
import type { Site } from '@allone/domain/sites';
import { useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';
import { t } from '@/text';
import { TimeField } from '@/ui/form/date-field';
import { NumberField } from '@/ui/form/number-field';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { confirm } from '@/ui/overlay/ask';
import { FormSheet } from '@/ui/overlay/form-sheet';
import { Row } from '@/ui/row';

import { useShiftSave, useShiftWrite } from '../parts/use-shift-write';

interface TemplateSheetProps {
  /** Left out for a new one. */
  template?: ShiftTemplate;
  sites: Site[];
  onClose: () => void;
}

const blank = {
  name: '',
  startTime: '08:00',
  endTime: '17:00',
  breakStart: null,
  breakEnd: null,
  capacity: 1,
};

export function TemplateSheet({ template, sites, onClose }: TemplateSheetProps) {
  const form = useForm({
    resolver: checkWith(templateFields),
    defaultValues: template ?? { ...blank, siteId: sites[0]?.id },
  });
  const { control } = form;
  const create = useShiftSave('POST /shifts/templates');
  const update = useShiftSave('PATCH /shifts/templates/:id');
  const remove = useShiftWrite('DELETE /shifts/templates/:id');

  async function askToRemove({ id, name }: ShiftTemplate) {
    const confirmed = await confirm({
      title: t('shifts.templates.removeQuestion', { name }),
      message: t('shifts.templates.removeHelp'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (confirmed) remove.mutate({ params: { id } }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      form={form}
      title={template?.name ?? t('shifts.templates.add')}
      onClose={onClose}
      save={async (body) => {
        if (template) await update.mutateAsync({ params: { id: template.id }, body });
        else await create.mutateAsync({ body });
        return t('common.saved');
      }}
    >
      <Group>
        <TextField control={control} name="name" label={t('shifts.name')} />
        <SelectField
          control={control}
          name="siteId"
          label={t('shifts.site')}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <NumberField
          control={control}
          name="capacity"
          label={t('shifts.slot.capacity')}
          hint={t('shifts.templates.capacityHint')}
        />
      </Group>
      <Group footer={template && t('shifts.templates.editHelp')}>
        <TimeField control={control} name="startTime" label={t('shifts.templates.start')} />
        <TimeField
          control={control}
          name="endTime"
          label={t('shifts.templates.end')}
          hint={t('shifts.templates.endHint')}
        />
        <TimeField
          control={control}
          name="breakStart"
          label={t('shifts.templates.breakStart')}
          clearable
        />
        <TimeField
          control={control}
          name="breakEnd"
          label={t('shifts.templates.breakEnd')}
          hint={t('shifts.templates.breakHelp')}
          clearable
        />
      </Group>
      {template && (
        <Group>
          <Row
            danger
            title={t('common.remove')}
            disabled={remove.isPending}
            onPress={() => askToRemove(template)}
          />
        </Group>
      )}
    </FormSheet>
  );
}
