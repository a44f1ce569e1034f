import type { CompanyDocument } from '@allone/domain/documents';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { api } from '@/platform/api';
import { setCached, useApiMutation, useSubmit } from '@/platform/query';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { FieldOrder } from '@/ui/form/field-order';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { Sheet } from '@/ui/overlay/sheet';
import { toast } from '@/ui/overlay/toast';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { SignaturePad } from './signature-pad';

interface SignSheetProps {
  document: CompanyDocument;
  onClose: () => void;
  onSigned: () => void;
}

/** A covered pad loses its picture, so signing starts over: nobody confirms what they cannot see. */
export function SignSheet(props: SignSheetProps) {
  return useIsFocused() ? <Signing {...props} /> : null;
}

/** The drawing first, and on confirming it the password. The pad never shares with a keyboard. */
function Signing({ document, onClose, onSigned }: SignSheetProps) {
  const params = { id: document.id };
  const form = useForm({ defaultValues: { signature: '', password: '' } });
  const signature = useController({ control: form.control, name: 'signature' });
  const [confirmed, setConfirmed] = useState(false);
  const sign = useApiMutation('POST /documents/:id/sign', {
    stale: ['/documents'],
    inputDrifts: true,
  });

  const { error, ...submit } = useSubmit(form, async ({ password, signature: drawing }) => {
    const { reverifyToken } = await api('POST /auth/reverify', { body: { password } });
    const signed = await sign.mutateAsync({ params, body: { signature: drawing, reverifyToken } });
    toast.success(t('documents.signed'));
    onSigned();
    setCached('GET /documents/:id', { params }, signed);
  });

  const drawn = signature.field.value !== '';
  const problem = signature.fieldState.error?.message;
  const drawing = !confirmed || problem !== undefined;

  function confirmDrawing() {
    form.clearErrors();
    setConfirmed(true);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('documents.signTitle')}
      dirty={drawn}
      footer={
        drawing ? (
          <>
            <Pad problem={problem} onDraw={signature.field.onChange} />
            <Button label={t('documents.confirm')} disabled={!drawn} onPress={confirmDrawing} />
          </>
        ) : (
          <>
            {error && <NoticeBar tone="danger" message={error} />}
            <Button {...submit} label={t('documents.signDocument')} />
          </>
        )
      }
    >
      <Text variant="detail" tone="secondary" paddingHorizontal="$lg">
        {t(drawing ? 'documents.agree' : 'documents.passwordHelp', { title: document.title })}
      </Text>
      {!drawing && (
        <FieldOrder onSubmit={submit.onPress}>
          <Group>
            <TextField
              autoFocus
              control={form.control}
              name="password"
              kind="password"
              label={t('documents.password')}
            />
          </Group>
        </FieldOrder>
      )}
    </Sheet>
  );
}

/** It stands in the sheet's footer, where a stroke cannot scroll it. */
function Pad({ problem, onDraw }: { problem?: string; onDraw: (image: string) => void }) {
  const [sheetsUsed, setSheetsUsed] = useState(0);

  function clear() {
    setSheetsUsed(sheetsUsed + 1);
    onDraw('');
  }

  return (
    <YStack>
      <YStack
        height={200}
        position="relative"
        borderRadius="$md"
        overflow="hidden"
        backgroundColor="$white"
      >
        <SignaturePad key={sheetsUsed} onDraw={onDraw} />
      </YStack>
      <XStack alignItems="center">
        <Text variant="detail" tone={problem ? 'danger' : 'secondary'} flex={1}>
          {problem ?? t('documents.drawHere')}
        </Text>
        <TextButton label={t('common.clear')} onPress={clear} />
      </XStack>
    </YStack>
  );
}
