import { addDays } from '@allone/domain/calendar';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { useApiList } from '@/platform/query';
import { useCan } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { YStack } from '@/ui/stack';

import { LeaveRow } from './leave/leave-row';
import { LeaveSheet } from './leave/leave-sheet';

export function LeaveScreen() {
  const leave = useApiList('GET /shifts/leave');
  const { today } = useCompanyTime();
  const [requesting, setRequesting] = useState(false);

  return (
    <Screen
      title={t('shifts.leave.title')}
      back="/more"
      scroll={false}
      footer={<Button label={t('shifts.leave.request')} onPress={() => setRequesting(true)} />}
    >
      <Loaded query={leave}>
        {(items) => (
          <List
            items={items}
            keyOf={({ id }) => id}
            renderItem={(request) => <LeaveRow isOwn leave={request} />}
            header={<Links />}
            empty={
              <EmptyState
                icon={TreePalm}
                title={t('shifts.leave.empty')}
                message={t('shifts.leave.emptyHelp')}
              />
            }
            paging={leave}
            onRefresh={leave.refetch}
            rowHeight={88}
          />
        )}
      </Loaded>
      {requesting && <LeaveSheet date={addDays(today, 1)} onClose={() => setRequesting(false)} />}
    </Screen>
  );
}

function Links() {
  const leads = useCan('leadTeam');
  return (
    <YStack paddingBottom="$sm">
      <Group inset={68}>
        {leads && (
          <Row
            icon={Users}
            tone="info"
            title={t('shifts.leave.team')}
            onPress={() => router.push('/shifts/leave/team')}
          />
        )}
        <Row
          icon={CalendarOff}
          tone="info"
          title={t('shifts.holidays.title')}
          onPress={() => router.push('/shifts/holidays')}
        />
      </Group>
    </YStack>
  );
}
