import Check from 'lucide-react-native/icons/check';

import { Icon } from './icon';
import { YStack } from './stack';

/** Only the drawing: the row around it is the checkbox. */
export function CheckMark({ checked }: { checked: boolean }) {
  return (
    <YStack
      width={24}
      height={24}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      borderWidth={checked ? 0 : 1.5}
      borderColor="$secondary"
      backgroundColor={checked ? '$brandFill' : 'transparent'}
    >
      {checked && <Icon icon={Check} size={16} color="onBrand" />}
    </YStack>
  );
}
