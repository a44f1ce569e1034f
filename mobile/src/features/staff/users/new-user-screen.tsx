import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useApiMutation, useSubmit } from '@/platform/query';
import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { goBack } from '@/ui/go-back';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { SlipSheet } from '../slips/slip-sheet';
import { UserFields, useUserForm } from './user-form';

export function NewUserScreen() {
  const form = useUserForm();
  const allowLeaving = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  // One id for the life of the form, so that saving again after a lost reply adds nobody twice.
  const [id] = useState(randomUUID);
  const create = useApiMutation('POST /users', { stale: ['/users'] });
  const { error, ...submit } = useSubmit(form, (fields) =>
    create.mutateAsync({ body: { ...fields, id } }),
  );

  function finish() {
    create.reset();
    allowLeaving();
    goBack('/users');
  }

  return (
    <FormScreen
      title={t('staff.users.add')}
      back="/users"
      submit={{ ...submit, label: t('staff.user.create') }}
      error={error}
    >
      <UserFields form={form} />
      {create.data && <SlipSheet slip={create.data} onClose={finish} />}
    </FormScreen>
  );
}
