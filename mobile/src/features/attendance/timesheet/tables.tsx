import type {
  DepartmentTotals,
  FigureName,
  Figures,
  TimesheetRow,
} from '@allone/domain/attendance';
import { monthOf, type DateRange } from '@allone/domain/calendar';
import { router } from 'expo-router';
import Sheet from 'lucide-react-native/icons/sheet';

import { nameOf } from '@/features/staff';
import { useApiList, useApiQuery } from '@/platform/query';
import { formatDate } from '@/platform/time';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { YStack } from '@/ui/stack';
import { Table, type TableColumn } from '@/ui/table';
import { Text } from '@/ui/text';

import { formatHours } from '../format-hours';

const durations = [
  'payable',
  'extraApproved',
  'extraUnapproved',
  'worked',
  'scheduled',
  'night',
  'holiday',
  'leave',
  'absent',
] as const satisfies FigureName[];
const counts = ['timesLate', 'timesEarly', 'unresolved'] as const satisfies FigureName[];

/** For long titles. All the columns together fit a laptop that is 1,280 wide. */
const widths: Partial<Record<FigureName, number>> = {
  extraApproved: 88,
  extraUnapproved: 88,
  scheduled: 96,
  unresolved: 100,
};

function figureColumn(
  name: (typeof durations | typeof counts)[number],
  format: (value: number) => string,
) {
  return {
    key: name,
    title: t(`attendance.figures.${name}`),
    width: widths[name] ?? 80,
    align: 'right',
    render: ({ figures }: { figures: Figures }) => (
      <Text
        variant="detail"
        fontVariant={['tabular-nums']}
        tone={figures[name] === 0 ? 'secondary' : name === 'unresolved' ? 'danger' : 'neutral'}
      >
        {figures[name] === 0 ? '–' : format(figures[name])}
      </Text>
    ),
  } as const;
}

const figureColumns = [
  ...durations.map((name) => figureColumn(name, formatHours)),
  ...counts.map((name) => figureColumn(name, String)),
];

const personColumns: TableColumn<TimesheetRow>[] = [
  {
    key: 'person',
    title: t('attendance.timesheet.person'),
    width: 170,
    pinned: true,
    render: (row) => <PersonCell {...row} />,
  },
  ...figureColumns,
];

const departmentColumns: TableColumn<DepartmentTotals>[] = [
  {
    key: 'name',
    title: t('attendance.timesheet.department'),
    width: 170,
    pinned: true,
    render: ({ name }) => name,
  },
  {
    key: 'people',
    title: t('attendance.timesheet.people'),
    width: 72,
    align: 'right',
    render: ({ people }) => people,
  },
  ...figureColumns,
];

const empty = (
  <EmptyState
    icon={Sheet}
    title={t('attendance.timesheet.empty')}
    message={t('attendance.timesheet.emptyHelp')}
  />
);

function PersonCell({ person, department, adjustments }: TimesheetRow) {
  const dates = adjustments.map(({ date }) => formatDate(date, 'short')).join(', ');
  return (
    <YStack flexShrink={1}>
      <Text variant="detail">{nameOf(person)}</Text>
      <Text variant="caption" tone="secondary">
        {department}
      </Text>
      {adjustments.length > 0 && (
        <Text variant="caption" tone="info">
          {t('attendance.timesheet.adjusts', { dates })}
        </Text>
      )}
    </YStack>
  );
}

export function PeopleTable(query: DateRange & { departmentId?: string }) {
  const sheet = useApiList('GET /attendance/timesheet', { query }, { staleTime: 0 });
  const open = ({ person }: TimesheetRow) =>
    router.push({
      pathname: '/attendance',
      params: { userId: person.id, month: monthOf(query.from) },
    });
  return (
    <Loaded query={sheet}>
      {(rows) => (
        <Table
          label={t('attendance.timesheet.title')}
          rows={rows}
          keyOf={({ person }) => person.id}
          columns={personColumns}
          onRowPress={open}
          paging={sheet}
          empty={empty}
        />
      )}
    </Loaded>
  );
}

export function DepartmentsTable({
  onOpen,
  ...query
}: DateRange & { onOpen: (id: string) => void }) {
  const totals = useApiQuery('GET /attendance/timesheet/departments', { query }, { staleTime: 0 });
  return (
    <Loaded query={totals}>
      {({ items }) => (
        <Table
          label={t('attendance.timesheet.title')}
          rows={items}
          keyOf={({ id }) => id}
          columns={departmentColumns}
          onRowPress={({ id }) => onOpen(id)}
          empty={empty}
        />
      )}
    </Loaded>
  );
}
