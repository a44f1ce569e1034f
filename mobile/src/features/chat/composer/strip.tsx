import X from 'lucide-react-native/icons/x';

import { t } from '@/text';
import { IconButton } from '@/ui/icon-button';
import { XStack } from '@/ui/stack';
import { Text } from '@/ui/text';

/** Says above the field what the text is for, and lets one call that off. */
export function Strip({ text, onCancel }: { text: string; onCancel: () => void }) {
  return (
    <XStack alignItems="center" paddingLeft="$lg" paddingRight="$sm" marginBottom={-7} zIndex={1}>
      <Text variant="detail" tone="secondary" flex={1} numberOfLines={1}>
        {text}
      </Text>
      <IconButton
        icon={X}
        size={18}
        color="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </XStack>
  );
}
