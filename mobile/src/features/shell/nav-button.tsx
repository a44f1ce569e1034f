import { router, usePathname } from 'expo-router';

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
}

export function NavButton({ item, active, ...layout }: NavButtonProps) {
  const pathname = usePathname();
  const open = () => {
    // Singular, or each trip along the rail would leave one more copy of a screen mounted.
    if (pathname !== item.href) router.navigate(item.href, { dangerouslySingular: true });
    else tellTabPressedAgain(pathname);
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
}
