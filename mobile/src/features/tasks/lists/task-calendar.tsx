import { addMonths, monthOf } from '@allone/domain/calendar';
import type { DueDay, TaskFilter } from '@allone/domain/tasks';
import { router } from 'expo-router';
import { useState } from 'react';

import { useApiQuery } from '@/platform/query';
import { formatDate, formatMonth, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { MonthGrid } from '@/ui/month-grid';
import { PeriodStepper } from '@/ui/period-stepper';
import { YStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { TaskList } from './task-list';

export function TaskCalendar({ filter }: { filter: TaskFilter }) {
  const { today } = useCompanyTime();
  const [day, setDay] = useState(today);
  const month = monthOf(day);
  const query = { ...filter, month };
  const days = useApiQuery('GET /tasks/calendar', { query }, { persist: !filter.q });
  const dueOn = (date: string) => days.data?.items.find((due) => due.date === date);

  function step(months: number) {
    const next = addMonths(month, months);
    setDay(next === monthOf(today) ? today : `${next}-01`);
  }

  const header = (
    <YStack>
      <PeriodStepper
        label={formatMonth(month)}
        onPrevious={() => step(-1)}
        onNext={() => step(1)}
      />
      <MonthGrid
        month={month}
        today={today}
        selected={day}
        onSelect={setDay}
        renderDay={(date) => <DueCount due={dueOn(date)} isPast={date < today} />}
        describeDay={(date) => describe(dueOn(date))}
      />
      <Text
        role="heading"
        aria-level={2}
        variant="detail"
        tone="secondary"
        padding="$lg"
        paddingBottom="$sm"
      >
        {formatDate(day, 'long')}
      </Text>
    </YStack>
  );
  const add = { label: t('tasks.new'), onPress: () => router.push(`/tasks/new?dueDate=${day}`) };
  return (
    <TaskList
      filter={{ ...filter, dueDate: day }}
      header={header}
      empty={<EmptyState message={t('tasks.calendar.empty')} action={add} />}
    />
  );
}

function DueCount({ due, isPast }: { due?: DueDay; isPast: boolean }) {
  const calm = isPast ? 'neutral' : 'info';
  return due && <Tag label={String(due.count)} tone={due.overdue > 0 ? 'danger' : calm} />;
}

function describe(day?: DueDay) {
  if (!day) return undefined;
  const due = t('tasks.calendar.due', { count: day.count });
  return day.overdue > 0 ? t('tasks.calendar.dueAndOverdue', { due, overdue: day.overdue }) : due;
}
