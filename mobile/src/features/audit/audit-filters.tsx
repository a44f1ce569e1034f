import type { Person } from '@allone/domain/staff';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { PeopleSheet } from '@/features/staff';
import { useApiQuery } from '@/platform/query';
import { formatDate } from '@/platform/time';
import { t } from '@/text';
import { ChipBar } from '@/ui/chip';
import { FilterChip } from '@/ui/filter-chip';
import { DateField } from '@/ui/form/date-field';
import { Group } from '@/ui/group';
import { OptionSheet } from '@/ui/overlay/option-sheet';
import { Sheet } from '@/ui/overlay/sheet';

import { describeAction } from './wording';

interface Named {
  id: string;
  name: string;
}

interface Dates {
  from?: string;
  to?: string;
}

export interface AuditFilter extends Dates {
  action?: string;
  actor?: Named;
  subject?: Named;
}

const named = ({ id, fullName }: Person) => ({ id, name: fullName });

function describeDates(dates: Dates) {
  const [from, to] = [dates.from, dates.to].map((date) => date && formatDate(date));
  if (from && to) return t('audit.between', { from, to });
  return from ? t('audit.since', { from }) : to && t('audit.until', { to });
}

export function AuditFilters({
  filter,
  onChange,
}: {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}) {
  const [choosing, setChoosing] = useState<'action' | 'actor' | 'subject' | 'dates'>();
  const actions = useApiQuery('GET /audit/actions', {}, { staleTime: 0 }).data?.items ?? [];
  const set = (part: AuditFilter) => onChange({ ...filter, ...part });
  const sheet = (name: NonNullable<typeof choosing>) => ({
    open: choosing === name,
    title: t(`audit.${name}`),
    onClose: () => setChoosing(undefined),
  });
  const chip = (
    name: NonNullable<typeof choosing>,
    cleared: AuditFilter = { [name]: undefined },
  ) => ({
    label: t(`audit.${name}`),
    onOpen: () => setChoosing(name),
    onClear: () => set(cleared),
  });

  return (
    <>
      <ChipBar>
        <FilterChip {...chip('action')} value={filter.action && describeAction(filter.action)} />
        <FilterChip
          {...chip('actor')}
          value={filter.actor && `${t('audit.actor')} ${filter.actor.name}`}
        />
        <FilterChip
          {...chip('subject')}
          value={filter.subject && `${t('audit.subject')} ${filter.subject.name}`}
        />
        <FilterChip
          {...chip('dates', { from: undefined, to: undefined })}
          value={describeDates(filter)}
        />
      </ChipBar>
      <OptionSheet
        {...sheet('action')}
        options={actions.map((value) => ({ value, label: describeAction(value) }))}
        value={filter.action}
        onSelect={(action) => set({ action })}
      />
      <PeopleSheet
        {...sheet('actor')}
        withLeavers
        onSelect={(person) => set({ actor: named(person) })}
      />
      <PeopleSheet
        {...sheet('subject')}
        withLeavers
        onSelect={(person) => set({ subject: named(person) })}
      />
      {choosing === 'dates' && <DatesSheet {...sheet('dates')} onSelect={set} />}
    </>
  );
}

interface DatesSheetProps {
  title: string;
  onClose: () => void;
  onSelect: (dates: Dates) => void;
}

function DatesSheet({ onSelect, ...sheet }: DatesSheetProps) {
  const { control, handleSubmit, setError } = useForm<Dates>();
  const apply = handleSubmit(({ from, to }) => {
    if (from && to && to < from) return setError('to', { message: t('audit.endsBeforeStart') });
    sheet.onClose();
    onSelect({ from: from || undefined, to: to || undefined });
  });

  return (
    <Sheet {...sheet} open action={{ label: t('audit.apply'), onPress: () => void apply() }}>
      <Group>
        <DateField control={control} name="from" label={t('audit.from')} clearable />
        <DateField control={control} name="to" label={t('audit.to')} clearable />
      </Group>
    </Sheet>
  );
}
