import type { Session } from '@allone/domain/accounts';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { useApiMutation, useApiQuery } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Tag } from '@/ui/tag';

const feedback = {
  stale: ['/sessions'],
  onSuccess: () => toast.success(t('accounts.devices.signedOut')),
  onError: showFailure,
};

function confirmSignOut(title: string) {
  const message = t('accounts.devices.signOutHelp');
  return confirm({ title, message, confirmLabel: t('accounts.signOut'), danger: true });
}

export function DevicesScreen() {
  const sessions = useApiQuery('GET /sessions');
  const endOthers = useApiMutation('DELETE /sessions', feedback);

  async function askToEndOthers() {
    if (await confirmSignOut(t('accounts.devices.signOutOthersQuestion'))) endOthers.mutate({});
  }

  return (
    <Screen title={t('accounts.devices.title')} back="/more" onRefresh={sessions.refetch}>
      <Loaded query={sessions}>
        {({ items }) => (
          <>
            <Group inset={68} footer={t('accounts.devices.help')}>
              {items.map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </Group>
            {items.length > 2 && (
              <Group>
                <Row
                  danger
                  title={t('accounts.devices.signOutOthers')}
                  disabled={endOthers.isPending}
                  onPress={askToEndOthers}
                />
              </Group>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function DeviceRow({ session }: { session: Session }) {
  const { date, dateTime } = useCompanyTime();
  const end = useApiMutation('DELETE /sessions/:id', feedback);
  const name = session.deviceName ?? t('accounts.devices.unnamed');
  const row = {
    icon: session.inBrowser ? Monitor : Smartphone,
    title: name,
    subtitle: t('accounts.devices.signedIn', { date: date(session.createdAt) }),
  };

  async function askToEnd() {
    if (await confirmSignOut(t('accounts.devices.signOutQuestion', { name }))) {
      end.mutate({ params: { id: session.id } });
    }
  }

  if (session.current) {
    const tag = <Tag tone="brand" label={t('accounts.devices.current')} />;
    return <Row {...row} tone="brand" trailing={tag} />;
  }
  const lastUsed = t('accounts.devices.lastUsed', { time: dateTime(session.lastUsedAt, 'short') });
  return (
    <Row
      {...row}
      tone="neutral"
      subtitle={`${row.subtitle}\n${lastUsed}`}
      control={
        <Button
          small
          variant="quiet"
          label={t('accounts.signOut')}
          busy={end.isPending}
          onPress={askToEnd}
        />
      }
    />
  );
}
