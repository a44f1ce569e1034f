import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { goBack } from '@/ui/go-back';
import { toast } from '@/ui/overlay/toast';

import { PasswordFields, usePasswordForm } from './password-form';

export function ChangePasswordScreen() {
  const { control, submit, error } = usePasswordForm('', () => {
    toast.success(t('accounts.passwordChanged'));
    goBack('/more');
  });

  return (
    <FormScreen title={t('accounts.changePassword')} back="/more" submit={submit} error={error}>
      <PasswordFields control={control} currentLabel={t('accounts.currentPassword')} />
    </FormScreen>
  );
}
