import type { ChartEntry } from '@allone/domain/staff';
import { router, useLocalSearchParams } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useApiList, useApiQuery } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { XStack, YStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';

import { PersonRow } from '../person-row';
import { useHeadcounts } from '../use-headcounts';
import { useDescribeJob } from '../use-people';

/** From a card's edge to the middle of its avatar, where the lines run. */
const STEM = 33;

const hasTeam = (entry: ChartEntry) => entry.directReports > 0;
const focusOn = (personId?: string) => router.setParams({ personId });
const openPage = ({ id }: ChartEntry) => router.push(`/people/${id}`);

/** One person at a time: the line above them, and who reports to them. That fits any company. */
export function OrgChartScreen() {
  const { personId } = useLocalSearchParams<{ personId?: string }>();
  const { user } = useAccount();
  const reports = useApiList('GET /users/chart', { query: { managerId: personId } });
  const findMe = { label: t('staff.chart.findMe'), onPress: () => focusOn(user.id) };

  return (
    <Screen title={t('staff.chart.title')} back="/people" actions={[findMe]} scroll={false}>
      <Loaded query={reports}>
        {(items) => (
          <List
            key={personId}
            items={items}
            keyOf={(entry) => entry.id}
            header={<LineAbove personId={personId} />}
            renderItem={(entry, index) => (
              <Branch last={index === items.length - 1 && !reports.hasNextPage}>
                <EntryCard
                  entry={entry}
                  onPress={() => (hasTeam(entry) ? focusOn(entry.id) : openPage(entry))}
                />
              </Branch>
            )}
            paging={reports}
            onRefresh={reports.refetch}
            countText={items.some(hasTeam) ? t('staff.chart.help') : undefined}
            inset={false}
            rowHeight={72}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function LineAbove({ personId = '' }: { personId?: string }) {
  const { company } = useAccount();
  const line = useApiQuery(
    'GET /users/:id/managers',
    { params: { id: personId } },
    { enabled: !!personId },
  );
  const headcount = useHeadcounts().describe();

  return (
    <YStack paddingHorizontal="$md" paddingTop="$sm">
      <Card>
        <Row
          icon={Building2}
          tone="brand"
          title={company.name}
          subtitle={headcount}
          chevron={false}
          onPress={personId ? () => focusOn(undefined) : undefined}
        />
      </Card>
      {line.data?.items.map((entry) => (
        <YStack key={entry.id}>
          <YStack marginLeft={STEM} width={2} height={12} backgroundColor="$disabled" />
          <EntryCard
            entry={entry}
            focused={entry.id === personId}
            onPress={() => focusOn(entry.id)}
          />
        </YStack>
      ))}
    </YStack>
  );
}

function Branch({ last, children }: { last: boolean; children: ReactNode }) {
  return (
    <XStack paddingHorizontal="$md">
      <YStack marginLeft={STEM} width={16}>
        <YStack flex={1} borderLeftWidth={2} borderBottomWidth={2} borderColor="$disabled" />
        <YStack flex={1} borderLeftWidth={last ? 0 : 2} borderColor="$disabled" />
      </YStack>
      <YStack flex={1} paddingVertical="$xs">
        {children}
      </YStack>
    </XStack>
  );
}

function Card({ children }: { children: ReactNode }) {
  return (
    <YStack borderRadius="$md" overflow="hidden">
      {children}
    </YStack>
  );
}

function EntryCard({
  entry,
  focused,
  onPress,
}: {
  entry: ChartEntry;
  focused?: boolean;
  onPress: () => void;
}) {
  const job = useDescribeJob()(entry);
  const count = entry.directReports;
  const row = { person: entry, subtitle: job, chevron: false };

  return (
    <Card>
      {focused ? (
        <PersonRow
          {...row}
          selected
          control={
            <Button
              small
              variant="quiet"
              label={t('staff.chart.open')}
              onPress={() => openPage(entry)}
            />
          }
        />
      ) : (
        <PersonRow
          {...row}
          label={[entry.fullName, job, t('staff.chart.reports', { count })].join(', ')}
          trailing={count > 0 && <Tag icon={Users} label={String(count)} />}
          onPress={onPress}
        />
      )}
    </Card>
  );
}
