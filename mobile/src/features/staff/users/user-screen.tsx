import type { User } from '@allone/domain/staff';
import { pickBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useFormState } from 'react-hook-form';

import { useApiMutation, useApiQuery, useSubmit } from '@/platform/query';
import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { goBack } from '@/ui/go-back';
import { NotLoaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { toast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/screen';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { AccountActions } from './account-actions';
import { UserFields, useUserForm } from './user-form';

export function UserScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useApiQuery('GET /users/:id', { params: { id } });

  if (user.data) return <UserEditor key={id} user={user.data} />;
  return (
    <Screen title={t('staff.person.title')} back="/users">
      <NotLoaded query={user} />
    </Screen>
  );
}

function UserEditor({ user }: { user: User }) {
  const form = useUserForm(user);
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const allowLeaving = useLeaveGuard(isDirty);
  const update = useApiMutation('PATCH /users/:id', { stale: ['/users'] });

  const { error, ...submit } = useSubmit(form, async (fields) => {
    // Only what was changed here, so that a colleague's edit of another field stands.
    const body = pickBy(fields, (_, field) => dirtyFields[field] === true);
    await update.mutateAsync({ params: { id: user.id }, body });
    toast.success(t('common.saved'));
    allowLeaving();
    goBack('/users');
  });

  return (
    <FormScreen
      title={user.fullName}
      back="/users"
      submit={{ ...submit, label: t('common.save') }}
      error={error}
      after={<AccountActions user={user} />}
    >
      {user.status === 'disabled' && (
        <NoticeBar tone="warning" message={t('staff.user.isDisabled')} />
      )}
      <UserFields form={form} user={user} />
    </FormScreen>
  );
}
