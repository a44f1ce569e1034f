import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';

import { t } from '@/text';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';
import { XStack, YStack } from './stack';
import { TOUCH_TARGET } from './theme/metrics';

interface SearchBarProps {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function SearchBar({
  value,
  onChange,
  placeholder = t('common.search'),
  autoFocus,
}: SearchBarProps) {
  return (
    <XStack
      alignItems="center"
      gap="$sm"
      marginHorizontal="$md"
      marginBottom="$xs"
      paddingLeft="$md"
    >
      {/* The box is slimmer than the target that it marks. */}
      <YStack
        position="absolute"
        top={4}
        bottom={4}
        left={0}
        right={0}
        borderRadius="$sm"
        backgroundColor="$surface"
      />
      <Icon icon={Search} size={18} color="secondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ minHeight: TOUCH_TARGET, zIndex: 1 }}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          size={18}
          color="secondary"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </XStack>
  );
}
