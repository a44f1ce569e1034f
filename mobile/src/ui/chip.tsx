import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { Icon, type Glyph } from './icon';
import { Pressable } from './pressable';
import { SideScroller } from './side-scroller';
import { XStack } from './stack';
import { Text } from './text';
import { TOUCH_TARGET } from './theme/metrics';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: Glyph;
  /** Marks a chip that opens a choice, where others switch on and off. */
  menu?: boolean;
}

export function Chip({ label, onPress, selected = false, icon, menu }: ChipProps) {
  const ink = selected ? 'onBrand' : 'text';
  return (
    <Pressable
      role={menu ? 'button' : 'checkbox'}
      checked={menu ? undefined : selected}
      onPress={onPress}
      reach={6}
      flexDirection="row"
      alignItems="center"
      gap="$xs"
      justifyContent="center"
      minWidth={TOUCH_TARGET}
      maxWidth={280}
      minHeight={32}
      paddingHorizontal="$md"
      borderRadius="$sm"
      backgroundColor={selected ? '$brandFill' : '$fill'}
    >
      {icon && <Icon icon={icon} size={16} color={ink} />}
      <Text variant="detail" color={`$${ink}`} numberOfLines={1} flexShrink={1}>
        {label}
      </Text>
      {menu && <Icon icon={ChevronDown} size={14} color={ink} />}
    </Pressable>
  );
}

export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <SideScroller>
      <XStack gap="$sm" paddingHorizontal="$md" paddingVertical={6}>
        {children}
      </XStack>
    </SideScroller>
  );
}
