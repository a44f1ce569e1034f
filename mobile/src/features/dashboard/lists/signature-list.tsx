import type { DashboardFilter } from '@allone/domain/dashboard';
import { router } from 'expo-router';

import { nameOf, PersonAvatar } from '@/features/staff';
import { useApiList } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Row } from '@/ui/row';

import { FigureList, PAGE } from './figure-list';

export function SignatureList({ filter }: { filter: DashboardFilter }) {
  const query = useApiList('GET /dashboard/lists/signatures', { query: { ...filter, ...PAGE } });
  const { date } = useCompanyTime();
  return (
    <FigureList
      query={query}
      keyOf={({ id }) => id}
      empty={t('dashboard.noSignatures')}
      renderItem={({ documentId, title, signer, askedAt }) => (
        <Row
          leading={<PersonAvatar person={signer} />}
          title={title}
          subtitle={t('dashboard.waitingSince', {
            name: nameOf(signer),
            date: date(askedAt, 'short'),
          })}
          onPress={() => router.push(`/documents/${documentId}`)}
        />
      )}
    />
  );
}
