import { sumBy } from 'es-toolkit';
import Inbox from 'lucide-react-native/icons/inbox';

import type { Place } from '@/features/shell';
import { useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { t } from '@/text';

export function useApprovalPlaces(): Place[] {
  const counts = useApiQuery(
    'GET /approvals/counts',
    { query: { reach: 'mine' } },
    { enabled: useCan('leadTeam') },
  );
  return [
    {
      section: 'work',
      href: '/approvals',
      label: t('approvals.title'),
      icon: Inbox,
      ability: 'leadTeam',
      inRail: true,
      badge: sumBy(counts.data?.items ?? [], ({ count }) => count),
    },
  ];
}
