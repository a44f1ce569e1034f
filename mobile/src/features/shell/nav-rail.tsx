import { clamp } from 'es-toolkit';
import { usePathname } from 'expo-router';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/text';
import { Hairline, HAIRLINE } from '@/ui/hairline';
import { Logo } from '@/ui/logo';
import { YStack } from '@/ui/stack';
import { BAR_TEXT_SCALE } from '@/ui/theme/metrics';
import { useTextScale } from '@/ui/use-text-scale';

import { NavButton } from './nav-button';
import { activeItem, type NavItem } from './nav-item';

interface NavRailProps {
  items: readonly NavItem[];
  /** The places that a phone keeps under More. */
  extras?: readonly NavItem[];
}

export function NavRail({ items, extras = [] }: NavRailProps) {
  const insets = useSafeAreaInsets();
  const scale = clamp(useTextScale(), 1, BAR_TEXT_SCALE);
  const pathname = usePathname();
  const active = activeItem([...items, ...extras], pathname);

  const renderItem = (item: NavItem) => (
    <NavButton
      key={item.href}
      item={item}
      active={item === active}
      isHere={item.href === pathname}
      minHeight={52}
      paddingTop="$xs"
      borderRadius="$md"
    />
  );

  return (
    <YStack
      role="navigation"
      width={84 * scale + insets.left}
      paddingTop={insets.top}
      paddingBottom={insets.bottom}
      paddingLeft={insets.left}
      borderRightWidth={HAIRLINE}
      borderColor="$hairline"
      backgroundColor="$bar"
    >
      <YStack alignItems="center" paddingVertical="$md">
        <Logo size={32} />
      </YStack>
      <ScrollView>
        <YStack role="tablist" aria-label={t('shell.navigation')} gap={2} padding="$xs">
          {items.map(renderItem)}
          {extras.length > 0 && (
            <YStack padding="$sm">
              <Hairline />
            </YStack>
          )}
          {extras.map(renderItem)}
        </YStack>
      </ScrollView>
    </YStack>
  );
}
