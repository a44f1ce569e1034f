import { addDays } from '@allone/domain/calendar';
import type { ShiftPattern } from '@allone/domain/shifts';
import { assignPatternFields } from '@allone/domain/shifts/contract';
import type { Person } from '@allone/domain/staff';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { PeopleSheet, useDepartments } from '@/features/staff';
import { checkWith } from '@/platform/check-with';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { DateField } from '@/ui/form/date-field';
import { FieldRow } from '@/ui/form/field-row';
import { SelectField } from '@/ui/form/select-field';
import { Group } from '@/ui/group';
import { FormSheet } from '@/ui/overlay/form-sheet';
import { Row } from '@/ui/row';

import { useShiftSave } from '../parts/use-shift-write';

interface MembersSheetProps {
  pattern: ShiftPattern;
  action: 'assign' | 'unassign';
  onClose: () => void;
}

/** Gives a pattern to people and departments from a date, or takes them off it. */
export function MembersSheet({ pattern, action, onClose }: MembersSheetProps) {
  const isAssigning = action === 'assign';
  const from = addDays(useCompanyTime().today, 1);
  const form = useForm({
    resolver: checkWith(assignPatternFields),
    defaultValues: { from, userIds: [], departmentIds: [], crew: null },
  });
  const { control } = form;
  const userIds = useController({ control, name: 'userIds' });
  const departmentIds = useController({ control, name: 'departmentIds' }).field;
  const { departments } = useDepartments();
  const [people, setPeople] = useState<Person[]>([]);
  const [picking, setPicking] = useState(false);
  const change = useShiftSave(`POST /shifts/patterns/:id/${action}`);

  const ticked = departmentIds.value ?? [];
  const toggle = (id: string) => departmentIds.onChange(xor(ticked, [id]));
  const crews = pattern.crewSizes.map((count, index) => ({
    value: index + 1,
    label: t('shifts.patterns.crewNumber', { number: index + 1 }),
    detail: t('shifts.patterns.people', { count }),
  }));

  return (
    <FormSheet
      form={form}
      title={t(`shifts.patterns.${action}`)}
      submitLabel={t(isAssigning ? 'shifts.patterns.assignConfirm' : 'common.remove')}
      onClose={onClose}
      save={async (body) => {
        const { people: count } = await change.mutateAsync({ params: { id: pattern.id }, body });
        return t(isAssigning ? 'shifts.patterns.assigned' : 'shifts.patterns.unassigned', {
          count,
        });
      }}
    >
      <Group footer={isAssigning ? t('shifts.patterns.assignHelp') : undefined}>
        <DateField control={control} name="from" label={t('shifts.from')} />
        <FieldRow
          label={t('shifts.patterns.chosenPeople')}
          value={
            people.length > 3
              ? t('shifts.patterns.people', { count: people.length })
              : people.map(({ fullName }) => fullName).join(', ')
          }
          error={userIds.fieldState.error?.message}
          onPress={() => setPicking(true)}
        />
        {isAssigning && crews.length > 1 && (
          <SelectField
            control={control}
            name="crew"
            label={t('shifts.patterns.crew')}
            placeholder={t('shifts.patterns.evenly')}
            options={crews}
            clearable
          />
        )}
      </Group>
      <Group title={t('shifts.patterns.wholeDepartments')}>
        {departments.map(({ id, name }) => (
          <Row key={id} title={name} checked={ticked.includes(id)} onPress={() => toggle(id)} />
        ))}
      </Group>
      <PeopleSheet
        multiple
        open={picking}
        onClose={() => setPicking(false)}
        title={t('shifts.patterns.chosenPeople')}
        value={people}
        onSelect={(chosen) => {
          setPeople(chosen);
          userIds.field.onChange(chosen.map(({ id }) => id));
        }}
      />
    </FormSheet>
  );
}
