import type { ShelvedBook } from '@allone/domain/library';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { MediaImage } from '@/features/media';
import { useCan } from '@/platform/session';
import { t } from '@/text';
import { IconButton } from '@/ui/icon-button';
import { ProgressBar } from '@/ui/progress-bar';
import { Row } from '@/ui/row';
import { YStack } from '@/ui/stack';

import { useLastPage } from './bookmarks';

export const cover = { width: 68, height: 96 };

const coverLook = {
  ...cover,
  borderRadius: '$xs',
  borderWidth: 1,
  borderColor: '$hairline',
} as const;

function standingOf({ status, failure, pageCount, readyPages }: ShelvedBook, page: number | null) {
  if (status === 'failed') return { words: failure ?? '' };
  if (status === 'preparing') {
    return { words: t('library.preparing', { readyPages, pageCount }), done: readyPages };
  }
  if (page === null) return { words: t('library.pages', { count: pageCount }) };
  return { words: t('library.pageOf', { page, pageCount }), done: page };
}

export function BookRow({ book }: { book: ShelvedBook }) {
  const { id, title, coverUrl, status } = book;
  const { words, done } = standingOf(book, useLastPage(book));
  const mayEdit = useCan('administer');

  return (
    <Row
      leading={
        coverUrl ? (
          <MediaImage url={coverUrl} {...coverLook} />
        ) : (
          <YStack {...coverLook} backgroundColor="$fill" />
        )
      }
      title={title}
      subtitle={words}
      label={`${title}, ${words}`}
      danger={status === 'failed'}
      onPress={status === 'ready' ? () => router.push(`/library/${id}`) : undefined}
      control={
        mayEdit && (
          <IconButton
            icon={Pencil}
            size={20}
            color="secondary"
            label={t('library.editBook', { title })}
            onPress={() => router.push(`/library/${id}/edit`)}
          />
        )
      }
    >
      {done !== undefined && (
        <YStack paddingTop="$sm" maxWidth={240}>
          <ProgressBar label={words} value={done / book.pageCount} />
        </YStack>
      )}
    </Row>
  );
}
