import { reactions, recount, type Post, type Reaction } from '@allone/domain/feed';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { Icon, type Glyph } from '@/ui/icon';
import { showFailure } from '@/ui/overlay/show-failure';
import { Pressable, type PressableProps } from '@/ui/pressable';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TOUCH_TARGET } from '@/ui/theme/metrics';

import { showEverywhere } from './post-cache';

const icons: Record<Reaction, Glyph> = {
  like: ThumbsUp,
  love: Heart,
  celebrate: PartyPopper,
  laugh: Laugh,
};

export function ReactionBar({ post, onComments }: { post: Post; onComments?: () => void }) {
  const react = useApiMutation('PUT /posts/:id/reaction', {
    onSuccess: showEverywhere,
    onError: showFailure,
  });
  // The tap shows at once, and goes back by itself if the server does not take it.
  const mine = react.isPending ? react.variables.body.reaction : post.myReaction;
  const counts = recount(post.reactionCounts, post.myReaction, mine);

  function toggle(reaction: Reaction) {
    const body = { reaction: reaction === mine ? null : reaction };
    react.mutate({ params: { id: post.id }, body });
  }

  return (
    <XStack flexWrap="wrap" marginHorizontal={-12}>
      {reactions.map((reaction) => (
        <Counter
          key={reaction}
          role="checkbox"
          checked={reaction === mine}
          icon={icons[reaction]}
          name={t(`feed.reactions.${reaction}`)}
          count={counts[reaction]}
          onPress={() => toggle(reaction)}
        />
      ))}
      <YStack flex={1} />
      {onComments && (
        <Counter
          icon={MessageCircle}
          name={t('feed.comments')}
          count={post.commentCount}
          onPress={onComments}
        />
      )}
    </XStack>
  );
}

type CounterProps = PressableProps & { icon: Glyph; name: string; count?: number };

function Counter({ icon, name, count, ...button }: CounterProps) {
  const ink = button.checked ? 'brand' : 'secondary';
  return (
    <Pressable
      {...button}
      label={count ? `${name}, ${count}` : name}
      flexDirection="row"
      alignItems="center"
      gap="$xs"
      minHeight={TOUCH_TARGET}
      paddingHorizontal="$md"
      borderRadius="$md"
    >
      <Icon icon={icon} size={20} color={ink} fill={button.checked ? 'ownBubble' : undefined} />
      {count ? (
        <Text variant="detail" tone={ink} weight={button.checked ? 'bold' : undefined}>
          {count}
        </Text>
      ) : null}
    </Pressable>
  );
}
