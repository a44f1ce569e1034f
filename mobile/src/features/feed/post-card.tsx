import type { Post } from '@allone/domain/feed';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';

import { nameOf, PersonAvatar } from '@/features/staff';
import { useApiMutation } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { Pressable } from '@/ui/pressable';
import { RichText } from '@/ui/rich-text';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { PostImages } from './post-images';
import { ReactionBar } from './reaction-bar';
import { RecognitionBadge } from './recognition-badge';

interface PostCardProps {
  post: Post;
  onComments?: () => void;
  onDeleted?: () => void;
}

export function PostCard({ post, onComments, onDeleted }: PostCardProps) {
  const { author, honoree, recognitionTitle, text, imageUrls } = post;
  const { dateTime } = useCompanyTime();

  return (
    <Group>
      <YStack role="article" gap="$sm" paddingTop="$md" paddingHorizontal="$lg">
        <XStack alignItems="center">
          <Pressable
            onPress={() => router.push(`/people/${author.id}`)}
            flex={1}
            flexDirection="row"
            alignItems="center"
            gap="$md"
          >
            <PersonAvatar person={author} />
            <YStack flex={1}>
              <Text weight="medium">{nameOf(author)}</Text>
              <Text variant="caption" tone="secondary">
                {dateTime(post.createdAt)}
              </Text>
            </YStack>
          </Pressable>
          {post.actions.includes('delete') && <DeleteButton id={post.id} onDeleted={onDeleted} />}
        </XStack>
        {honoree && <RecognitionBadge honoree={honoree} title={recognitionTitle ?? ''} />}
        {text ? <RichText text={text} /> : null}
        {imageUrls.length > 0 && <PostImages urls={imageUrls} />}
        <ReactionBar post={post} onComments={onComments} />
      </YStack>
    </Group>
  );
}

function DeleteButton({ id, onDeleted }: { id: string; onDeleted?: () => void }) {
  const remove = useApiMutation('DELETE /posts/:id', {
    stale: ['/posts'],
    onSuccess() {
      toast.success(t('feed.deleted'));
      onDeleted?.();
    },
    onError: showFailure,
  });

  async function askToDelete() {
    const confirmed = await confirm({
      title: t('feed.deleteQuestion'),
      message: t('feed.deleteHelp'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) remove.mutate({ params: { id } });
  }

  return (
    <YStack marginRight={-12}>
      <IconButton
        icon={Trash}
        size={18}
        color="secondary"
        label={t('feed.delete')}
        disabled={remove.isPending}
        onPress={askToDelete}
      />
    </YStack>
  );
}
