import type { ShiftSlot } from '@allone/domain/shifts';
import { capacityFields } from '@allone/domain/shifts/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';
import { t } from '@/text';
import { NumberField } from '@/ui/form/number-field';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { confirm } from '@/ui/overlay/ask';
import { FormSheet } from '@/ui/overlay/form-sheet';
import { Row } from '@/ui/row';

import { useShiftSave, useShiftWrite } from '../parts/use-shift-write';
import { shiftTitle } from '../wording';

export function SlotAdmin({ slot }: { slot: ShiftSlot }) {
  const [resizing, setResizing] = useState(false);
  const callOff = useShiftWrite('DELETE /shifts/slots/:id', t('shifts.slot.calledOff'));

  async function askToCallOff() {
    const confirmed = await confirm({
      title: t('shifts.slot.callOffQuestion', { shift: shiftTitle(slot) }),
      message: t('shifts.slot.callOffHelp'),
      confirmLabel: t('shifts.slot.callOffConfirm'),
      danger: true,
    });
    if (confirmed)
      callOff.mutate({ params: { id: slot.id } }, { onSuccess: () => goBack('/shifts') });
  }

  return (
    <>
      <Group>
        <Row
          title={t('shifts.slot.capacity')}
          value={String(slot.capacity)}
          onPress={() => setResizing(true)}
        />
        <Row
          danger
          title={t('shifts.slot.callOff')}
          disabled={callOff.isPending}
          onPress={askToCallOff}
        />
      </Group>
      {resizing && <CapacitySheet slot={slot} onClose={() => setResizing(false)} />}
    </>
  );
}

function CapacitySheet({ slot, onClose }: { slot: ShiftSlot; onClose: () => void }) {
  const form = useForm({
    resolver: checkWith(capacityFields),
    defaultValues: { capacity: slot.capacity },
  });
  const resize = useShiftSave('PATCH /shifts/slots/:id');
  return (
    <FormSheet
      form={form}
      title={shiftTitle(slot)}
      onClose={onClose}
      save={(body) =>
        resize.mutateAsync({ params: { id: slot.id }, body }).then(() => t('common.saved'))
      }
    >
      <Group>
        <NumberField control={form.control} name="capacity" label={t('shifts.slot.capacity')} />
      </Group>
    </FormSheet>
  );
}
