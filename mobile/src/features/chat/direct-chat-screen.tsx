import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { api } from '@/platform/api';
import { withData } from '@/platform/query';
import { t } from '@/text';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { useChat } from './store';

/** Leads to the direct chat with a person, which it starts if there is none. */
export function DirectChatScreen() {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const knownId = useChat(
    ({ conversations = {} }) =>
      Object.values(conversations).find(
        ({ type, faces }) => type === 'direct' && faces[0]?.id === userId,
      )?.id,
  );
  const started = useQuery({
    queryKey: ['/conversations/with', userId],
    queryFn: () => api('POST /conversations', { body: { type: 'direct', memberIds: [userId] } }),
    enabled: !knownId,
    gcTime: 0,
    meta: { persist: false },
  });

  return (
    <Screen title={t('chat.title')} back="/chat">
      <Loaded query={withData(started, knownId ?? started.data?.id)}>
        {(id) => <Redirect href={`/chat/${id}`} />}
      </Loaded>
    </Screen>
  );
}
