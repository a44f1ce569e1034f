import { datesIn, type DateRange } from '@allone/domain/calendar';
import type { RosterRow, ShiftSlot } from '@allone/domain/shifts';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { formatDate, formatDuration, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import type { Paging } from '@/ui/list';
import { Pressable } from '@/ui/pressable';
import { YStack } from '@/ui/stack';
import { Table, type TableColumn } from '@/ui/table';
import { Text } from '@/ui/text';

import { useShiftTimes } from '../wording';

const GAPS = 'gaps';
const GAPS_SHOWN = 3;

type Line = RosterRow | typeof GAPS;

interface RosterTableProps {
  range: DateRange;
  rows: RosterRow[];
  gaps: ShiftSlot[];
  paging: Paging;
  onOpen: (row: RosterRow, date: string) => void;
}

/** People by days, under a line of the slots that still have places. */
export function RosterTable({ range, rows, gaps, paging, onOpen }: RosterTableProps) {
  const { today } = useCompanyTime();
  const columns: TableColumn<Line>[] = [
    {
      key: 'person',
      title: t('shifts.roster.person'),
      width: 140,
      pinned: true,
      render: (line) => (line === GAPS ? t('shifts.roster.gaps') : line.person.fullName),
    },
    {
      key: 'hours',
      title: t('shifts.roster.hours'),
      width: 84,
      render: (line) => (line === GAPS || line.minutes === 0 ? '' : formatDuration(line.minutes)),
    },
    ...datesIn(range).map((date) => ({
      key: date,
      title: formatDate(date, 'weekday'),
      width: 112,
      align: 'center' as const,
      current: date === today,
      render: (line: Line) =>
        line === GAPS ? (
          <GapCell date={date} gaps={gaps.filter((slot) => slot.date === date)} />
        ) : (
          <DayCell row={line} date={date} onPress={() => onOpen(line, date)} />
        ),
    })),
  ];

  return (
    <Table<Line>
      label={t('shifts.roster.title')}
      rows={gaps.length > 0 && rows.length > 0 ? [GAPS, ...rows] : rows}
      keyOf={(line) => (line === GAPS ? GAPS : line.person.id)}
      columns={columns}
      paging={paging}
      empty={
        <EmptyState
          icon={Users}
          title={t('shifts.roster.empty')}
          message={t('shifts.roster.emptyHelp')}
        />
      }
    />
  );
}

const cellLayout = {
  flex: 1,
  gap: 2,
  minHeight: 44,
  justifyContent: 'center',
  marginHorizontal: -8,
  marginVertical: -6,
} as const;

function Mark({ label, tone }: { label: string; tone: 'brand' | 'warning' | 'info' | 'danger' }) {
  return (
    <Text
      variant="caption"
      tone={tone}
      backgroundColor={`$${tone}Soft`}
      borderRadius="$xs"
      paddingVertical={6}
      paddingHorizontal="$xs"
      textAlign="center"
    >
      {label}
    </Text>
  );
}

function DayCell({ row, date, onPress }: { row: RosterRow; date: string; onPress: () => void }) {
  const timesOf = useShiftTimes();
  const { shifts = [], leave, skipped } = row.days.find((day) => day.date === date) ?? {};
  const marks = [
    ...shifts.map((shift) =>
      shift.status === 'pending'
        ? {
            label: t('shifts.roster.pendingShift', { times: timesOf(shift) }),
            tone: 'warning' as const,
          }
        : { label: timesOf(shift), tone: 'brand' as const },
    ),
    ...(leave ? [{ label: t(`shifts.onLeave.${leave}`), tone: 'info' as const }] : []),
    ...(skipped ? [{ label: t('shifts.roster.takenOff'), tone: 'danger' as const }] : []),
  ];
  const held = marks.map(({ label }) => label).join(', ') || t('shifts.dayOff');

  return (
    <Pressable
      {...cellLayout}
      label={`${row.person.fullName}, ${formatDate(date, 'weekday')}: ${held}`}
      disabled={!row.canArrange}
      onPress={onPress}
    >
      {marks.map((mark) => (
        <Mark key={mark.label} {...mark} />
      ))}
    </Pressable>
  );
}

function GapCell({ date, gaps }: { date: string; gaps: ShiftSlot[] }) {
  const target = { minHeight: 44, justifyContent: 'center' } as const;
  return (
    <YStack {...cellLayout} gap={0}>
      {gaps.slice(0, GAPS_SHOWN).map(({ id, name, approvedCount: taken, capacity }) => (
        <Pressable key={id} {...target} onPress={() => router.push(`/shifts/slots/${id}`)}>
          <Mark tone="danger" label={t('shifts.roster.gap', { name, taken, capacity })} />
        </Pressable>
      ))}
      {gaps.length > GAPS_SHOWN && (
        <Pressable {...target} onPress={() => router.push(`/shifts?date=${date}`)}>
          <Mark tone="info" label={t('shifts.more', { count: gaps.length - GAPS_SHOWN })} />
        </Pressable>
      )}
    </YStack>
  );
}
