import type { Conversation } from '@allone/domain/chat';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { Fragment, type ReactNode } from 'react';

import { withData } from '@/platform/query';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { chat } from './session';
import { useConversation } from './store';

export type Opening = Pick<UseQueryResult, 'error' | 'fetchStatus' | 'refetch'>;

interface Props {
  children: (conversation: Conversation, opening: Opening) => ReactNode;
}

/** Opens the conversation that the route names, or says why it cannot. */
export function WithConversation({ children }: Props) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const conversation = useConversation(id);
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: [`/conversations/${id}`, 'open'],
    queryFn: () =>
      chat()
        .open(id)
        .then(() => true),
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  const opening = { error, fetchStatus, refetch };
  if (conversation) return <Fragment key={id}>{children(conversation, opening)}</Fragment>;

  return (
    <Screen title={t('chat.title')} back="/chat">
      <Loaded query={withData(opening, data)}>
        {() => (
          <EmptyState
            icon={MessageCircleOff}
            title={t('chat.gone')}
            message={t('chat.goneHelp')}
            action={{ label: t('chat.toList'), onPress: () => router.dismissTo('/chat') }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
