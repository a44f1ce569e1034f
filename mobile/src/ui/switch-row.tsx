import type { ReactNode } from 'react';

import { Row } from './row';
import { XStack, YStack } from './stack';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** The whole row is the switch, which makes one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <Row
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <XStack
          width={52}
          padding={2}
          borderRadius="$full"
          justifyContent={value ? 'flex-end' : 'flex-start'}
          backgroundColor={value ? '$brandFill' : '$disabled'}
          opacity={row.disabled ? 0.4 : 1}
        >
          <YStack width={28} height={28} borderRadius="$full" backgroundColor="$white" />
        </XStack>
      }
    />
  );
}
