import { Icon, type Glyph } from './icon';
import { XStack } from './stack';
import { Text } from './text';
import { tones, type Tone } from './theme/tone';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { ink, soft } = tones[tone];
  // The outer row keeps the tint to the label's size in a column too.
  return (
    <XStack alignItems="center" flexShrink={1}>
      <XStack
        alignItems="center"
        flexShrink={1}
        gap="$xs"
        paddingHorizontal={6}
        paddingVertical={2}
        borderRadius="$xs"
        backgroundColor={`$${soft}`}
      >
        {icon && <Icon icon={icon} size={12} color={ink} />}
        <Text variant="caption" weight="medium" color={`$${ink}`} flexShrink={1}>
          {label}
        </Text>
      </XStack>
    </XStack>
  );
}
