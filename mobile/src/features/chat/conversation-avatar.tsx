import type { Conversation } from '@allone/domain/chat';
import { useQueries } from '@tanstack/react-query';

import { localMedia } from '@/features/media';
import { PersonAvatar } from '@/features/staff';
import { GroupAvatar } from '@/ui/avatar';

interface Props {
  conversation: Conversation;
  badge?: number;
}

export function ConversationAvatar({ conversation: { type, faces }, badge }: Props) {
  if (type === 'direct' && faces[0]) return <PersonAvatar person={faces[0]} badge={badge} />;
  return <Mosaic faces={faces} badge={badge} />;
}

function Mosaic({ faces, badge }: Pick<Conversation, 'faces'> & { badge?: number }) {
  const photos = useQueries({
    queries: faces.map(({ id, avatarUrl }) => ({
      queryKey: ['/media', 'face', id, avatarUrl],
      queryFn: () => (avatarUrl ? localMedia(avatarUrl, 'thumbnail') : null),
      enabled: avatarUrl !== null,
      meta: { persist: false },
    })),
  });
  const members = faces.map(({ fullName }, index) => {
    const uri = photos[index]?.data;
    return { name: fullName, source: uri ? { uri } : undefined };
  });
  return <GroupAvatar members={members} badge={badge} />;
}
