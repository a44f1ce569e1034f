import { useState } from 'react';

import { copyText, useUnsentComments } from '@/features/comments';
import { discardQueued, retryQueued, useQueued, type OutboxItem } from '@/platform/outbox';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { confirm } from '@/ui/overlay/ask';
import { Sheet } from '@/ui/overlay/sheet';
import { XStack, YStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { findInLists } from './sync/cache';
import { taskQueue } from './sync/queue';
import { describeQueued } from './describe-queued';

/** What the server turned down, with its text: of one task, or else of all, comments included. */
export function RefusedNotice({ taskId }: { taskId?: string }) {
  const [open, setOpen] = useState(false);
  const { zone } = useCompanyTime();
  const edits = useQueued(taskQueue)
    .filter(({ payload }) => !taskId || payload.task.id === taskId)
    .map((item) => ({ item, title: item.payload.task.title, text: describeQueued(item, zone) }));
  // A task shows its own refused comments, but its author may no longer be able to open it.
  const comments = useUnsentComments()
    .filter(({ payload }) => !taskId && payload.parentType === 'task')
    .map((item) => ({
      item,
      title: findInLists(item.payload.parentId)?.title ?? t('tasks.task'),
      text: item.payload.text,
    }));
  const refused = [...edits, ...comments].filter(({ item }) => item.failure !== null);
  if (refused.length === 0) {
    if (open) setOpen(false);
    return null;
  }

  return (
    <>
      <NoticeBar
        flush
        tone="danger"
        message={t('tasks.refused.notice', { count: refused.length })}
        action={{ label: t('tasks.refused.show'), onPress: () => setOpen(true) }}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('tasks.refused.title')}>
        <YStack gap="$sm">
          {refused.map((change) => (
            <RefusedChange key={change.item.id} {...change} />
          ))}
        </YStack>
      </Sheet>
    </>
  );
}

function RefusedChange({ item, title, text }: { item: OutboxItem; title: string; text: string }) {
  async function discard() {
    const question = {
      title: t('tasks.refused.discardQuestion'),
      confirmLabel: t('common.discard'),
    };
    if (await confirm({ ...question, danger: true })) await discardQueued(item.id);
  }

  return (
    <Group padded>
      <YStack>
        <Text weight="medium">{title}</Text>
        <Text variant="detail" tone="danger">
          {item.failure}
        </Text>
      </YStack>
      <Text userSelect="text">{text}</Text>
      <XStack flexWrap="wrap" gap="$md">
        <Button small label={t('common.retry')} onPress={() => retryQueued(item.id)} />
        <Button small variant="quiet" label={t('comments.copy')} onPress={() => copyText(text)} />
        <Button small variant="quiet" label={t('common.discard')} onPress={discard} />
      </XStack>
    </Group>
  );
}
