import type { CommentParent } from '@allone/domain/comments';
import type { ComponentProps, ReactNode } from 'react';

import { useApiList } from '@/platform/query';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import type { Paging } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { YStack } from '@/ui/stack';
import { TextButton } from '@/ui/text-button';

import { CommentRow, UnsentCommentRow } from './comment-row';
import { useUnsentComments } from './queue';

/** The comments on a post or a task, oldest first. Put it in something that scrolls. */
export function Comments({ parent: { parentType, parentId } }: { parent: CommentParent }) {
  const comments = useApiList('GET /comments/:parentId', {
    params: { parentId },
    query: { parentType },
  });
  return (
    <Thread
      parentId={parentId}
      entries={comments}
      renderEntry={(comment) => <CommentRow comment={comment} />}
    />
  );
}

interface ThreadProps<Entry> {
  parentId: string;
  /** A list that runs newest first. */
  entries: ComponentProps<typeof Loaded<Entry[]>>['query'] & Paging;
  renderEntry: (entry: Entry) => ReactNode;
}

/** Any entries, oldest first, and after them the comments that are still in the outbox. */
export function Thread<Entry extends { id: string }>(props: ThreadProps<Entry>) {
  const { parentId, entries, renderEntry } = props;
  const unsent = useUnsentComments().filter(
    ({ id, payload }) =>
      payload.parentId === parentId && !entries.data?.some((entry) => entry.id === id),
  );

  return (
    <YStack backgroundColor="$surface" paddingVertical="$xs">
      {entries.hasNextPage && (
        <YStack alignItems="center">
          <TextButton
            label={t('comments.earlier')}
            disabled={entries.isFetchingNextPage}
            onPress={() => entries.fetchNextPage()}
          />
        </YStack>
      )}
      <Loaded query={entries}>
        {(items) =>
          items.length + unsent.length === 0 ? (
            <EmptyState message={t('comments.none')} />
          ) : (
            [...items]
              .reverse()
              .map((entry) => <YStack key={entry.id}>{renderEntry(entry)}</YStack>)
          )
        }
      </Loaded>
      {unsent.map((item) => (
        <UnsentCommentRow key={item.id} item={item} />
      ))}
    </YStack>
  );
}
