import { useState } from 'react';

import { Input } from '../input';
import { XStack, YStack } from '../stack';
import { Text } from '../text';
import { TOUCH_TARGET } from '../theme/metrics';
import { confirmDiscard, type Answer, type TextRequest } from './ask';
import { Dialog } from './dialog';

export function TextDialog({
  label,
  initialValue = '',
  optional,
  password,
  maxLength,
  answer,
  ...dialog
}: TextRequest & { answer: Answer }) {
  const [text, setText] = useState(initialValue);
  const reply = password ? text : text.trim();
  const missing = !optional && reply === '';

  const submit = () => {
    if (!missing) answer(reply);
  };
  const cancel = async () => {
    if (password || text === initialValue || (await confirmDiscard())) answer(null);
  };

  return (
    <Dialog {...dialog} confirmDisabled={missing} onConfirm={submit} onCancel={cancel}>
      <YStack gap="$xs">
        <Text variant="detail" tone="secondary">
          {label}
        </Text>
        <XStack paddingHorizontal="$md" borderRadius="$sm" backgroundColor="$surface">
          <Input
            autoFocus
            aria-label={label}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submit}
            maxLength={maxLength}
            secureTextEntry={password}
            autoCapitalize={password ? 'none' : 'sentences'}
            autoComplete={password ? 'current-password' : 'off'}
            enterKeyHint="done"
            style={{ minHeight: TOUCH_TARGET }}
          />
        </XStack>
      </YStack>
    </Dialog>
  );
}
