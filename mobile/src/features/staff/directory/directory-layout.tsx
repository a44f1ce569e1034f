import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Building2 from 'lucide-react-native/icons/building-2';
import Network from 'lucide-react-native/icons/network';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { ChipBar } from '@/ui/chip';
import { FilterChip } from '@/ui/filter-chip';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchBar } from '@/ui/search-bar';
import { SplitView } from '@/ui/split-view';

import { DepartmentSheet } from '../pickers/department-sheet';
import { useDepartments } from '../use-departments';
import { DirectoryList } from './directory-list';

export function DirectoryLayout() {
  return (
    <SplitView
      href="/people"
      list={<Directory />}
      prompt={t('staff.directory.choose')}
      icon={BookUser}
    />
  );
}

function Directory() {
  const { user } = useAccount();
  const { nameOf } = useDepartments();
  const [search, setSearch] = useState('');
  const [departmentId, setDepartmentId] = useState<string>();
  const [choosing, setChoosing] = useState(false);

  const toolbar = (
    <>
      <SearchBar value={search} onChange={setSearch} placeholder={t('staff.search')} />
      {departmentId && (
        <ChipBar>
          <FilterChip
            label={t('staff.fields.department')}
            value={nameOf(departmentId)}
            onOpen={() => setChoosing(true)}
            onClear={() => setDepartmentId(undefined)}
          />
        </ChipBar>
      )}
    </>
  );
  const shortcuts = (
    <Group inset={68}>
      <Row
        icon={Building2}
        tone="info"
        title={t('staff.departments.title')}
        onPress={() => setChoosing(true)}
      />
      <Row
        icon={Users}
        tone="brand"
        title={t('staff.directory.myDepartment')}
        onPress={() => setDepartmentId(user.departmentId)}
      />
      <Row
        icon={Network}
        tone="warning"
        title={t('staff.chart.title')}
        onPress={() => router.push('/org-chart')}
      />
    </Group>
  );

  return (
    <Screen title={t('staff.directory.title')} back="/more" toolbar={toolbar} scroll={false}>
      <DirectoryList
        key={departmentId}
        search={search}
        departmentId={departmentId}
        header={search || departmentId ? undefined : shortcuts}
      />
      <DepartmentSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        onSelect={setDepartmentId}
      />
    </Screen>
  );
}
