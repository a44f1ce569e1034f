import { signOut, useAccount, useSession } from '@/platform/session';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { Text } from '@/ui/text';

import { Gate } from './gate';
import { PasswordFields, usePasswordForm } from './password-form';

export function SetPasswordScreen() {
  return (
    <Gate step="settingPassword">
      <SetPasswordForm />
    </Gate>
  );
}

function SetPasswordForm() {
  const { user } = useAccount();
  // Typed a moment ago and still in memory, unless the app has restarted since.
  const temporaryPassword = useSession((session) => session.temporaryPassword);
  const { control, submit, error } = usePasswordForm(temporaryPassword ?? '');

  return (
    <FormScreen
      title={t('accounts.setPassword')}
      back={false}
      submit={submit}
      error={error}
      after={<Button variant="quiet" label={t('accounts.signOut')} onPress={signOut} />}
    >
      <Text tone="secondary">{t('accounts.welcome', { name: user.fullName })}</Text>
      <PasswordFields
        control={control}
        currentLabel={temporaryPassword ? undefined : t('accounts.temporaryPassword')}
      />
    </FormScreen>
  );
}
