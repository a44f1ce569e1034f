import { useDepartments } from '@/features/staff';
import { t } from '@/text';
import { ChipBar } from '@/ui/chip';
import { ChoiceChip } from '@/ui/choice-chip';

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
