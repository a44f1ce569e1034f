import type { User } from '@allone/domain/staff';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Network from 'lucide-react-native/icons/network';
import Phone from 'lucide-react-native/icons/phone';
import UserCog from 'lucide-react-native/icons/user-cog';

import { useApiQuery } from '@/platform/query';
import { useAccount, useCan } from '@/platform/session';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { PersonCard } from '../person-card';
import { PersonRow } from '../person-row';
import { useDepartments } from '../use-departments';

export function PersonScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useApiQuery('GET /users/:id', { params: { id } });
  return (
    <Screen
      title={person.data?.fullName ?? t('staff.person.title')}
      back="/people"
      onRefresh={person.refetch}
    >
      <Loaded query={person}>{(user) => <PersonPage person={user} />}</Loaded>
    </Screen>
  );
}

function PersonPage({ person }: { person: User }) {
  const { id, phone, email, managerId } = person;
  const isMe = useAccount().user.id === id;
  const administers = useCan('administer');
  const department = useDepartments().nameOf(person.departmentId);
  const active = person.status === 'active';

  return (
    <>
      <Group>
        <PersonCard person={person} details={[person.jobTitle, department]} />
      </Group>
      {active && (
        <Group padded>
          {isMe ? (
            <Button
              variant="quiet"
              label={t('staff.person.editProfile')}
              onPress={() => router.push('/profile')}
            />
          ) : (
            <Button
              icon={MessageCircle}
              label={t('staff.person.message')}
              onPress={() => router.push(`/chat/with/${id}`)}
            />
          )}
        </Group>
      )}
      {phone || email ? (
        <Group inset={68}>
          {phone && (
            <Row
              icon={Phone}
              tone="brand"
              title={phone}
              subtitle={t('staff.person.call')}
              onPress={() => openElsewhere(`tel:${dialled(phone)}`)}
            />
          )}
          {email && (
            <Row
              icon={Mail}
              tone="info"
              title={email}
              subtitle={t('staff.person.write')}
              onPress={() => openElsewhere(`mailto:${email}`)}
            />
          )}
        </Group>
      ) : null}
      {active && (
        <Group inset={68}>
          {managerId && <ManagerRow id={managerId} />}
          <Row
            icon={Network}
            tone="warning"
            title={t('staff.person.inChart')}
            onPress={() => router.push({ pathname: '/org-chart', params: { personId: id } })}
          />
        </Group>
      )}
      {administers && (
        <Group>
          <Row
            icon={UserCog}
            tone="neutral"
            title={t('staff.person.manage')}
            onPress={() => router.push(`/users/${id}`)}
          />
        </Group>
      )}
    </>
  );
}

function ManagerRow({ id }: { id: string }) {
  const { data: manager } = useApiQuery('GET /users/:id', { params: { id } });
  if (!manager) return <Row title={t('staff.fields.manager')} value={t('common.loading')} />;
  return (
    <PersonRow
      person={manager}
      subtitle={t('staff.fields.manager')}
      onPress={() => router.push(`/people/${id}`)}
    />
  );
}

/** The digits of the first number, without an extension or the (0) that is not dialled. */
function dialled(phone: string) {
  const [first = ''] = /\+?[\s(]*\d[\d\s().-]*/.exec(phone.replace('(0)', '')) ?? [];
  return first.replace(/[^\d+]/g, '');
}

function openElsewhere(url: string) {
  openURL(url).catch(() => toast.error(t('staff.person.noApp')));
}
