import { EVERYONE, type Message } from '@allone/domain/chat';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { ComposerBar } from '@/ui/composer-bar';
import { confirmDiscard } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { YStack } from '@/ui/stack';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { chat } from '../session';
import { lengthProblem } from './length-problem';
import { Strip } from './strip';

/** Takes the composer's place while a message is edited. The chat's draft waits meanwhile. */
export function EditComposer({ message, onDone }: { message: Message; onDone: () => void }) {
  const [text, setText] = useState(message.text ?? '');
  const input = useRef<TextInput>(null);
  const isChanged = text.trim() !== message.text;
  useLeaveGuard(isChanged);
  useEffect(() => input.current?.focus(), []);

  const edit = useApiMutation('PATCH /messages/:id', {
    onSuccess(edited) {
      chat().receive(edited).catch(showFailure);
      onDone();
    },
  });
  const problem = lengthProblem(text);
  const canSave = text.trim() !== '' && !problem && !edit.isPending;

  function save() {
    const mentionIds = message.mentions
      .map(({ userId }) => userId)
      .filter((userId) => userId !== EVERYONE.userId);
    if (canSave) edit.mutate({ params: { id: message.id }, body: { text, mentionIds } });
  }

  async function cancel() {
    if (!isChanged || (await confirmDiscard())) onDone();
  }

  return (
    <YStack backgroundColor="$bar">
      <Strip text={t('chat.editing')} onCancel={cancel} />
      <ComposerBar
        ref={input}
        label={t('chat.message')}
        value={text}
        onChange={setText}
        sendLabel={t('common.save')}
        onSend={save}
        canSend={canSave}
        error={problem ?? edit.error?.message}
      />
    </YStack>
  );
}
