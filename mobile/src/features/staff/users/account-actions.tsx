import type { User } from '@allone/domain/staff';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';

import { useApiMutation } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';

import { SlipSheet } from '../slips/slip-sheet';

const openHandOver = ({ id }: User) => router.push(`/users/${id}/hand-over`);

export function AccountActions({ user }: { user: User }) {
  const isMe = useAccount().user.id === user.id;
  const history = {
    pathname: '/audit',
    params: { subjectId: user.id, name: user.fullName },
  } as const;

  return (
    <Group title={t('staff.user.account')} inset={68}>
      {user.status === 'active' && !isMe && <ResetRow user={user} />}
      <Row
        icon={ArrowRightLeft}
        tone="neutral"
        title={t('staff.leaving.title')}
        onPress={() => openHandOver(user)}
      />
      <Row
        icon={ScrollText}
        tone="neutral"
        title={t('staff.user.history')}
        onPress={() => router.push(history)}
      />
      <StatusRow user={user} />
    </Group>
  );
}

function ResetRow({ user }: { user: User }) {
  const reset = useApiMutation('POST /users/:id/reset-password', {
    stale: ['/users'],
    onError: showFailure,
  });

  async function askToReset() {
    const confirmed = await confirm({
      title: t('staff.user.resetQuestion', { name: user.fullName }),
      message: t('staff.user.resetHelp'),
      confirmLabel: t('staff.user.resetConfirm'),
      danger: true,
    });
    if (confirmed) reset.mutate({ params: { id: user.id } });
  }

  return (
    <>
      <Row
        icon={KeyRound}
        tone="neutral"
        title={t('staff.user.reset')}
        disabled={reset.isPending}
        onPress={askToReset}
      />
      {reset.data && <SlipSheet slip={reset.data} onClose={reset.reset} />}
    </>
  );
}

function StatusRow({ user }: { user: User }) {
  const active = user.status === 'active';
  const step = active ? 'disable' : 'enable';
  const update = useApiMutation('PATCH /users/:id', {
    stale: ['/users'],
    onError: showFailure,
    onSuccess(saved) {
      toast.success(
        t(saved.status === 'active' ? 'staff.user.enable.done' : 'staff.user.disable.done'),
      );
      if (saved.status === 'disabled') openHandOver(saved);
    },
  });

  async function askToChange() {
    const confirmed = await confirm({
      title: t(`staff.user.${step}.question`, { name: user.fullName }),
      message: t(`staff.user.${step}.help`),
      confirmLabel: t(`staff.user.${step}.confirm`),
      danger: active,
    });
    if (confirmed)
      update.mutate({ params: { id: user.id }, body: { status: active ? 'disabled' : 'active' } });
  }

  return (
    <Row
      icon={active ? UserX : UserCheck}
      tone="brand"
      danger={active}
      title={t(`staff.user.${step}.label`)}
      disabled={update.isPending}
      onPress={askToChange}
    />
  );
}
