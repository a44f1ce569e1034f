import { weekOf } from '@allone/domain/calendar';
import type { Person } from '@allone/domain/staff';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { Requires } from '@/features/accounts';
import { PersonChip, useDepartments } from '@/features/staff';
import { useApiList } from '@/platform/query';
import { formatRange, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Chip, ChipBar } from '@/ui/chip';
import { ChoiceChip } from '@/ui/choice-chip';
import { AfterFirstFrame } from '@/ui/deferred';
import { Loaded } from '@/ui/loaded';
import { confirm } from '@/ui/overlay/ask';
import { toast } from '@/ui/overlay/toast';
import { PeriodStepper } from '@/ui/period-stepper';
import { Screen } from '@/ui/screen';
import { useIsWide } from '@/ui/use-is-wide';

import { FailuresSheet } from './parts/failures-sheet';
import { usePublishAction } from './parts/use-publish-action';
import { useShiftWrite } from './parts/use-shift-write';
import { DaySheet } from './roster/day-sheet';
import { periodOf, spans, type Span } from './roster/period';
import { RosterTable } from './roster/roster-table';
import { useGaps } from './roster/use-gaps';

export function RosterScreen() {
  return (
    <Requires ability="leadTeam">
      <Roster />
    </Requires>
  );
}

function Roster() {
  const [date, setDate] = useState(useCompanyTime().today);
  const [chosenSpan, setSpan] = useState<Span>();
  const [departmentId, setDepartmentId] = useState<string>();
  const [person, setPerson] = useState<Person>();
  const [cell, setCell] = useState<{ userId: string; date: string }>();
  const isWide = useIsWide();
  const span = chosenSpan ?? (isWide ? 'week' : 'day');
  const { from, to, label, before, after } = periodOf(span, date);

  const roster = useApiList('GET /shifts/roster', {
    query: { from, to, departmentId, userId: person?.id },
  });
  const gaps = useGaps({ from, to });
  const departments = useDepartments().options;
  const copy = useShiftWrite('POST /shifts/roster/copy');
  const openRow = roster.data?.find((row) => row.person.id === cell?.userId);

  async function askToCopy() {
    const confirmed = await confirm({
      title: t('shifts.roster.copyQuestion', { week: formatRange(weekOf(date), 'short') }),
      message: t('shifts.roster.copyHelp'),
      confirmLabel: t('shifts.roster.copyConfirm'),
    });
    if (!confirmed) return;
    copy.mutate(
      { body: { date, departmentId } },
      {
        onSuccess: ({ done, published }) =>
          toast.success(t('shifts.roster.copied', { done, published })),
      },
    );
  }

  const copyWeek = {
    label: t('shifts.roster.copy'),
    icon: isWide ? undefined : Copy,
    disabled: span === 'month' || copy.isPending,
    onPress: askToCopy,
  };
  const publish = usePublishAction();
  return (
    <Screen
      title={t('shifts.roster.title')}
      back="/more"
      width="full"
      scroll={false}
      actions={[copyWeek, ...publish]}
      toolbar={
        <AfterFirstFrame>
          <PeriodStepper
            label={label}
            onPrevious={() => setDate(before)}
            onNext={() => setDate(after)}
          />
          <ChipBar>
            {spans.map((one) => (
              <Chip
                key={one}
                label={t(`shifts.roster.${one}`)}
                selected={one === span}
                onPress={() => setSpan(one)}
              />
            ))}
            <ChoiceChip
              title={t('shifts.department')}
              allLabel={t('shifts.allDepartments')}
              options={departments}
              value={departmentId}
              onChange={setDepartmentId}
            />
            <PersonChip label={t('shifts.roster.person')} person={person} onChange={setPerson} />
          </ChipBar>
        </AfterFirstFrame>
      }
    >
      <Loaded query={roster}>
        {(rows) => (
          <RosterTable
            range={{ from, to }}
            rows={rows}
            gaps={gaps}
            paging={roster}
            onOpen={(row, day) => setCell({ userId: row.person.id, date: day })}
          />
        )}
      </Loaded>
      {cell && openRow && (
        <DaySheet row={openRow} date={cell.date} gaps={gaps} onClose={() => setCell(undefined)} />
      )}
      <FailuresSheet write={copy} />
    </Screen>
  );
}
