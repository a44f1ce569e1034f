import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Loaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { chooseAction } from '@/ui/overlay/ask';
import { Screen } from '@/ui/screen';
import { SearchBar } from '@/ui/search-bar';
import { YStack } from '@/ui/stack';
import { useIsWide } from '@/ui/use-is-wide';

import { downloadTable } from '../download-table';
import { useHeadcounts } from '../use-headcounts';
import { usePeople } from '../use-people';
import { queryOf, UserFilters, type UserFilter } from './user-filters';
import { UserList, UserTable } from './user-list';

/** Up to this many people, a company is taken to be just starting. */
const FEW_PEOPLE = 3;

export function UsersScreen() {
  const { departmentId } = useLocalSearchParams<{ departmentId?: string }>();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<UserFilter>({ departmentId, standing: 'active' });
  const people = usePeople(queryOf(filter), search);
  const isStarting = (useHeadcounts().countIn() ?? Infinity) <= FEW_PEOPLE;
  const { today } = useCompanyTime();
  const Users = useIsWide() ? UserTable : UserList;

  async function showMore() {
    const choice = await chooseAction({
      actions: [
        { value: '/users/import', label: t('staff.import.title') },
        { value: 'xlsx', label: t('staff.users.exportXlsx') },
        { value: 'csv', label: t('staff.users.exportCsv') },
        { value: '/users/slips', label: t('staff.slips.title') },
      ],
    });
    if (choice === 'xlsx' || choice === 'csv')
      await downloadTable('GET /users/export', `staff-${today}`, choice);
    else if (choice) router.push(choice);
  }

  const toolbar = (
    <>
      {isStarting && (
        <YStack paddingBottom="$sm">
          <NoticeBar
            flush
            message={t('staff.users.start')}
            action={{ label: t('staff.users.import'), onPress: () => router.push('/users/import') }}
          />
        </YStack>
      )}
      <SearchBar value={search} onChange={setSearch} placeholder={t('staff.users.search')} />
      <UserFilters filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen
      title={t('staff.users.title')}
      back="/more"
      actions={[
        { label: t('staff.users.more'), icon: Ellipsis, onPress: () => void showMore() },
        { label: t('staff.users.add'), icon: Plus, onPress: () => router.push('/users/new') },
      ]}
      toolbar={toolbar}
      width="full"
      scroll={false}
    >
      <Loaded query={people}>
        {(users) => <Users key={JSON.stringify([filter, search])} users={users} query={people} />}
      </Loaded>
    </Screen>
  );
}
