import type { PeopleCounts } from '@allone/domain/dashboard';

import { t } from '@/text';

import type { Share } from '../charts/series';

type Turnout = Pick<PeopleCounts, 'present' | 'late' | 'absent'>;

/** Those whose shift has begun, in the colours that every chart gives them. */
export function turnoutShares({ present, late, absent }: Turnout): Share[] {
  return [
    { label: t('dashboard.onTime'), color: 'brand', value: present - late },
    { label: t('dashboard.people.late'), color: 'warning', value: late },
    { label: t('dashboard.people.absent'), color: 'danger', value: absent },
  ];
}

/** Everyone who was expected or came. */
export function expectedShares(counts: PeopleCounts): Share[] {
  const notDue: Share = {
    label: t('dashboard.people.notDue'),
    color: 'fill',
    value: counts.notDue,
  };
  return [...turnoutShares(counts), notDue];
}
