import type { Conversation } from '@allone/domain/chat';
import type { User } from '@allone/domain/staff';
import { router } from 'expo-router';

import { PersonRow } from '@/features/staff';
import { useApiQuery } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { YStack } from '@/ui/stack';

const MAX_PEOPLE = 3;

/** Colleagues who match, but for those whose direct chat is among the results already. */
export function useMatchingPeople(search: string, chats: Conversation[]) {
  const shown = [
    useAccount().user.id,
    ...chats.filter(({ type }) => type === 'direct').flatMap(({ memberIds }) => memberIds),
  ];
  const { data } = useApiQuery(
    'GET /users',
    { query: { search, status: 'active' } },
    { enabled: search !== '', persist: false, keepPrevious: true },
  );
  if (search === '' || !data) return [];
  return data.items.filter(({ id }) => !shown.includes(id)).slice(0, MAX_PEOPLE);
}

export function MatchingPeople({ people }: { people: User[] }) {
  return (
    <YStack paddingBottom="$sm">
      <Group title={t('chat.people')} inset={68}>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            subtitle={person.jobTitle ?? undefined}
            lines={1}
            onPress={() => router.push(`/chat/with/${person.id}`)}
          />
        ))}
      </Group>
    </YStack>
  );
}
