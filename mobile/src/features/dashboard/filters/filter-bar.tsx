import { useState } from 'react';

import { useDepartments } from '@/features/staff';
import { t } from '@/text';
import { Chip, ChipBar } from '@/ui/chip';
import { OptionSheet, type Option } from '@/ui/overlay/option-sheet';

import { useSiteNames } from '../use-site-names';
import type { DashboardView } from '../use-view';
import { DateChip } from './date-chip';

export function FilterBar({ view: { filter, setFilter } }: { view: DashboardView }) {
  const sites = useSiteNames();
  const departments = useDepartments();
  return (
    <ChipBar>
      <DateChip value={filter.date} onChange={(date) => setFilter({ date })} />
      <ChoiceChip
        title={t('dashboard.site')}
        allLabel={t('dashboard.allSites')}
        options={sites.options}
        value={filter.siteId}
        onChange={(siteId) => setFilter({ siteId })}
      />
      <ChoiceChip
        title={t('dashboard.department')}
        allLabel={t('dashboard.allDepartments')}
        options={departments.options}
        value={filter.departmentId}
        onChange={(departmentId) => setFilter({ departmentId })}
      />
    </ChipBar>
  );
}

interface ChoiceChipProps {
  title: string;
  allLabel: string;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function ChoiceChip({ title, allLabel, options, value = '', onChange }: ChoiceChipProps) {
  const [open, setOpen] = useState(false);
  const choices = [{ value: '', label: allLabel }, ...options];
  const label = choices.find((choice) => choice.value === value)?.label ?? title;
  return (
    <>
      <Chip menu label={label} selected={value !== ''} onPress={() => setOpen(true)} />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={title}
        options={choices}
        value={value}
        onSelect={(chosen) => onChange(chosen || undefined)}
      />
    </>
  );
}
