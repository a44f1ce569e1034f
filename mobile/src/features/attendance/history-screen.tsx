import type { AttendanceRecord } from '@allone/domain/attendance';
import { addMonths, monthOf, type CalendarMonth } from '@allone/domain/calendar';
import { sumBy, uniqBy } from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import { useApiQuery } from '@/platform/query';
import { formatDuration, formatMonth, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { PeriodStepper } from '@/ui/period-stepper';
import { Screen } from '@/ui/screen';
import { StatGrid, StatTile } from '@/ui/stat-tile';

import { RecordRow } from './record-row';

export function HistoryScreen() {
  const thisMonth = monthOf(useCompanyTime().today);
  const [month, setMonth] = useState(thisMonth);
  const records = useApiQuery('GET /attendance/records', { query: { month } });

  return (
    <Screen
      title={t('attendance.title')}
      onRefresh={records.refetch}
      toolbar={
        <PeriodStepper
          label={formatMonth(month)}
          onPrevious={() => setMonth(addMonths(month, -1))}
          onNext={month < thisMonth ? () => setMonth(addMonths(month, 1)) : undefined}
        />
      }
    >
      <Loaded query={records}>{({ items }) => <Month month={month} records={items} />}</Loaded>
    </Screen>
  );
}

function Month({ month, records }: { month: CalendarMonth; records: AttendanceRecord[] }) {
  if (records.length === 0) {
    const title = t('attendance.emptyMonth', { month: formatMonth(month) });
    return (
      <EmptyState icon={CalendarCheck} title={title} message={t('attendance.emptyMonthHelp')} />
    );
  }

  const minutes = sumBy(records, (record) => record.minutesWorked ?? 0);
  const newestFirst = [...records].reverse();
  return (
    <>
      <Group>
        <StatGrid minTileWidth={150}>
          <StatTile label={t('attendance.daysWorked')} value={countDays(records)} />
          <StatTile
            label={t('attendance.daysLate')}
            value={countDays(records.filter((record) => record.late))}
          />
          <StatTile label={t('attendance.hoursWorked')} value={formatDuration(minutes)} />
        </StatGrid>
      </Group>
      <Group>
        {newestFirst.map((record) => (
          <RecordRow key={record.id} record={record} />
        ))}
      </Group>
    </>
  );
}

function countDays(records: AttendanceRecord[]) {
  return uniqBy(records, (record) => record.date).length;
}
