import { useState } from 'react';

import { FieldNote } from '../form/field-note';
import { Input } from '../input';
import { useUnloadWarning } from '../page';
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
  exact = password,
  check,
  answer,
  ...dialog
}: TextRequest & { answer: Answer }) {
  const [text, setText] = useState(initialValue);
  const [problem, setProblem] = useState<string>();
  const reply = password ? text : text.trim();
  const missing = !optional && reply === '';
  const dirty = !password && text !== initialValue;
  useUnloadWarning(dirty);

  const submit = () => {
    if (missing) return;
    const found = check?.(reply);
    setProblem(found);
    if (!found) answer(reply);
  };
  const cancel = async () => {
    if (!dirty || (await confirmDiscard())) answer(null);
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
            autoCapitalize={exact ? 'none' : 'sentences'}
            autoCorrect={!exact}
            autoComplete={password ? 'current-password' : 'off'}
            enterKeyHint="done"
            style={{ minHeight: TOUCH_TARGET }}
          />
        </XStack>
        <FieldNote error={problem} />
      </YStack>
    </Dialog>
  );
}
