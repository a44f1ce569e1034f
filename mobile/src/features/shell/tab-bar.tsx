import { usePathname } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/text';
import { HAIRLINE } from '@/ui/hairline';
import { XStack } from '@/ui/stack';

import { NavButton } from './nav-button';
import { activeItem, type NavItem } from './nav-item';

export function TabBar({ items }: { items: readonly NavItem[] }) {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const active = activeItem(items, pathname);

  return (
    <XStack
      role="tablist"
      aria-label={t('shell.navigation')}
      paddingBottom={insets.bottom}
      borderTopWidth={HAIRLINE}
      borderColor="$hairline"
      backgroundColor="$bar"
    >
      {items.map((item) => (
        <NavButton
          key={item.href}
          item={item}
          active={item === active}
          isHere={item.href === pathname}
          flex={1}
          minHeight={58}
          paddingTop="$xs"
        />
      ))}
    </XStack>
  );
}
