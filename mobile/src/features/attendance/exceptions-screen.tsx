import {
  MAX_CLEARED_AT_ONCE,
  MOCK_BLOCKED,
  type AttendanceException,
} from '@allone/domain/attendance';
import { xor } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { Requires } from '@/features/accounts';
import { nameOf } from '@/features/staff';
import { useApiList } from '@/platform/query';
import { useCan } from '@/platform/session';
import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { useClearExceptions } from './exceptions/use-clear-exceptions';
import { flagMark, Marks } from './marks';
import { openDay } from './open-day';

export function ExceptionsScreen() {
  return (
    <Requires ability="overseeCompany">
      <Exceptions />
    </Requires>
  );
}

function Exceptions() {
  const list = useApiList('GET /attendance/exceptions');
  const mayClear = useCan('administer');
  const [picked, setPicked] = useState<string[]>([]);
  const { clear, busy } = useClearExceptions(setPicked);
  const all = list.data ?? [];
  const chosen = all.filter(({ id }) => picked.includes(id)).slice(0, MAX_CLEARED_AT_ONCE);
  const endable = chosen.filter(({ shiftEndsAt }) => shiftEndsAt);
  const idsOf = (items: AttendanceException[]) => items.map(({ id }) => id);
  const selectAll = {
    label: t(chosen.length > 0 ? 'common.none' : 'attendance.exceptions.all'),
    onPress: () => setPicked(chosen.length > 0 ? [] : idsOf(all)),
  };

  const footer = chosen.length > 0 && (
    <>
      {endable.length > 0 && (
        <Button
          label={t('attendance.exceptions.shift_end.action', { count: endable.length })}
          disabled={busy}
          onPress={() => clear(idsOf(endable), 'shift_end')}
        />
      )}
      <Button
        variant={endable.length > 0 ? 'quiet' : 'brand'}
        label={t('attendance.exceptions.as_is.action', { count: chosen.length })}
        busy={busy}
        onPress={() => clear(idsOf(chosen), 'as_is')}
      />
    </>
  );

  return (
    <Screen
      title={t('attendance.exceptions.title')}
      back="/more"
      actions={mayClear && all.length > 0 ? [selectAll] : []}
      scroll={false}
      footer={footer}
    >
      <Loaded query={list}>
        {(items) => (
          <List
            items={items}
            keyOf={({ id }) => id}
            renderItem={(item) => (
              <ExceptionRow
                item={item}
                checked={picked.includes(item.id)}
                onToggle={mayClear ? () => setPicked(xor(picked, [item.id])) : undefined}
              />
            )}
            paging={list}
            onRefresh={list.refetch}
            rowHeight={86}
            empty={
              <EmptyState
                icon={ShieldCheck}
                title={t('attendance.exceptions.empty')}
                message={t('attendance.exceptions.emptyHelp')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

interface ExceptionRowProps {
  item: AttendanceException;
  checked: boolean;
  onToggle?: () => void;
}

function ExceptionRow({ item, checked, onToggle }: ExceptionRowProps) {
  const { time } = useCompanyTime();
  const { person, date, checkInAt, checkOutAt, flags } = item;
  const span = flags.includes(MOCK_BLOCKED)
    ? t('attendance.exceptions.firstAttempt', { time: time(checkInAt) })
    : t('attendance.span', { from: time(checkInAt), to: checkOutAt ? time(checkOutAt) : '?' });
  const open = () => openDay(person.id, date);
  const label = t('attendance.exceptions.openDay', { name: person.fullName });
  const selectable = onToggle && {
    checked,
    onPress: onToggle,
    control: (
      <IconButton icon={ChevronRight} size={20} color="secondary" label={label} onPress={open} />
    ),
  };

  return (
    <Row
      title={nameOf(person)}
      subtitle={`${formatDate(date, 'weekday')} · ${span}`}
      onPress={open}
      {...selectable}
    >
      <Marks marks={flags.map(flagMark)} />
    </Row>
  );
}
