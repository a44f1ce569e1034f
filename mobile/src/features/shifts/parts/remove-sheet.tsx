import { removalFields } from '@allone/domain/shifts/contract';
import type { Person } from '@allone/domain/staff';
import { useForm, useWatch } from 'react-hook-form';

import { PersonField } from '@/features/staff';
import { checkWith } from '@/platform/check-with';
import { useAccount, useCan } from '@/platform/session';
import { t } from '@/text';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { FormSheet } from '@/ui/overlay/form-sheet';

import { shiftTitle } from '../wording';
import { useShiftSave } from './use-shift-write';

export interface Removal {
  person: Person;
  shift: { name: string; date: string; startsAt: string };
  /** Null for a pattern's shift. */
  registrationId: string | null;
}

/** Takes a person off a shift, with a reason and perhaps a replacement. */
export function RemoveSheet({
  person,
  shift,
  registrationId,
  onClose,
}: Removal & { onClose: () => void }) {
  const form = useForm({
    resolver: checkWith(removalFields),
    defaultValues: { reason: '', replacementId: null },
  });
  const { control } = form;
  const isReplacing = !!useWatch({ control, name: 'replacementId' });
  const fromSlot = useShiftSave('POST /shifts/registrations/:id/remove');
  const fromPattern = useShiftSave('POST /shifts/roster/remove');
  const isAdmin = useCan('administer');
  const { user } = useAccount();

  return (
    <FormSheet
      form={form}
      title={t('shifts.place.removeTitle', { name: person.fullName })}
      submitLabel={t(isReplacing ? 'shifts.place.replace' : 'common.remove')}
      onClose={onClose}
      save={async (body) => {
        const { date, startsAt } = shift;
        if (registrationId) await fromSlot.mutateAsync({ params: { id: registrationId }, body });
        else
          await fromPattern.mutateAsync({ body: { ...body, userId: person.id, date, startsAt } });
        return t(isReplacing ? 'shifts.place.replaced' : 'shifts.place.removed');
      }}
    >
      <Group title={shiftTitle(shift)}>
        <TextField control={control} name="reason" label={t('shifts.reason')} autoFocus />
        <PersonField
          control={control}
          name="replacementId"
          label={t('shifts.place.replacement')}
          placeholder={t('shifts.place.nobody')}
          teamOnly={!isAdmin}
          excludeIds={isAdmin ? [person.id] : [person.id, user.id]}
          clearable
        />
      </Group>
    </FormSheet>
  );
}
