import { addMonths, monthOf } from '@allone/domain/calendar';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Requires } from '@/features/accounts';
import { useDepartments } from '@/features/staff';
import { useApiList, useApiQuery } from '@/platform/query';
import { formatMonth, linkedDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { ChipBar } from '@/ui/chip';
import { ChoiceChip } from '@/ui/choice-chip';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { MonthGrid } from '@/ui/month-grid';
import { PeriodStepper } from '@/ui/period-stepper';
import { Screen } from '@/ui/screen';
import { XStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';

import { DayHeading } from './calendar/day-heading';
import { LeaveRow } from './leave/leave-row';
import { LeaveSheet } from './leave/leave-sheet';

export function TeamLeaveScreen() {
  return (
    <Requires ability="leadTeam">
      <TeamLeave />
    </Requires>
  );
}

function TeamLeave() {
  const { today } = useCompanyTime();
  const link = useLocalSearchParams<{ date?: string }>();
  const [date, setDate] = useState(linkedDate(link.date) ?? today);
  const [departmentId, setDepartmentId] = useState<string>();
  const [recording, setRecording] = useState(false);
  const away = useApiList('GET /shifts/leave/team', { query: { date, departmentId } });
  const departments = useDepartments().options;
  const month = monthOf(date);
  const step = (months: number) => setDate(`${addMonths(month, months)}-01`);

  return (
    <Screen
      title={t('shifts.leave.team')}
      back="/shifts/leave"
      scroll={false}
      actions={[{ label: t('shifts.leave.record'), icon: Plus, onPress: () => setRecording(true) }]}
      toolbar={
        <PeriodStepper
          label={formatMonth(month)}
          onPrevious={() => step(-1)}
          onNext={() => step(1)}
        />
      }
    >
      <List
        items={away.data ?? []}
        keyOf={({ id }) => id}
        renderItem={(leave) => <LeaveRow leave={leave} />}
        header={
          <>
            <ChipBar>
              <ChoiceChip
                title={t('shifts.department')}
                allLabel={t('shifts.allDepartments')}
                options={departments}
                value={departmentId}
                onChange={setDepartmentId}
              />
            </ChipBar>
            <AwayGrid date={date} departmentId={departmentId} onSelect={setDate} />
            <DayHeading date={date} />
          </>
        }
        empty={
          <Loaded query={away}>
            {() => <EmptyState message={t('shifts.leave.nobodyAway')} />}
          </Loaded>
        }
        paging={away}
        inset={68}
      />
      {recording && <LeaveSheet forTeam date={date} onClose={() => setRecording(false)} />}
    </Screen>
  );
}

interface AwayGridProps {
  date: string;
  departmentId: string | undefined;
  onSelect: (date: string) => void;
}

function AwayGrid({ date, departmentId, onSelect }: AwayGridProps) {
  const { today } = useCompanyTime();
  const month = monthOf(date);
  const days = useApiQuery('GET /shifts/leave/calendar', { query: { month, departmentId } }).data
    ?.items;
  const countsOn = (day: string) =>
    days?.find((one) => one.date === day) ?? { approved: 0, pending: 0 };

  return (
    <MonthGrid
      month={month}
      today={today}
      selected={date}
      onSelect={onSelect}
      describeDay={(day) => {
        const { approved, pending } = countsOn(day);
        return dotted(
          approved > 0 && t('shifts.leave.away', { count: approved }),
          pending > 0 && t('shifts.leave.waiting', { count: pending }),
        );
      }}
      renderDay={(day) => {
        const { approved, pending } = countsOn(day);
        return (
          <XStack gap={2} flexWrap="wrap" justifyContent="center">
            {approved > 0 && <Tag tone="brand" label={String(approved)} />}
            {pending > 0 && <Tag tone="warning" label={`${pending}?`} />}
          </XStack>
        );
      }}
    />
  );
}
