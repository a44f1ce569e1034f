import { router } from 'expo-router';
import { memo } from 'react';

import { tellTabPressedAgain } from '@/platform/tab-press';
import { Badged, labelWithCount } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Pressable, type PressableProps } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { BAR_TEXT_SCALE } from '@/ui/theme/metrics';

import type { NavItem } from './nav-item';

interface NavButtonProps extends PressableProps {
  item: NavItem;
  active: boolean;
  /** Its own screen is showing, and not only one that it covers. */
  isHere: boolean;
}

export const NavButton = memo(function NavButton({
  item,
  active,
  isHere,
  ...layout
}: NavButtonProps) {
  const open = () => {
    if (isHere) return tellTabPressedAgain(item.href);
    // Singular, or each trip along the rail would leave one more copy of a screen mounted.
    router.navigate(item.href, { dangerouslySingular: true });
  };

  return (
    <Pressable
      role="tab"
      selected={active}
      label={labelWithCount(item.label, item.badge)}
      onPress={open}
      alignItems="center"
      justifyContent="center"
      gap={2}
      {...layout}
    >
      <Badged count={item.badge}>
        <Icon
          icon={item.icon}
          size={26}
          color={active ? 'brand' : 'text'}
          fill={active ? 'brandWash' : undefined}
        />
      </Badged>
      <Text
        variant="caption"
        tone={active ? 'brand' : 'neutral'}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {item.label}
      </Text>
    </Pressable>
  );
});
