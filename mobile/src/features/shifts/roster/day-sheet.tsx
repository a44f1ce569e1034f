import type { RosterRow, RosterShift, ShiftSlot } from '@allone/domain/shifts';
import { useState } from 'react';

import { formatDate } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Sheet } from '@/ui/overlay/sheet';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';

import { DecideButtons } from '../parts/decide-buttons';
import { RemoveSheet } from '../parts/remove-sheet';
import { useShiftWrite } from '../parts/use-shift-write';
import { useShiftTimes } from '../wording';

interface DaySheetProps {
  row: RosterRow;
  date: string;
  gaps: ShiftSlot[];
  onClose: () => void;
}

/** One cell of the roster: what the person has that day, and the places that they could take. */
export function DaySheet({ row: { person, days }, date, gaps, onClose }: DaySheetProps) {
  const timesOf = useShiftTimes();
  const [removing, setRemoving] = useState<RosterShift>();
  const assign = useShiftWrite('POST /shifts/slots/:id/assign');
  const restore = useShiftWrite('POST /shifts/roster/restore');
  const { shifts = [], leave, skipped } = days.find((day) => day.date === date) ?? {};
  const open = gaps.filter(
    (slot) => slot.date === date && !shifts.some(({ slotId }) => slotId === slot.id),
  );

  function assignTo(id: string) {
    assign.mutate(
      { params: { id }, body: { userIds: [person.id] } },
      {
        onSuccess: ({ failed: [failure] }) => (failure ? toast.error(failure.message) : onClose()),
      },
    );
  }

  if (removing) {
    return (
      <RemoveSheet
        person={person}
        shift={{ ...removing, date }}
        registrationId={removing.registrationId}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet open title={person.fullName} onClose={onClose}>
      <Group title={formatDate(date, 'long')}>
        {shifts.map((shift) => (
          <Row
            key={shift.startsAt}
            title={shift.name}
            subtitle={dotted(timesOf(shift), !shift.slotId && t('shifts.roster.fromPattern'))}
            control={
              shift.status === 'pending' && shift.registrationId ? (
                <DecideButtons registrationId={shift.registrationId} />
              ) : (
                <Button
                  small
                  variant="quiet"
                  label={t('shifts.place.change')}
                  onPress={() => setRemoving(shift)}
                />
              )
            }
          />
        ))}
        {leave && <Row title={t(`shifts.onLeave.${leave}`)} />}
        {skipped && (
          <Row
            title={t('shifts.roster.takenOff')}
            control={
              <Button
                small
                variant="quiet"
                label={t('shifts.roster.restore')}
                busy={restore.isPending}
                onPress={() => restore.mutate({ body: { userId: person.id, date } })}
              />
            }
          />
        )}
        {shifts.length === 0 && !leave && !skipped && <Row title={t('shifts.dayOff')} />}
      </Group>
      <Group
        title={t('shifts.roster.gaps')}
        footer={open.length === 0 ? t('shifts.roster.noGaps') : undefined}
      >
        {open.map((slot) => (
          <Row
            key={slot.id}
            title={slot.name}
            subtitle={dotted(
              timesOf(slot),
              slot.siteName,
              t('shifts.calendar.placesLeft', { count: slot.capacity - slot.approvedCount }),
            )}
            control={
              <Button
                small
                label={t('shifts.roster.assign')}
                disabled={assign.isPending}
                onPress={() => assignTo(slot.id)}
              />
            }
          />
        ))}
      </Group>
    </Sheet>
  );
}
