import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { t } from '@/text';

import { IconButton } from './icon-button';
import { XStack } from './stack';
import { Text } from './text';

interface PeriodStepperProps {
  label: string;
  onPrevious?: () => void;
  onNext?: () => void;
}

export function PeriodStepper({ label, onPrevious, onNext }: PeriodStepperProps) {
  return (
    <XStack alignItems="center" justifyContent="center" paddingHorizontal="$xs">
      <IconButton
        icon={ChevronLeft}
        size={20}
        label={t('common.previous')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <Text aria-live="polite" weight="medium" textAlign="center" minWidth={168} flexShrink={1}>
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        size={20}
        label={t('common.next')}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </XStack>
  );
}
