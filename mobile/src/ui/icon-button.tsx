import type { Action } from './action';
import { Badged, labelWithCount } from './badge';
import { Icon, type Glyph } from './icon';
import { Pressable } from './pressable';
import { TOUCH_TARGET } from './theme/metrics';
import type { ColorName } from './theme/palette';

interface IconButtonProps extends Action {
  icon: Glyph;
  color?: ColorName;
  size?: number;
  badge?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 26,
  badge,
  disabled,
}: IconButtonProps) {
  return (
    <Pressable
      label={labelWithCount(label, badge)}
      onPress={onPress}
      disabled={disabled}
      width={TOUCH_TARGET}
      height={TOUCH_TARGET}
      alignItems="center"
      justifyContent="center"
      borderRadius="$md"
    >
      <Badged count={badge}>
        <Icon icon={icon} size={size} color={disabled ? 'disabled' : color} />
      </Badged>
    </Pressable>
  );
}
