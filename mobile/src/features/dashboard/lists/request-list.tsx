import { router } from 'expo-router';

import { PersonRow } from '@/features/staff';
import { useApiList } from '@/platform/query';
import { useCan } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';

import { FigureList, PAGE } from './figure-list';

/** Leadership sees who waits and since when. Only HR's inbox says what for. */
export function RequestList() {
  const query = useApiList('GET /dashboard/lists/requests', { query: PAGE });
  const decides = useCan('administer');
  const { date } = useCompanyTime();
  return (
    <FigureList
      query={query}
      keyOf={({ id }) => id}
      empty={t('dashboard.noRequests')}
      renderItem={({ person, kindLabel, createdAt }) => (
        <PersonRow
          person={person}
          subtitle={t('dashboard.waitingSince', {
            name: kindLabel,
            date: date(createdAt, 'short'),
          })}
          onPress={() => router.push(decides ? '/approvals' : `/people/${person.id}`)}
        />
      )}
    />
  );
}
