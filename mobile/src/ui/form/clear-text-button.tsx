import CircleX from 'lucide-react-native/icons/circle-x';

import { t } from '@/text';

import { Icon } from '../icon';
import { Pressable } from '../pressable';
import { TOUCH_TARGET } from '../theme/metrics';

/** Shown only while its input has the focus, so it must never take the focus itself. */
export function ClearTextButton({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      keepsFocus
      label={t('common.clear')}
      onPress={onPress}
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}
      alignItems="center"
      justifyContent="center"
      borderRadius="$md"
    >
      <Icon icon={CircleX} size={18} color="secondary" />
    </Pressable>
  );
}
