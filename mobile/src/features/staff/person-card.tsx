import type { Person } from '@allone/domain/staff';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLargeText } from '@/ui/use-text-scale';

import { nameOf, PersonAvatar } from './person-row';

interface PersonCardProps {
  person: Person;
  details: (string | null | undefined)[];
  /** Stands at the end. */
  children?: ReactNode;
}

/** The head of a page about somebody. */
export function PersonCard({ person, details, children }: PersonCardProps) {
  const size = useLargeText() ? 44 : 72;
  return (
    <XStack alignItems="center" gap="$lg" padding="$lg">
      <PersonAvatar person={person} size={size} />
      <YStack flex={1} gap={2}>
        <Text variant="title">{nameOf(person)}</Text>
        {compact(details).map((detail, index) => (
          <Text key={index} variant="detail" tone="secondary">
            {detail}
          </Text>
        ))}
      </YStack>
      {children}
    </XStack>
  );
}
