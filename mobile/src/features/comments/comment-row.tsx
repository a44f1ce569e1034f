import type { Comment } from '@allone/domain/comments';
import { setStringAsync } from 'expo-clipboard';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { nameOf, PersonAvatar } from '@/features/staff';
import { discardQueued, retryQueued, type OutboxItem } from '@/platform/outbox';
import { useApiMutation } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { chooseAction, confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { RichText } from '@/ui/rich-text';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import type { QueuedComment } from './queue';

export function CommentRow({ comment }: { comment: Comment }) {
  const { dateTime } = useCompanyTime();
  const remove = useApiMutation('DELETE /comments/:id', {
    stale: [`/comments/${comment.parentId}`],
    onError: showFailure,
  });

  async function showOptions() {
    const deletion = { value: 'delete', label: t('common.delete'), danger: true } as const;
    const choice = await chooseAction({
      actions: [
        { value: 'copy', label: t('comments.copy') },
        ...(comment.actions.includes('delete') ? [deletion] : []),
      ],
    });
    if (choice === 'copy') await copyText(comment.text);
    if (choice !== 'delete') return;
    const question = { title: t('comments.deleteQuestion'), confirmLabel: deletion.label };
    if (await confirm({ ...question, danger: true })) remove.mutate({ params: { id: comment.id } });
  }

  const options = (
    <IconButton
      icon={Ellipsis}
      size={18}
      color="secondary"
      label={t('comments.options', { name: comment.author.fullName })}
      onPress={showOptions}
    />
  );
  return <Frame {...comment} note={dateTime(comment.createdAt, 'short')} control={options} />;
}

export async function copyText(text: string) {
  if (await setStringAsync(text)) toast.success(t('comments.copied'));
}

/** One's own comment while it is in the outbox. */
export function UnsentCommentRow({ item }: { item: OutboxItem<QueuedComment> }) {
  const { user } = useAccount();
  if (!item.failure) return <Frame {...item.payload} author={user} note={t('comments.waiting')} />;

  async function discard() {
    const question = { title: t('comments.discardQuestion'), confirmLabel: t('common.discard') };
    if (await confirm({ ...question, danger: true })) await discardQueued(item.id);
  }

  return (
    <Frame {...item.payload} author={user}>
      <Text role="alert" variant="detail" tone="danger">
        {t('comments.notSent', { reason: item.failure })}
      </Text>
      <XStack flexWrap="wrap" gap="$md" paddingTop="$sm">
        <Button small label={t('common.retry')} onPress={() => retryQueued(item.id)} />
        <Button
          small
          variant="quiet"
          label={t('comments.copy')}
          onPress={() => copyText(item.payload.text)}
        />
        <Button small variant="quiet" label={t('common.discard')} onPress={discard} />
      </XStack>
    </Frame>
  );
}

interface FrameProps extends Pick<Comment, 'author' | 'text' | 'mentions'> {
  note?: string;
  control?: ReactNode;
  children?: ReactNode;
}

function Frame({ author, text, mentions, note, control, children }: FrameProps) {
  const { user } = useAccount();
  return (
    <XStack paddingLeft="$lg" paddingRight={control ? 0 : '$lg'} backgroundColor="$surface">
      <XStack flex={1} alignItems="flex-start" gap="$md" paddingVertical="$md">
        <PersonAvatar person={author} size={32} />
        <YStack flex={1}>
          <XStack flexWrap="wrap" alignItems="baseline" columnGap="$sm">
            <Text variant="detail" weight="medium" flexShrink={1}>
              {nameOf(author)}
            </Text>
            <Text variant="caption" tone="secondary">
              {note}
            </Text>
          </XStack>
          <RichText text={text} mentions={mentions} highlight={[user.id]} />
          {children}
        </YStack>
      </XStack>
      {control}
    </XStack>
  );
}
