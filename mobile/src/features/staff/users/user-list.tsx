import type { User } from '@allone/domain/staff';
import { router } from 'expo-router';

import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { XStack } from '@/ui/stack';
import { Table, type TableColumn } from '@/ui/table';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { PersonAvatar } from '../person-row';
import { useDepartments } from '../use-departments';
import { useDescribeJob, type usePeople } from '../use-people';

interface UsersProps {
  users: User[];
  query: ReturnType<typeof usePeople>;
}

const open = ({ id }: User) => router.push(`/users/${id}`);
const nobody = () => (
  <EmptyState title={t('staff.users.empty')} message={t('staff.users.emptyHelp')} />
);

export function UserList({ users, query }: UsersProps) {
  const describeJob = useDescribeJob();
  return (
    <List
      items={users}
      keyOf={(user) => user.id}
      renderItem={(user) => (
        <Row
          title={user.fullName}
          subtitle={`${user.employeeCode} · ${describeJob(user)}`}
          leading={<PersonAvatar person={user} />}
          onPress={() => open(user)}
        >
          <XStack flexWrap="wrap" gap="$xs" paddingVertical={2}>
            {user.role !== 'employee' && (
              <Tag tone="brand" label={t(`accounts.roles.${user.role}`)} />
            )}
            <Standing user={user} />
          </XStack>
        </Row>
      )}
      paging={query}
      onRefresh={query.refetch}
      countText={t('staff.people', { count: users.length })}
      inset={68}
      rowHeight={64}
      empty={nobody()}
    />
  );
}

export function UserTable({ users, query }: UsersProps) {
  const { nameOf } = useDepartments();
  const column = (
    key: 'fullName' | 'employeeCode' | 'email' | 'jobTitle' | 'department' | 'role' | 'status',
    width: number,
    render: TableColumn<User>['render'],
  ) => ({ key, title: t(`staff.fields.${key}`), width, render });

  return (
    <Table
      label={t('staff.users.title')}
      rows={users}
      keyOf={(user) => user.id}
      columns={[
        column('fullName', 210, (user) => (
          <>
            <PersonAvatar person={user} size={28} />
            <Text variant="detail" weight="medium" flexShrink={1}>
              {user.fullName}
            </Text>
          </>
        )),
        column('employeeCode', 120, (user) => user.employeeCode),
        column('jobTitle', 170, (user) => user.jobTitle),
        column('department', 130, (user) => nameOf(user.departmentId)),
        column('role', 100, (user) => t(`accounts.roles.${user.role}`)),
        column('email', 240, (user) => user.email),
        column('status', 160, (user) => <Standing user={user} always />),
      ]}
      onRowPress={open}
      paging={query}
      empty={nobody()}
    />
  );
}

/** What HR should know of an account. With nothing to know it shows nothing, unless `always`. */
function Standing({ user, always }: { user: User; always?: boolean }) {
  const { today } = useCompanyTime();
  const { startDate, lastDay } = user;
  if (user.status === 'disabled') {
    return (
      <Tag
        label={
          lastDay
            ? t('staff.users.leftOn', { date: formatDate(lastDay) })
            : t('staff.users.standings.left')
        }
      />
    );
  }
  if (lastDay)
    return <Tag tone="warning" label={t('staff.users.leavesOn', { date: formatDate(lastDay) })} />;
  if (startDate && startDate > today) {
    return <Tag tone="info" label={t('staff.users.startsOn', { date: formatDate(startDate) })} />;
  }
  if (user.mustChangePassword) return <Tag tone="info" label={t('staff.users.noPasswordYet')} />;
  return always && <Tag tone="brand" label={t('staff.users.standings.active')} />;
}
