import { accessRefusals } from '@allone/domain/accounts';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { canChooseServer, chooseServer, serverAddress } from '@/platform/device/server-address';
import { useSubmit } from '@/platform/query';
import { signIn, useSession, type EndReason } from '@/platform/session';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { Logo } from '@/ui/logo';
import { NoticeBar } from '@/ui/notice-bar';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { Gate } from './gate';

export function SignInScreen() {
  return (
    <Gate step="signedOut">
      <SignInForm />
    </Gate>
  );
}

// No schema here: validation would put zod on the first screen, and the server names any fault.
function SignInForm() {
  const lastCompany = useSession((session) => session.lastCompany);
  const notice = explainEnding(useSession((session) => session.endReason));
  const [showServer, setShowServer] = useState(serverAddress() === '');

  const form = useForm({
    defaultValues: {
      companyCode: lastCompany.code,
      login: '',
      password: '',
      server: serverAddress(),
    },
  });
  const { control } = form;
  const typed = useWatch({ control });
  const complete = Object.values(typed).every(Boolean);
  const isLastCompany = typed.companyCode?.toLowerCase() === lastCompany.code.toLowerCase();
  const { error, ...submit } = useSubmit(form, async ({ server, ...details }) => {
    await chooseServer(server);
    await signIn(details);
  });

  return (
    <FormScreen
      hideHeader
      title={t('accounts.signIn')}
      submit={{ ...submit, label: t('accounts.signIn'), disabled: !complete }}
      error={error}
      after={
        <>
          <Text variant="detail" tone="secondary" textAlign="center">
            {t('accounts.forgotten')}
          </Text>
          {canChooseServer && !showServer && (
            <Button
              variant="quiet"
              label={t('accounts.changeServer')}
              onPress={() => setShowServer(true)}
            />
          )}
        </>
      }
    >
      <Masthead companyName={isLastCompany ? lastCompany.name : ''} />
      {notice && !error && <NoticeBar tone="warning" message={notice} />}
      <Group>
        {showServer && (
          <TextField
            control={control}
            name="server"
            kind="url"
            label={t('accounts.server')}
            placeholder={t('accounts.serverExample')}
          />
        )}
        <TextField
          control={control}
          name="companyCode"
          kind="code"
          label={t('accounts.companyCode')}
        />
        <TextField control={control} name="login" kind="username" label={t('accounts.login')} />
        <TextField
          control={control}
          name="password"
          kind="password"
          label={t('accounts.password')}
        />
      </Group>
    </FormScreen>
  );
}

function Masthead({ companyName }: { companyName: string }) {
  return (
    <XStack alignItems="center" gap="$md" paddingTop={64} paddingBottom="$xl">
      <Logo size={56} />
      <YStack flex={1}>
        <Text role="heading" aria-level={1} variant="title" weight="bold">
          {t('common.appName')}
        </Text>
        <Text variant="detail" tone="secondary">
          {companyName || t('accounts.tagline')}
        </Text>
      </YStack>
    </XStack>
  );
}

function explainEnding(reason: EndReason | null) {
  if (reason === null || reason === 'signed_out') return null;
  return reason === 'unauthenticated' ? t('accounts.sessionEnded') : accessRefusals[reason].message;
}
