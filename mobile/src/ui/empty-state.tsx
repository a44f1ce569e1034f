import type { Action } from './action';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { YStack } from './stack';
import { Text } from './text';

interface EmptyStateProps {
  title?: string;
  message?: string;
  icon?: Glyph;
  action?: Action;
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps) {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$lg" padding="$xl">
      {icon && <Icon icon={icon} size={44} color="disabled" />}
      <YStack maxWidth={320} gap="$xs">
        {title ? (
          <Text weight="medium" textAlign="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="detail" tone="secondary" textAlign="center">
            {message}
          </Text>
        ) : null}
      </YStack>
      {action && (
        <YStack minWidth={160}>
          <Button {...action} />
        </YStack>
      )}
    </YStack>
  );
}
