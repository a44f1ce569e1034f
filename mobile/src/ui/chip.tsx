import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Pressable } from './pressable';
import { XStack } from './stack';
import { Text } from './text';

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
      minHeight={32}
      paddingHorizontal="$md"
      borderRadius="$sm"
      backgroundColor={selected ? '$brandFill' : '$fill'}
    >
      {icon && <Icon icon={icon} size={16} color={ink} />}
      <Text variant="detail" color={`$${ink}`} numberOfLines={1}>
        {label}
      </Text>
      {menu && <Icon icon={ChevronDown} size={14} color={ink} />}
    </Pressable>
  );
}

export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      <XStack gap="$sm" paddingHorizontal="$md" paddingVertical={6}>
        {children}
      </XStack>
    </ScrollView>
  );
}
