import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Icon } from '../icon';
import { XStack } from '../stack';
import { Text } from '../text';
import type { ToastMessage } from './toast';

const icons = { success: Check, error: CircleAlert, info: undefined };

export function ToastBubble({ message: { kind, text } }: { message: ToastMessage }) {
  const icon = icons[kind];
  return (
    <XStack
      alignSelf="center"
      alignItems="center"
      gap="$sm"
      maxWidth={320}
      paddingHorizontal={20}
      paddingVertical="$md"
      borderRadius="$md"
      backgroundColor="$toast"
    >
      {icon && <Icon icon={icon} size={18} color="white" />}
      <Text variant="detail" color="$white" flexShrink={1}>
        {text}
      </Text>
    </XStack>
  );
}
